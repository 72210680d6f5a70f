import { buildHorse, buildTask } from '../../../test/support/factories';
import { buildCreate, buildDelete, buildUpdate, markOptional } from '../records/changes';
import { resolveMutation } from './resolveMutation';

const task = buildTask({ id: 'task' });
const rename = buildUpdate('tasks', task, { title: 'Mine' });
const buildTheirVersion = (fields) => ({ ...task, version: 2, mutationIds: ['their.1'], ...fields });
const tombstone = buildTheirVersion({ deleted: true });

test.each([
  ['an edit of an unchanged record', 'write', rename, task],
  [
    'an edit whose id the record holds',
    'skip',
    rename,
    buildTheirVersion({ mutationIds: ['my.1', 'their.1'] }),
  ],
  ['an edit of a record that was only reordered', 'write', rename, buildTheirVersion({ sortIndex: 9 })],
  [
    'an edit of a record with another field changed',
    'conflict',
    rename,
    buildTheirVersion({ notes: 'Theirs' }),
  ],
  ['an edit of a deleted record', 'missing', rename, tombstone],
  [
    'an optional edit of a changed record',
    'skip',
    markOptional(rename),
    buildTheirVersion({ notes: 'Theirs' }),
  ],
  [
    'a reorder of a changed record',
    'write',
    buildUpdate('tasks', task, { sortIndex: 3 }),
    buildTheirVersion({ notes: 'Theirs' }),
  ],
  ['a delete of a deleted record', 'skip', buildDelete('tasks', task), tombstone],
  ['a create of an existing record', 'duplicate', buildCreate('tasks', 'task', task), task],
  [
    'a create with a deterministic id over a tombstone',
    'write',
    buildCreate('tasks', 'task', task),
    tombstone,
  ],
  [
    'a create with a random id over a tombstone',
    'skip',
    buildCreate('horses', 'bella', buildHorse()),
    tombstone,
  ],
])('%s resolves to %s', (_description, expectedAction, change, serverRecord) => {
  const [{ action }] = resolveMutation({ id: 'my.1', changes: [change] }, [serverRecord]);

  expect(action).toBe(expectedAction);
});
