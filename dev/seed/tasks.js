import { toDueFields } from '../../src/domain/tasks/dueDates';
import { getNextTaskFields, getNextTaskId } from '../../src/domain/tasks/recurrence';
import { addCalendarDays, MINUTE_MS } from '../../src/domain/time/calendar';
import { buildRecord } from './buildRecord';
import { seedRecords } from './emulatorAdmin';

const BARN_A = ['bella', 'casimir', 'duchess', 'ember', 'finnegan', 'gatsby', 'harlow', 'hazel'];
const BARN_B = ['isolde', 'juniper', 'kestrel', 'lorenzo', 'monty', 'zoe'];
const DAILY = { recurrence: 'daily' };
const DONE = { status: 'done' };

// Title, category, horses, assignee's account, days from today, time, other fields.
const TASK_ROWS = [
  ['Cold hose left fore', 'care', ['bella'], 'owner', -1, '17:00', DAILY],
  ['Muck out barn A', 'care', BARN_A.slice(1), 'stableHand', 0, '08:00', DAILY],
  ['Flatwork, 40 min', 'training', ['casimir'], 'owner', 0, '09:30'],
  [
    'Flu booster',
    'vet',
    ['ember'],
    'vet',
    0,
    '11:00',
    { recurrence: 'weekly', recurrenceInterval: 26, notes: 'Her passport is in the office.' },
  ],
  ['Refit lost shoe', 'farrier', ['gatsby'], null, 0, '14:00'],
  ['Muck out barn B', 'care', BARN_B, 'stableHand', 0, '07:30', { ...DAILY, status: 'inProgress' }],
  ['Gridwork', 'training', ['gatsby'], 'rider', 0, '07:45', { status: 'inProgress' }],
  ['Check water troughs', 'care', [], 'stableHand', 0, '06:00', DONE],
  ['Change rugs', 'care', BARN_B, 'stableHand', 0, '06:15', DONE],
  ['Lunge, 20 min', 'training', ['zoe'], 'rider', 0, '06:30', DONE],
  ['Harrow the arena', 'other', [], 'stableHand', 0, '06:40', DONE],
  ['Hack', 'training', ['kestrel'], 'rider', 0, '06:50', DONE],
  [
    'Turn out the mares',
    'care',
    ['duchess', 'hazel', 'isolde', 'juniper'],
    'owner',
    0,
    '07:00',
    { ...DAILY, ...DONE },
  ],
  [
    'Shoeing',
    'farrier',
    ['bella', 'casimir', 'gatsby', 'kestrel', 'lorenzo'],
    null,
    3,
    '08:00',
    { recurrence: 'weekly', recurrenceInterval: 6 },
  ],
  ['Trot-up', 'vet', ['bella'], 'vet', 6, '10:00'],
  ['Teeth', 'vet', ['casimir', 'monty'], null, 40, null, { recurrence: 'weekly', recurrenceInterval: 52 }],
  [
    'Jumping',
    'training',
    ['casimir'],
    'rider',
    -1,
    '10:00',
    { ...DONE, notes: 'Careful over 1.20 m. Drifts left to the oxer.' },
  ],
  ['Clip', 'care', ['casimir'], 'stableHand', -1, '14:00', DONE],
  [
    'Hack',
    'training',
    ['casimir'],
    'owner',
    -3,
    '09:00',
    { ...DONE, notes: 'An hour on the lanes. Good in traffic.' },
  ],
  [
    'Lameness check',
    'vet',
    ['bella'],
    'vet',
    -3,
    '15:00',
    { ...DONE, notes: 'Heat in the left fore. No swelling.' },
  ],
  ['Flatwork', 'training', ['casimir'], 'rider', -12, '09:00', DONE],
];

function buildTask([title, category, horseIds, accountName, dayOffset, dueTime, fields], demo) {
  const dueFields = toDueFields({ dueDate: addCalendarDays(demo.today, dayOffset), dueTime }, demo.timeZone);
  const assigneeId = demo.accounts[accountName]?.id;
  const completedAt = Math.min(Date.now(), dueFields.dueAt + 10 * MINUTE_MS);
  return buildRecord('tasks', {
    title,
    category,
    horseIds,
    assigneeId,
    sortIndex: dueFields.dueAt,
    createdBy: demo.accounts.owner.id,
    ...dueFields,
    ...fields,
    ...(fields?.status === 'done' && { completedAt, completedBy: assigneeId }),
  });
}

function addNextInstance(task, timeZone) {
  const nextTaskFields = task.status === 'done' && getNextTaskFields(task, timeZone);
  const nextTaskId = getNextTaskId(task.id);
  return nextTaskFields
    ? [
        { ...task, nextTaskId },
        { ...nextTaskFields, id: nextTaskId },
      ]
    : [task];
}

export function seedTasks(demo) {
  const tasks = TASK_ROWS.flatMap((row) => addNextInstance(buildTask(row, demo), demo.timeZone));
  return seedRecords(demo.stableId, 'tasks', tasks);
}
