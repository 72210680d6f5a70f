import { buildCreate, buildDelete, buildUpdate } from '../records/changes';

/** Returns the changes that turn `baseItems`, the tack when Horse Edit opened, into its submitted `rows`. */
export function buildTackChanges({ horseId, baseItems, rows, createId }) {
  const savedChanges = rows.map(({ tackItemId, ...fields }) => {
    const baseItem = baseItems.find(({ id }) => id === tackItemId);
    return baseItem
      ? buildUpdate('tackItems', baseItem, fields)
      : buildCreate('tackItems', createId(), { ...fields, horseId });
  });
  const removedItems = baseItems.filter(({ id }) => !rows.some(({ tackItemId }) => tackItemId === id));
  return [...savedChanges, ...removedItems.map((tackItem) => buildDelete('tackItems', tackItem))];
}
