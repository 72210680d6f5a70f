import { sortByKey } from '../../../src/domain/arrays';
import { matchesFilter } from '../../../src/domain/records/filters';

function splitPath(path) {
  const separatorIndex = path.lastIndexOf('/');
  return [path.slice(0, separatorIndex), path.slice(separatorIndex + 1)];
}

export function isQueryOnCollection(query, collectionPath) {
  return query.isCollectionGroup ? collectionPath.endsWith(`/${query.path}`) : collectionPath === query.path;
}

/** Returns an in-memory document store with Firestore's paths and queries. It has no rules or functions. */
export function createMemoryServer() {
  const collections = new Map();
  const listeners = new Set();

  return {
    // Independent of `Date.now`, which tests replace to give a phone a wrong clock.
    getTime: () => new Date().getTime(),

    getDocument(path) {
      const [collectionPath, id] = splitPath(path);
      return collections.get(collectionPath)?.get(id) ?? null;
    },

    /** A `fields` of null deletes the document. */
    setDocument(path, fields) {
      const [collectionPath, id] = splitPath(path);
      if (!collections.has(collectionPath)) {
        collections.set(collectionPath, new Map());
      }
      if (fields) {
        collections.get(collectionPath).set(id, { ...fields, id });
      } else {
        collections.get(collectionPath).delete(id);
      }
      listeners.forEach((listener) => listener(collectionPath));
    },

    getDocuments(query) {
      const { filters = [], orderBy, limit, isCollectionGroup } = query;
      const matches = [...collections]
        .filter(([collectionPath]) => isQueryOnCollection(query, collectionPath))
        .flatMap(([collectionPath, documents]) =>
          [...documents.values()].map((document) =>
            isCollectionGroup ? { ...document, stableId: collectionPath.split('/')[1] } : document,
          ),
        )
        .filter((document) => filters.every((filter) => matchesFilter(document, filter)));
      if (!orderBy) {
        return matches.slice(0, limit);
      }
      const [field, direction] = orderBy;
      const sorted = sortByKey(
        matches.filter((document) => field in document),
        (document) => document[field],
      );
      return (direction === 'desc' ? sorted.reverse() : sorted).slice(0, limit);
    },

    /** Calls `listener(collectionPath)` after each write. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
