import { findFreeSortIndex, getAnchor, positionTask, sortTasks } from './ordering';

const buildColumn = (sortIndexById) =>
  Object.entries(sortIndexById).map(([id, sortIndex]) => ({ id, sortIndex }));
const listIds = (tasks) => sortTasks(tasks).map(({ id }) => id);

/** Returns `tasks` after a new task `id` has been dropped at `anchor`. */
function dropTask(tasks, id, anchor, canMove = () => true) {
  const task = { id, sortIndex: 0 };
  const writes = positionTask({ task, columnTasks: tasks, canMove, ...anchor });
  return [...tasks, task].map((other) => ({
    id: other.id,
    sortIndex: (writes.find((write) => write.task === other) ?? other).sortIndex,
  }));
}

describe('positionTask', () => {
  test('writes one sortIndex', () => {
    const [task, ...columnTasks] = buildColumn({ moved: 900, first: 100, second: 200 });

    expect(positionTask({ task, columnTasks, afterTaskId: 'first', canMove: () => true })).toEqual([
      { task, sortIndex: 150 },
    ]);
  });

  test.each([
    ['first', { beforeTaskId: 'a' }, ['moved', 'a', 'hidden', 'b']],
    ['last', { afterTaskId: 'b' }, ['a', 'hidden', 'b', 'moved']],
    [
      'clear of a task that a filter hides',
      { afterTaskId: 'a', beforeTaskId: 'b' },
      ['a', 'moved', 'hidden', 'b'],
    ],
  ])('puts a task %s', (_description, anchor, expected) => {
    expect(listIds(dropTask(buildColumn({ a: 100, hidden: 200, b: 300 }), 'moved', anchor))).toEqual(
      expected,
    );
  });

  test('separates neighbours with equal indexes', () => {
    expect(listIds(dropTask(buildColumn({ a: 5, b: 5 }), 'moved', { afterTaskId: 'a' }))).toEqual([
      'a',
      'moved',
      'b',
    ]);
  });

  describe.each([
    ['below the first task', () => 0],
    ['above the last task', (dropCount) => dropCount],
    ['between the last two dropped', (dropCount) => Math.floor(dropCount / 2)],
  ])('after 100 drops %s', (_description, getAfterIndex) => {
    const FIXED_TASKS = buildColumn({ first: 1_800_000_000_000, last: 1_800_000_000_128 });
    const expectedIds = ['first', 'last'];
    let tasks = FIXED_TASKS;
    for (let dropCount = 0; dropCount < 100; dropCount += 1) {
      const afterIndex = getAfterIndex(dropCount);
      tasks = dropTask(tasks, `own${dropCount}`, { afterTaskId: expectedIds[afterIndex] }, ({ id }) =>
        id.startsWith('own'),
      );
      expectedIds.splice(afterIndex + 1, 0, `own${dropCount}`);
    }

    test('the order is that of the drops', () => {
      expect(listIds(tasks)).toEqual(expectedIds);
    });

    test('the tasks that the user may not move are unchanged', () => {
      expect(tasks.slice(0, 2)).toEqual(FIXED_TASKS);
    });
  });
});

test('getAnchor is empty for a task dropped where it already is', () => {
  expect(getAnchor(buildColumn({ a: 1, b: 2, c: 3 }), 'b', 2)).toEqual({});
});

test('findFreeSortIndex puts a task after those with the same due time', () => {
  expect(findFreeSortIndex(buildColumn({ a: 1290, b: 1500 }), 1280, 7)).toBe(1543);
});
