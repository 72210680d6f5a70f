// Anyone can sign up with any address, so only a verified one gives access to its invitations.
import { UserFacingError } from '../../../src/domain/errors';
import { isExpired } from '../../../src/domain/team/invitations';
import { buildReceivedInvitationsQuery } from '../../../src/domain/team/queries';
import { memberSchema } from '../../../src/domain/team/schema';
import { readDisplayName } from '../accounts/displayName';
import { readDocument, readDocuments, runTransaction } from '../common/documents';
import { readMembership } from '../common/membership';
import { readLiveRecord, readRecord, writeRecord } from '../common/records';
import { deleteInvitation, getInvitationLocation } from './invitations';

function requireVerifiedEmail(token) {
  if (!token.email_verified) {
    throw new UserFacingError('Verify your email address first.', { code: 'permission-denied' });
  }
  return token.email.toLowerCase();
}

async function readReceivedInvitations({ email }) {
  return email ? readDocuments(buildReceivedInvitationsQuery({ email: email.toLowerCase() })) : [];
}

async function describeInvitation({ stableId, role, sharedHorseIds, invitedBy, expiresAt }) {
  const [stable, inviter] = await Promise.all([
    readDocument(`stables/${stableId}`),
    readRecord({ stableId, collection: 'members', id: invitedBy }),
  ]);
  return {
    stableId,
    stableName: stable.name,
    inviterName: inviter.displayName,
    role,
    sharedHorseCount: sharedHorseIds.length,
    expiresAt,
  };
}

/** An unverified caller learns only that an invitation exists, through `needsVerification`. */
export async function listInvites(_parameters, { token }) {
  const allInvitations = await readReceivedInvitations(token);
  const invitations = allInvitations.filter((invitation) => !isExpired(invitation, Date.now()));
  if (!token.email_verified) {
    return { invitations: [], needsVerification: invitations.length > 0 };
  }
  return { invitations: await Promise.all(invitations.map(describeInvitation)), needsVerification: false };
}

export function acceptInvite({ stableId }, { userId, token }) {
  const invitationLocation = getInvitationLocation({ stableId, email: requireVerifiedEmail(token) });
  const memberLocation = { stableId, collection: 'members', id: userId };

  return runTransaction(async (transaction) => {
    // A retry after a lost reply succeeds without changing the role.
    if (await readMembership(stableId, userId, transaction)) {
      return { stableId };
    }
    const invitation = await readLiveRecord(invitationLocation, transaction);
    if (!invitation) {
      throw new UserFacingError('This invitation is no longer available.', { code: 'not-found' });
    }
    if (isExpired(invitation, Date.now())) {
      throw new UserFacingError('This invitation has expired. Ask the stable’s manager to resend it.');
    }
    const formerMember = await readRecord(memberLocation, transaction);
    const displayName = await readDisplayName({ userId, token }, transaction);

    const { role, sharedHorseIds } = invitation;
    const changedFields = memberSchema.parse({
      userId,
      displayName,
      role,
      sharedHorseIds,
      joinedAt: Date.now(),
    });
    writeRecord(transaction, { ...memberLocation, previousRecord: formerMember, changedFields });
    writeRecord(transaction, {
      ...invitationLocation,
      previousRecord: invitation,
      changedFields: { deleted: true },
    });
    return { stableId };
  });
}

export function declineInvite({ stableId }, { token }) {
  return deleteInvitation({ stableId, email: requireVerifiedEmail(token) });
}

export async function declineAllInvites({ token }) {
  const invitations = token.email_verified ? await readReceivedInvitations(token) : [];
  await Promise.all(invitations.map(({ stableId }) => declineInvite({ stableId }, { token })));
}
