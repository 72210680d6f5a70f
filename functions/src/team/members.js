// Each function checks the roles again in its transaction, so that racing calls leave exactly one owner.
import { UserFacingError } from '../../../src/domain/errors';
import { isOwner } from '../../../src/domain/team/roles';
import { getReference, runTransaction } from '../common/documents';
import { readMembership, requireMembership } from '../common/membership';
import { updateRecord } from '../common/records';
import { changeMembership, REMOVAL_FIELDS } from './memberships';
import { resolveAccess } from './resolveAccess';

async function requireNonOwner({ stableId, userId }, transaction) {
  const member = await readMembership(stableId, userId, transaction);
  if (!member) {
    throw new UserFacingError('This person is no longer in the team.', { code: 'not-found' });
  }
  if (isOwner(member)) {
    throw new UserFacingError('A stable needs an owner. Transfer ownership to someone else first.');
  }
  return member;
}

/** Runs `update(transaction, member)` for the member `userId`, if `caller` manages the stable. */
function runMemberTransaction({ stableId, userId }, caller, update) {
  return runTransaction(async (transaction) => {
    await requireMembership({ stableId, userId: caller.userId, isAllowed: isOwner }, transaction);
    await update(transaction, await requireNonOwner({ stableId, userId }, transaction));
  });
}

export async function updateMember({ stableId, userId, role, sharedHorseIds }, caller) {
  const changedFields = await resolveAccess({ stableId, role, sharedHorseIds });
  await runMemberTransaction({ stableId, userId }, caller, (transaction, member) =>
    changeMembership(transaction, { stableId, member, changedFields }),
  );
}

export function removeMember({ stableId, userId }, caller) {
  return runMemberTransaction({ stableId, userId }, caller, (transaction, member) =>
    changeMembership(transaction, { stableId, member, changedFields: REMOVAL_FIELDS }),
  );
}

export function transferOwnership({ stableId, userId }, caller) {
  return runMemberTransaction({ stableId, userId }, caller, async (transaction, nextOwner) => {
    const owner = await readMembership(stableId, caller.userId, transaction);
    await changeMembership(transaction, { stableId, member: owner, changedFields: { role: 'member' } });
    updateRecord(transaction, {
      stableId,
      collection: 'members',
      record: nextOwner,
      changedFields: { role: 'owner', sharedHorseIds: [] },
    });
    transaction.update(getReference(`stables/${stableId}`), { ownerId: userId });
  });
}

export function leaveStable({ stableId }, { userId }) {
  return runTransaction(async (transaction) => {
    const member = await requireNonOwner({ stableId, userId }, transaction);
    await changeMembership(transaction, { stableId, member, changedFields: REMOVAL_FIELDS });
  });
}
