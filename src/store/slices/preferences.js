import { createSlice } from '@reduxjs/toolkit';

/** Settings of this installation, which outlast a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', clientId: null },
  reducers: {
    setAppearance(state, { payload: appearance }) {
      state.appearance = appearance;
    },
    setClientId(state, { payload: clientId }) {
      state.clientId = clientId;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectClientId: (state) => state.clientId,
  },
});

export const { setAppearance, setClientId } = preferencesSlice.actions;
export const { selectAppearance, selectClientId } = preferencesSlice.selectors;
