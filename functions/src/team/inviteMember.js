import { getAuth } from 'firebase-admin/auth';
import { warn } from 'firebase-functions/logger';
import { UserFacingError } from '../../../src/domain/errors';
import { INVITATION_LIFETIME_DAYS } from '../../../src/domain/team/invitations';
import { isOwner } from '../../../src/domain/team/roles';
import { invitationSchema } from '../../../src/domain/team/schema';
import { DAY_MS } from '../../../src/domain/time/calendar';
import { readDocument, runTransaction } from '../common/documents';
import { readMembership, requireMembership } from '../common/membership';
import { checkRateLimit } from '../common/rateLimits';
import { readRecord, updateLiveRecord, writeRecord } from '../common/records';
import { buildInvitationMail } from './invitationMail';
import { getInvitationLocation } from './invitations';
import { resolveAccess } from './resolveAccess';

const MAX_INVITATIONS_PER_DAY = 100;

async function rejectExistingMember({ stableId, email }) {
  const { users } = await getAuth().getUsers([{ email }]);
  const member = users.length > 0 && (await readMembership(stableId, users[0].uid));
  if (member) {
    throw new UserFacingError(`${member.displayName} is already in the team.`, { code: 'already-exists' });
  }
}

/** Returns the `{ stableName, inviterName }` that the mail needs. */
function storeInvitation({ stableId, email, access, userId }) {
  const location = getInvitationLocation({ stableId, email });
  return runTransaction(async (transaction) => {
    const inviter = await requireMembership({ stableId, userId, isAllowed: isOwner }, transaction);
    const stable = await readDocument(`stables/${stableId}`, transaction);
    const previousRecord = await readRecord(location, transaction);
    const recordUse = await checkRateLimit(transaction, {
      key: `invitations/${userId}`,
      maxCount: MAX_INVITATIONS_PER_DAY,
      windowMs: DAY_MS,
      message: `You can send up to ${MAX_INVITATIONS_PER_DAY} invitations a day. Please try again tomorrow.`,
    });

    recordUse();
    const expiresAt = Date.now() + INVITATION_LIFETIME_DAYS * DAY_MS;
    const changedFields = invitationSchema.parse({
      ...access,
      inviteEmail: email,
      invitedBy: userId,
      expiresAt,
    });
    writeRecord(transaction, { ...location, previousRecord, changedFields, userId });
    return { stableName: stable.name, inviterName: inviter.displayName };
  });
}

/** Creates or renews the invitation of `email`. It stays valid when the mail fails. */
export async function inviteMember(
  { stableId, email, role, sharedHorseIds },
  { userId, mailTransport, appDownloadUrl },
) {
  await rejectExistingMember({ stableId, email });
  const access = await resolveAccess({ stableId, role, sharedHorseIds });
  const names = await storeInvitation({ stableId, email, access, userId });
  try {
    await mailTransport.sendMail(buildInvitationMail({ ...names, email, role, appDownloadUrl }));
    return { isMailSent: true };
  } catch (error) {
    warn(`Invitation mail for stableId ${stableId} failed: ${error.message}`);
    await updateLiveRecord({
      ...getInvitationLocation({ stableId, email }),
      changedFields: { hasMailFailed: true },
    });
    return { isMailSent: false };
  }
}
