export function getCollectionPath(stableId, collection) {
  return `stables/${stableId}/${collection}`;
}

export function getRecordPath(stableId, collection, id) {
  return `${getCollectionPath(stableId, collection)}/${id}`;
}
