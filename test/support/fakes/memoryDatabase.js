import { createConnectionError } from '../../../src/services/requests';
import { isQueryOnCollection } from './memoryServer';

/**
 * Returns one phone's database adapter on the in-memory `server`. Tests can read `readCount`, set
 * `lostReplyCount` to drop the replies of the next commits, and replace `waitForRoundTrip`.
 */
export function createMemoryDatabase(server) {
  let isNetworkEnabled = true;

  async function sendRequest() {
    await database.waitForRoundTrip();
    if (!isNetworkEnabled) {
      throw createConnectionError();
    }
  }

  /** Calls `notify` once now, and once after each burst of writes to a collection that `isRelevant`. */
  function observeServer(isRelevant, notify) {
    let isActive = true;
    let isScheduled = false;
    async function scheduleNotification() {
      isScheduled = true;
      await database.waitForRoundTrip();
      isScheduled = false;
      if (isActive && isNetworkEnabled) {
        notify();
      }
    }
    scheduleNotification();
    const unsubscribe = server.subscribe(
      (collectionPath) => !isScheduled && isRelevant(collectionPath) && scheduleNotification(),
    );
    return () => {
      isActive = false;
      unsubscribe();
    };
  }

  function commitWrites(reads, writes) {
    if ([...reads].some(([path, document]) => server.getDocument(path) !== document)) {
      // In Firestore the version rule fails first, so the loser of a race is denied.
      throw Object.assign(new Error('A document changed after the transaction read it'), {
        code: 'permission-denied',
      });
    }
    for (const { path, fields, serverTimeFields = [] } of writes) {
      server.setDocument(
        path,
        fields && {
          ...fields,
          ...Object.fromEntries(serverTimeFields.map((field) => [field, server.getTime()])),
        },
      );
    }
    if (database.lostReplyCount > 0) {
      database.lostReplyCount -= 1;
      throw createConnectionError();
    }
  }

  const database = {
    readCount: 0,
    lostReplyCount: 0,
    waitForRoundTrip: async () => {},

    async getDocument(path) {
      await sendRequest();
      database.readCount += 1;
      return server.getDocument(path);
    },

    async getDocuments(query) {
      await sendRequest();
      const documents = server.getDocuments(query);
      database.readCount += documents.length;
      return documents;
    },

    readPages: async (query, onPage) => onPage(await database.getDocuments(query)),

    async runTransaction(update) {
      const reads = new Map();
      const writes = [];
      const result = await update({
        async getDocument(path) {
          reads.set(path, await database.getDocument(path));
          return reads.get(path);
        },
        setDocument: (path, fields, options) => writes.push({ path, fields, ...options }),
        updateDocument: (path, fields) =>
          writes.push({ path, fields: { ...server.getDocument(path), ...fields } }),
        deleteDocument: (path) => writes.push({ path, fields: null }),
      });
      await sendRequest();
      commitWrites(reads, writes);
      return result;
    },

    listenToQuery(query, onSnapshot) {
      let previousDocuments = null;
      return observeServer(
        (collectionPath) => isQueryOnCollection(query, collectionPath),
        () => {
          const documents = server.getDocuments(query);
          const changedDocuments = documents.filter((document) => !previousDocuments?.has(document));
          if (changedDocuments.length > 0 || documents.length !== previousDocuments?.size) {
            previousDocuments = new Set(documents);
            database.readCount += changedDocuments.length;
            onSnapshot({ changedDocuments, getAllDocuments: () => documents });
          }
        },
      );
    },

    listenToDocument(path, onDocument) {
      const parentPath = path.slice(0, path.lastIndexOf('/'));
      return observeServer(
        (collectionPath) => collectionPath === parentPath,
        () => onDocument(server.getDocument(path)),
      );
    },

    setNetworkEnabled(isEnabled) {
      isNetworkEnabled = isEnabled;
    },
  };
  return database;
}
