// A channel is "stable" or "horse:{horseId}".
import { canReadHorse, isStaff } from '../team/roles';
import { getShortName, joinNames } from '../text/format';

export const STABLE_CHANNEL = 'stable';

const HORSE_CHANNEL_PREFIX = 'horse:';
const MAX_NAMED_READERS = 2;

/** Returns the thread of `horseId`, or the stable channel when that is null. */
export function getChannel(horseId) {
  return horseId ? `${HORSE_CHANNEL_PREFIX}${horseId}` : STABLE_CHANNEL;
}

/** Returns null for the stable channel. */
export function getChannelHorseId(channel) {
  return channel === STABLE_CHANNEL ? null : channel.slice(HORSE_CHANNEL_PREFIX.length);
}

/** Identifies a channel among those of all of a user's stables. It is the id of their read marker. */
export function getChannelKey({ stableId, channel }) {
  return `${stableId}_${channel}`;
}

/** `membership` is undefined for a user who is not an active member. */
export function canReadChannel(membership, channel) {
  const horseId = getChannelHorseId(channel);
  return Boolean(membership) && (horseId ? canReadHorse(membership, horseId) : isStaff(membership));
}

/** Returns "Team and Dr Okafor" for the `readers` of a channel, as the user `userId` sees them. */
export function describeReaders(readers, userId) {
  const names = readers
    .filter((reader) => !isStaff(reader))
    .map((reader) => (reader.userId === userId ? 'you' : getShortName(reader.displayName)));
  if (names.length === 0) {
    return 'Team only';
  }
  return joinNames(['Team', ...(names.length > MAX_NAMED_READERS ? [`${names.length} others`] : names)]);
}
