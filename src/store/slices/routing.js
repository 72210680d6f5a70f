import { createSlice } from '@reduxjs/toolkit';

/** What is on screen and what is about to open. It is not persisted. */
export const routingSlice = createSlice({
  name: 'routing',
  initialState: {
    // The channel of the focused chat thread.
    openChannel: null,
    // `{ stableId, name, params }`: a screen that opens as soon as its stable has.
    pendingRoute: null,
  },
  reducers: {
    openThread(state, { payload: channel }) {
      state.openChannel = channel;
    },
    closeThread(state, { payload: channel }) {
      if (state.openChannel === channel) {
        state.openChannel = null;
      }
    },
    setPendingRoute(state, { payload: route }) {
      state.pendingRoute = route;
    },
  },
  selectors: {
    selectOpenChannel: (state) => state.openChannel,
    selectPendingRoute: (state) => state.pendingRoute,
  },
});

export const { openThread, closeThread, setPendingRoute } = routingSlice.actions;
export const { selectOpenChannel, selectPendingRoute } = routingSlice.selectors;
