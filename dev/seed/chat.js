import { updateChannel } from '../../functions/src/chat/updateChannel';
import { getChannel, getChannelKey } from '../../src/domain/chat/channels';
import { encodeMention, splitMentions } from '../../src/domain/chat/mentions';
import { getReadMarkersPath } from '../../src/domain/chat/queries';
import { MINUTE_MS } from '../../src/domain/time/calendar';
import { seedRecords, writeDocument } from './emulatorAdmin';
import { seedPhoto } from './photos';

/** Returns each message as its horse id, author, age in minutes, text and photo. */
function listMessageRows({ owner, rider, stableHand, vet }, mediaId) {
  return [
    [null, owner, 1510, 'Hay arrives at ten tomorrow. Please keep the yard gate clear.'],
    [null, stableHand, 1495, 'I’ll move the trailer tonight.'],
    [null, rider, 95, 'Times for Saturday are up: https://vale-rc.example/times'],
    [null, rider, 94, `${encodeMention(owner.id)} can we take the big lorry? Casimir is on at 09:10.`],
    [null, stableHand, 18, 'Trough in the top field was frozen. Broken and refilled.'],
    ['bella', stableHand, 52, `Left fore is much cooler this morning ${encodeMention(vet.id)}`, mediaId],
    ['bella', vet, 29, 'Good. Keep hosing until Friday and I’ll trot her up then.'],
    ['bella', owner, 10, 'Will do. I’ve put it on the board.'],
    [
      'gatsby',
      stableHand,
      140,
      `Lost his right hind shoe in the field. ${encodeMention(owner.id)} shall I ring Piet?`,
    ],
    ['casimir', rider, 1620, 'Much softer on the left rein today, and clean changes both ways.'],
    ['ember', vet, 4400, 'Her flu booster is due this week. I’ll bring it with me.'],
  ];
}

function buildMessage([horseId, author, ageMinutes, text, mediaId]) {
  const createdAt = Date.now() - ageMinutes * MINUTE_MS;
  return {
    channel: getChannel(horseId),
    horseId,
    authorId: author.id,
    text,
    mediaId,
    mentionedUserIds: splitMentions(text).flatMap(({ userId }) => userId ?? []),
    createdAt,
    updatedAt: createdAt,
  };
}

function seedReadMarker({ userId, stableId, channel }) {
  const marker = { stableId, channel, lastReadAt: Date.now() - 600 * MINUTE_MS, updatedAt: Date.now() };
  return writeDocument(`${getReadMarkersPath(userId)}/${getChannelKey(marker)}`, marker);
}

export async function seedChat({ stableId, accounts }) {
  const mediaId = await seedPhoto({
    stableId,
    scope: getChannel('bella'),
    authorId: accounts.stableHand.id,
    colour: 'Bay',
  });
  const messages = await seedRecords(
    stableId,
    'messages',
    listMessageRows(accounts, mediaId).map(buildMessage),
  );
  for (const channel of new Set(messages.map((message) => message.channel))) {
    // The trigger does the same, but can lag behind the end of the seed.
    await updateChannel({ stableId, channel });
    await seedReadMarker({ userId: accounts.owner.id, stableId, channel });
  }
}
