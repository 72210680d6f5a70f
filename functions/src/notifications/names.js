import { FORMER_MEMBER_NAME } from '../../../src/domain/team/schema';
import { readRecord } from '../common/records';

export async function readMemberName(stableId, userId) {
  const member = await readRecord({ stableId, collection: 'members', id: userId });
  return member?.displayName ?? FORMER_MEMBER_NAME;
}

export async function readHorseName(stableId, horseId) {
  const horse = await readRecord({ stableId, collection: 'horses', id: horseId });
  return horse?.name ?? 'a horse';
}
