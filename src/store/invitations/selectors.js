/** Returns the invitations that the user has received. The list is empty until their address is verified. */
export const selectReceivedInvitations = (state) => state.inbox.invitations;

/** True when an invitation is waiting for an address that the user has not verified. */
export const selectNeedsVerification = (state) => state.inbox.needsVerification;

export const selectHasUnseenInvitation = (state) => state.inbox.hasUnseenInvitation;
