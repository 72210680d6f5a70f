import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  user: null,
  // The address of a user whose sign-in expired. Their mutation queue is still in storage.
  expiredEmail: null,
  // Active memberships by stable id, and null until the server has answered.
  memberships: null,
  stables: {},
  activeStableId: null,
  accessNotice: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, { payload: { user } }) => ({ ...initialState, user }),
    endSession: (_state, { payload: { expiredEmail } }) => ({ ...initialState, expiredEmail }),
    updateUser(state, { payload: fields }) {
      Object.assign(state.user, fields);
    },
    setMemberships(state, { payload: memberships }) {
      state.memberships = memberships;
      const formerStableIds = Object.keys(state.stables).filter((stableId) => !memberships[stableId]);
      formerStableIds.forEach((stableId) => delete state.stables[stableId]);
      if (!memberships[state.activeStableId]) {
        state.activeStableId = Object.keys(memberships)[0] ?? null;
      }
    },
    setStable(state, { payload: stable }) {
      state.stables[stable.id] = stable;
    },
    switchStable(state, { payload: stableId }) {
      state.activeStableId = stableId;
    },
    setAccessNotice(state, { payload: message }) {
      state.accessNotice = message;
    },
  },
});

export const {
  startSession,
  endSession,
  updateUser,
  setMemberships,
  setStable,
  switchStable,
  setAccessNotice,
} = sessionSlice.actions;
