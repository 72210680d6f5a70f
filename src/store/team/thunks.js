import { callForOpenStable } from '../stables/thunks';

/** Inviting an address again renews its invitation. Resolves to `{ isMailSent }`. */
export function inviteMember({ email, role, sharedHorseIds }) {
  return callForOpenStable('inviteMember', { email, role, sharedHorseIds });
}

export function revokeInvitation(email) {
  return callForOpenStable('revokeInvite', { email });
}

export function updateMember({ userId, role, sharedHorseIds }) {
  return callForOpenStable('updateMember', { userId, role, sharedHorseIds });
}

export function removeMember(userId) {
  return callForOpenStable('removeMember', { userId });
}

export function transferOwnership(userId) {
  return callForOpenStable('transferOwnership', { userId });
}
