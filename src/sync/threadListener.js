import { canReadChannel } from '../domain/chat/channels';
import { buildLatestMessagesQuery, buildMessageDeltaQuery, MESSAGE_PAGE_SIZE } from '../domain/chat/queries';
import { parseRecords } from '../domain/records/records';
import { DAY_MS } from '../domain/time/calendar';
import { receiveMessages } from '../store/chat/messageCache';
import { selectChannelCursor, selectMessages } from '../store/chat/selectors';
import { selectRestrictedMembership } from '../store/session/selectors';
import { selectOpenChannel } from '../store/slices/routing';
import { getLatestUpdatedAt, startCursorListener } from './cursorListener';
import { startWithRetry } from './retry';
import { watchState } from './watchState';

const MAX_CURSOR_AGE_MS = 3 * DAY_MS;

async function fetchLatestPage({ database, stableId, channel }) {
  const documents = await database.getDocuments(buildLatestMessagesQuery({ stableId, channel }));
  const records = parseRecords('messages', documents);
  const hasEarlierMessages = documents.length === MESSAGE_PAGE_SIZE;
  return { records, cursorFields: { updatedAt: getLatestUpdatedAt(records, 0), hasEarlierMessages } };
}

function listenToChannel({ store, database, stableId, channel, onError }) {
  const source = {
    maxCursorAgeMs: MAX_CURSOR_AGE_MS,
    getCursor: () => selectChannelCursor(store.getState(), channel),
    getCachedRecords: () => selectMessages(store.getState(), channel),
    fetchFirstLoad: () => fetchLatestPage({ database, stableId, channel }),
    // The delta query has no limit, so it leaves no gap however many messages were missed.
    buildDeltaQuery: (updatedAt) => buildMessageDeltaQuery({ stableId, channel, updatedAt }),
    storeRecords: (changes) => store.dispatch(receiveMessages({ ...changes, stableId, channel })),
  };
  return startCursorListener({ database, collection: 'messages', source, onError });
}

function selectReadableOpenChannel(state) {
  const channel = selectOpenChannel(state);
  return channel && canReadChannel(selectRestrictedMembership(state), channel) ? channel : null;
}

/** Keeps the messages of the open chat thread live. */
export function startThreadListener({ store, services: { database } }) {
  return watchState(store, selectRestrictedMembership, ({ stableId }) =>
    watchState(store, selectReadableOpenChannel, (channel) =>
      startWithRetry((onError) => listenToChannel({ store, database, stableId, channel, onError })),
    ),
  );
}
