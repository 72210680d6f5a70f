import { seedRecords, seedStable } from '../../seed/emulatorAdmin';
import { buildControlScene } from '../controlScene';
import { openHorse } from '../steps';

const openBoard = (app) => app.openTab('Tasks');
const buildScene = (...parameters) => buildControlScene(openBoard, ...parameters);

/** Lifts the card `title` and holds it at the page coordinates `x` and `y`. */
async function holdCard(app, title, { x, y }) {
  await openBoard(app);
  await app.page.getByText(title, { exact: true }).last().hover();
  await app.page.mouse.down();
  await app.page.waitForTimeout(600);
  await app.page.mouse.move(x, y, { steps: 8 });
}

async function seedLongNames() {
  const { stableId, owner } = await seedStable();
  const [horse] = await seedRecords(stableId, 'horses', [
    { name: 'Ashgrove Midnight Serenade van de Helle Z of Kilkenny Castle', sex: 'mare' },
  ]);
  const tasks = Array.from({ length: 12 }, (_, index) => ({
    title: `${index + 1}. Walk in hand around the lower paddock, then cold hose both front legs and bandage`,
    horseIds: [horse.id],
    category: 'training',
    dueAt: Date.now(),
    sortIndex: index,
    createdBy: owner.id,
  }));
  await seedRecords(stableId, 'tasks', tasks);
  return owner;
}

export const TASK_SCENES = [
  buildScene('tasks/board', [], { isMainState: true }),
  buildScene('tasks/first-load', [], { isFirstLoad: true }),
  buildScene('tasks/empty', [], { getAccount: async () => (await seedStable()).owner }),
  buildScene('tasks/long-names', [], { getAccount: seedLongNames }),
  buildScene('tasks/member', [], { getAccount: ({ accounts }) => accounts.stableHand }),
  buildScene('tasks/done', [[/^Done/, 'radio']]),
  buildScene('tasks/no-match', [
    'Date: Today',
    ['Overdue', 'radio'],
    'Assignee: Anyone',
    ['Unassigned', 'radio'],
  ]),
  buildScene('tasks/move-to', ['Move Flatwork, 40 min']),
  buildScene('tasks/reassign', ['Reassign these tasks']),
  buildScene('tasks/edit', [/^Flu booster/]),
  buildScene('tasks/edit-invalid', ['Add a task', ['Weekly', 'radio'], 'Clear Due date', 'Save']),
  buildScene('tasks/edit-horses', ['Add a task', 'Training', 'Horses']),
  buildScene('tasks/breeding-only', [/^Cold hose left fore/, 'Training']),
  buildScene('tasks/read-only', [/^Flu booster/], { getAccount: ({ accounts }) => accounts.vet }),
  { name: 'tasks/drag-to-tab', runSteps: (app) => holdCard(app, 'Muck out barn A', { x: 290, y: 200 }) },
  { name: 'tasks/drag-reorder', runSteps: (app) => holdCard(app, 'Muck out barn A', { x: 130, y: 540 }) },
  {
    name: 'tasks/dropped-after-scrolling',
    getAccount: seedLongNames,
    async runSteps(app) {
      await holdCard(app, /^1\. /, { x: 130, y: 750 });
      await app.page.waitForTimeout(4000);
      await app.page.mouse.up();
    },
  },
  {
    name: 'tasks/horse-visits',
    async runSteps(app) {
      await openHorse(app, 'Bella');
      await app.scrollToText('Next vet and farrier');
    },
  },
  { name: 'tasks/horse-tab', runSteps: (app) => openHorse(app, 'Casimir', 'Tasks') },
  {
    name: 'tasks/log-training',
    async runSteps(app) {
      await openHorse(app, 'Casimir', 'Tasks');
      await app.press('Log training');
    },
  },
];
