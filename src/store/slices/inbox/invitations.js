export const INITIAL_INVITATION_STATE = {
  invitations: [],
  needsVerification: false,
  hasUnseenInvitation: false,
};

export const INVITATION_REDUCERS = {
  setInvitations(state, { payload: { invitations, needsVerification } }) {
    const knownStableIds = state.invitations.map(({ stableId }) => stableId);
    const hasNewInvitation = needsVerification
      ? !state.needsVerification
      : invitations.some(({ stableId }) => !knownStableIds.includes(stableId));
    const hasInvitation = needsVerification || invitations.length > 0;
    state.hasUnseenInvitation = hasNewInvitation || (hasInvitation && state.hasUnseenInvitation);
    state.invitations = invitations;
    state.needsVerification = needsVerification;
  },
  removeInvitation(state, { payload: stableId }) {
    state.invitations = state.invitations.filter((invitation) => invitation.stableId !== stableId);
  },
  markInvitationsSeen(state) {
    state.hasUnseenInvitation = false;
  },
};
