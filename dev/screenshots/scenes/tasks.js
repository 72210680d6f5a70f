import { seedRecords } from '../../seed/emulatorAdmin';
import { getStableHand, getVet, LONG_HORSE_NAME, seedOwner } from '../sceneAccounts';
import { openHorse, openTab, pressRadio, scrollToText } from '../steps';

const BOARD = openTab('Tasks');

/** Starts dragging the card `title`, and keeps it at the page coordinates `x` and `y`. */
function dragCard(title, { x, y }) {
  return async (page) => {
    await page.getByText(title, { exact: true }).last().hover();
    await page.mouse.down();
    await page.waitForTimeout(600);
    await page.mouse.move(x, y, { steps: 8 });
  };
}

async function dropAfterScrolling(page) {
  await page.waitForTimeout(4000);
  await page.mouse.up();
}

async function seedLongNames() {
  const owner = await seedOwner();
  const [horse] = await seedRecords(owner.stableId, 'horses', [{ name: LONG_HORSE_NAME, sex: 'mare' }]);
  const tasks = Array.from({ length: 12 }, (_, index) => ({
    title: `${index + 1}. Walk in hand around the lower paddock, then cold hose both front legs and bandage`,
    horseIds: [horse.id],
    category: 'training',
    dueAt: Date.now(),
    sortIndex: index,
    createdBy: owner.id,
  }));
  await seedRecords(owner.stableId, 'tasks', tasks);
  return owner;
}

export const TASK_SCENES = [
  { name: 'tasks/board', isMainState: true, steps: [BOARD] },
  { name: 'tasks/first-load', isFirstLoad: true, steps: [BOARD] },
  { name: 'tasks/empty', getAccount: seedOwner, steps: [BOARD] },
  { name: 'tasks/long-names', getAccount: seedLongNames, steps: [BOARD] },
  { name: 'tasks/member', getAccount: getStableHand, steps: [BOARD] },
  { name: 'tasks/done', steps: [BOARD, pressRadio(/^Done/)] },
  {
    name: 'tasks/no-match',
    steps: [BOARD, 'Date: Today', pressRadio('Overdue'), 'Assignee: Anyone', pressRadio('Unassigned')],
  },
  { name: 'tasks/move-to', steps: [BOARD, 'Move Flatwork, 40 min'] },
  { name: 'tasks/reassign', steps: [BOARD, 'Reassign these tasks'] },
  { name: 'tasks/edit', isMainState: true, steps: [BOARD, /^Flu booster/] },
  {
    name: 'tasks/edit-invalid',
    steps: [BOARD, 'Add a task', pressRadio('Weekly'), 'Clear Due date', 'Save'],
  },
  { name: 'tasks/edit-horses', steps: [BOARD, 'Add a task', 'Training', 'Horses'] },
  { name: 'tasks/breeding-only', steps: [BOARD, /^Cold hose left fore/, 'Training'] },
  { name: 'tasks/read-only', isMainState: true, getAccount: getVet, steps: [BOARD, /^Flu booster/] },
  { name: 'tasks/drag-to-tab', steps: [BOARD, dragCard('Muck out barn A', { x: 290, y: 200 })] },
  { name: 'tasks/drag-reorder', steps: [BOARD, dragCard('Muck out barn A', { x: 130, y: 540 })] },
  {
    name: 'tasks/dropped-after-scrolling',
    getAccount: seedLongNames,
    steps: [BOARD, dragCard(/^1\. /, { x: 130, y: 750 }), dropAfterScrolling],
  },
  { name: 'tasks/horse-visits', steps: [openHorse('Bella'), scrollToText('Next vet and farrier')] },
  { name: 'tasks/horse-tab', steps: [openHorse('Casimir', 'Tasks')] },
  { name: 'tasks/log-training', steps: [openHorse('Casimir', 'Tasks'), 'Log training'] },
];
