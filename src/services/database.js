// Listeners use the full Firestore SDK. Reads and transactions use the lite SDK, because the full one
// commits one transaction at a time and a stalled commit blocks its listeners.
import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { decodeQuerySnapshot, decodeSnapshot, encodeInstants, encodeValue } from '../domain/records/instants';
import { applyTimeout, createConnectionError } from './requests';

const TRANSACTION_TIMEOUT_MS = 20_000;
const QUERY_TIMEOUT_MS = 60_000;
const PAGE_SIZE = 1000;
const CONNECTION_ERROR_CODES = ['unavailable', 'cancelled', 'unknown', 'deadline-exceeded'];

async function awaitRequest(request, timeoutMs) {
  try {
    return await applyTimeout(request, timeoutMs);
  } catch (error) {
    throw CONNECTION_ERROR_CODES.includes(error.code) ? createConnectionError(error) : error;
  }
}

export function buildSdkQuery(sdk, firestore, { path, isCollectionGroup, filters = [], orderBy, limit }) {
  const source = isCollectionGroup ? sdk.collectionGroup(firestore, path) : sdk.collection(firestore, path);
  const constraints = [
    ...filters.map(([field, operator, value]) =>
      sdk.where(field === 'id' ? sdk.documentId() : field, operator, encodeValue(field, value)),
    ),
    orderBy && sdk.orderBy(...orderBy),
    limit && sdk.limit(limit),
  ];
  return sdk.query(source, ...constraints.filter(Boolean));
}

function wrapTransaction(transaction, liteFirestore) {
  const getReference = (path) => liteSdk.doc(liteFirestore, path);
  return {
    getDocument: async (path) => decodeSnapshot(await transaction.get(getReference(path))),
    setDocument(path, fields, { serverTimeFields = [] } = {}) {
      const serverTimes = serverTimeFields.map((field) => [field, liteSdk.serverTimestamp()]);
      transaction.set(getReference(path), { ...encodeInstants(fields), ...Object.fromEntries(serverTimes) });
    },
    updateDocument: (path, fields) => transaction.update(getReference(path), encodeInstants(fields)),
    deleteDocument: (path) => transaction.delete(getReference(path)),
  };
}

/** Returns the Firestore adapter. Its documents are plain objects with `id`, and come only from the server. */
export function createDatabase({ firestore, liteFirestore }) {
  const listenOptions = { includeMetadataChanges: true };

  /** Awaits `onPage(documents)` for each page of `query`. No page outlasts the timeout on a weak signal. */
  async function readPages(query, onPage) {
    const firstPageQuery = buildSdkQuery(liteSdk, liteFirestore, {
      ...query,
      limit: query.limit ?? PAGE_SIZE,
    });
    let pageQuery = firstPageQuery;
    while (pageQuery) {
      const { docs } = await awaitRequest(liteSdk.getDocs(pageQuery), QUERY_TIMEOUT_MS);
      await onPage(docs.map((snapshot) => decodeQuerySnapshot(snapshot, query)));
      const hasNextPage = !query.limit && docs.length === PAGE_SIZE;
      pageQuery = hasNextPage ? liteSdk.query(firstPageQuery, liteSdk.startAfter(docs.at(-1))) : null;
    }
  }

  return {
    /** Runs `update(transaction)` once. The caller decides whether to retry. */
    runTransaction(update) {
      const runUpdate = (transaction) => update(wrapTransaction(transaction, liteFirestore));
      return awaitRequest(
        liteSdk.runTransaction(liteFirestore, runUpdate, { maxAttempts: 1 }),
        TRANSACTION_TIMEOUT_MS,
      );
    },

    async getDocument(path) {
      const request = liteSdk.getDoc(liteSdk.doc(liteFirestore, path));
      return decodeSnapshot(await awaitRequest(request, TRANSACTION_TIMEOUT_MS));
    },

    readPages,

    async getDocuments(query) {
      const pages = [];
      await readPages(query, (documents) => pages.push(documents));
      return pages.flat();
    },

    /**
     * Calls `onSnapshot({ changedDocuments, getAllDocuments })` for each state that the server confirmed.
     * Offline the SDK reports an empty result from its cache, so such snapshots are only accumulated.
     */
    listenToQuery(query, onSnapshot, onError) {
      const documents = new Map();
      let unconfirmedChanges = [];

      function handleSnapshot(snapshot) {
        unconfirmedChanges = unconfirmedChanges.concat(snapshot.docChanges());
        if (snapshot.metadata.fromCache) {
          return;
        }
        const changedDocuments = new Map();
        for (const { type, doc } of unconfirmedChanges) {
          if (type === 'removed') {
            documents.delete(doc.ref.path);
            changedDocuments.delete(doc.ref.path);
          } else {
            documents.set(doc.ref.path, decodeQuerySnapshot(doc, query));
            changedDocuments.set(doc.ref.path, documents.get(doc.ref.path));
          }
        }
        unconfirmedChanges = [];
        onSnapshot({
          changedDocuments: [...changedDocuments.values()],
          getAllDocuments: () => [...documents.values()],
        });
      }

      return fullSdk.onSnapshot(
        buildSdkQuery(fullSdk, firestore, query),
        listenOptions,
        handleSnapshot,
        onError,
      );
    },

    /** Calls `onDocument` with each state that the server confirmed, which is null for an absent document. */
    listenToDocument(path, onDocument, onError) {
      function handleSnapshot(snapshot) {
        if (!snapshot.metadata.fromCache) {
          onDocument(decodeSnapshot(snapshot));
        }
      }
      return fullSdk.onSnapshot(fullSdk.doc(firestore, path), listenOptions, handleSnapshot, onError);
    },

    /** Enabling the network resets the SDK's backoff, so listeners reconnect at once. */
    setNetworkEnabled(isEnabled) {
      return isEnabled ? fullSdk.enableNetwork(firestore) : fullSdk.disableNetwork(firestore);
    },
  };
}
