import { createSlice } from '@reduxjs/toolkit';

/** Filters and drafts that persist on the phone, by stable id and then by key. */
export const viewStateSlice = createSlice({
  name: 'viewState',
  initialState: {},
  reducers: {
    setViewState(state, { payload: { stableId, key, value } }) {
      state[stableId] ??= {};
      state[stableId][key] = value;
    },
    clearViewState(state, { payload: stableId }) {
      delete state[stableId];
    },
  },
});

export const { setViewState, clearViewState } = viewStateSlice.actions;
