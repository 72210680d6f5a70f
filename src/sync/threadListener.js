import { canReadChannel } from '../domain/chat/channels';
import { buildLatestMessagesQuery, buildMessageDeltaQuery, MESSAGE_PAGE_SIZE } from '../domain/chat/queries';
import { parseRecords } from '../domain/records/records';
import { listAbsentIds } from '../domain/records/retention';
import { DAY_MS } from '../domain/time/calendar';
import { receiveMessages } from '../store/chat/messageCache';
import { selectChannelCursor, selectMessages } from '../store/chat/selectors';
import { selectRestrictedMembership } from '../store/session/selectors';
import { selectOpenChannel } from '../store/slices/routing';
import { startWithRetry } from './retry';
import { watchState } from './watchState';

// After a longer absence, reloading the latest page reads less than the deltas would.
const MAX_CURSOR_AGE_MS = 3 * DAY_MS;

function getLatestUpdatedAt(records, minimumAt) {
  return records.reduce((latestAt, { updatedAt }) => Math.max(latestAt, updatedAt), minimumAt);
}

function listenToChannel({ store, database, stableId, channel, onError }) {
  const getCursor = () => selectChannelCursor(store.getState(), channel);
  let isStopped = false;
  let unsubscribe;

  function handleSnapshot({ changedDocuments }) {
    const records = parseRecords('messages', changedDocuments);
    const cursorFields = {
      updatedAt: getLatestUpdatedAt(records, getCursor().updatedAt),
      syncedAt: Date.now(),
    };
    store.dispatch(receiveMessages({ stableId, channel, records, cursorFields }));
  }

  // The delta query has no limit, so it leaves no gap however many messages were missed.
  function listenToDeltas() {
    const query = buildMessageDeltaQuery({ stableId, channel, updatedAt: getCursor().updatedAt });
    unsubscribe = database.listenToQuery(query, handleSnapshot, onError);
  }

  async function replaceCache() {
    const cachedMessages = selectMessages(store.getState(), channel);
    const documents = await database.getDocuments(buildLatestMessagesQuery({ stableId, channel }));
    if (isStopped) {
      return;
    }
    const records = parseRecords('messages', documents);
    const removedIds = listAbsentIds(cachedMessages, records);
    const cursorFields = {
      updatedAt: getLatestUpdatedAt(records, 0),
      syncedAt: Date.now(),
      hasEarlierMessages: documents.length === MESSAGE_PAGE_SIZE,
    };
    store.dispatch(receiveMessages({ stableId, channel, records, removedIds, cursorFields }));
    listenToDeltas();
  }

  if (getCursor() && Date.now() - getCursor().syncedAt < MAX_CURSOR_AGE_MS) {
    listenToDeltas();
  } else {
    replaceCache().catch(onError);
  }

  return () => {
    isStopped = true;
    unsubscribe?.();
  };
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
