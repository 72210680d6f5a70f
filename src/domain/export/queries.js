import { getCollectionPath } from '../records/paths';

export function buildExportQuery({ stableId, collection, orderField }) {
  return { path: getCollectionPath(stableId, collection), orderBy: orderField && [orderField, 'asc'] };
}
