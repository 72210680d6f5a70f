import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import * as taskSummary from '../../src/components/tasks/useTaskSummary';
import { DAY_MS } from '../../src/domain/time/calendar';
import { fillField, openHorse, openTab, pickDate, pressButtons, pressControl } from '../support/app';
import { buildNote, buildTask } from '../support/factories';
import { setPhoneTime } from '../support/phoneClock';
import { getDue, NOW, openTaskApp } from '../support/taskApp';
import { DONE_TAB_POINT, dragCard, getCardPoint, listCardTitles } from '../support/taskBoard';
import { waitUntil } from '../support/waitUntil';

const buildTasks = (...titles) =>
  titles.map((title, sortIndex) => buildTask({ id: title, title, sortIndex }));
const waitForTask = (stable) => waitUntil(() => stable.listRecords('tasks')[0]);

async function openBoard(tasks, options) {
  const stable = await openTaskApp(tasks, options);
  await openTab('Tasks');
  return stable;
}

async function openNewTask() {
  const stable = await openBoard([]);
  await pressControl('Add a task');
  await fillField('Title', 'Lunge');
  return stable;
}

describe('the board', () => {
  test('shows the day of the stable’s time zone', async () => {
    await openBoard([
      buildTask({ title: 'Late check', ...getDue('09T23:30') }),
      buildTask({ title: 'Early feed', ...getDue('10T00:30') }),
    ]);

    expect(listCardTitles()).toEqual(['Late check']);
  });

  test('rolls over at midnight', async () => {
    await openBoard([buildTask({ title: 'Early feed', ...getDue('10T06:00') })]);

    setPhoneTime('2027-01-10T00:00:01+13:00');
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByText('Early feed')).toBeOnTheScreen();
  });

  test('loads the tasks of a chosen day that has left the cache', async () => {
    await openBoard([
      buildTask({ status: 'done', completedBy: 'tom', completedAt: Date.parse('2025-06-30T09:00+12:00') }),
    ]);

    await pickDate('Choose a day', '2025-06-30');

    expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
  });

  test('Undo reopens a completed task', async () => {
    await openBoard(buildTasks('Sweep', 'Hay'));

    await pressControl('Sweep', 'checkbox');
    await pressControl('Undo');

    expect(listCardTitles()).toEqual(['Sweep', 'Hay']);
  });

  test('a done card says who and when', async () => {
    await openBoard([buildTask({ status: 'done', completedBy: 'tom', completedAt: Date.parse(NOW) })]);

    await pressControl('Done 1', 'radio');

    expect(screen.getByText('Done by Tom, 07:42')).toBeOnTheScreen();
  });

  test('a card shows the alert of its horse', async () => {
    await openBoard([buildTask({ horseIds: ['bella'] })], {
      notes: [buildNote({ text: 'Kicks', pinned: true, isAlert: true })],
    });

    expect(screen.getByText('Kicks')).toBeOnTheScreen();
  });

  test('another member’s card says whose it is and has no checkbox', async () => {
    await openBoard([buildTask({ assigneeId: 'tove' })], { userId: 'tom' });

    expect(screen.getByText('Tove’s task')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('Skip moves an overdue task to today without completing it', async () => {
    const stable = await openBoard([buildTask({ recurrence: 'daily', ...getDue('05T08:00') })]);

    await pressControl('Skip Muck out');

    await waitUntil(() => stable.listRecords('tasks')[0].version === 2);
    expect(stable.listRecords('tasks')).toMatchObject([{ status: 'todo', ...getDue('09T08:00') }]);
  });

  test('the owner reassigns the tasks that the filter shows', async () => {
    const stable = await openBoard(['tom', 'tom', 'anna'].map((assigneeId) => buildTask({ assigneeId })));
    await pressControl('Assignee: Anyone');
    await pressControl('Tom Mercer', 'radio');

    await pressControl('Reassign these tasks');
    await screen.findByText('Reassign 2 tasks');
    await pressControl('Tove Strand', 'radio');

    await waitUntil(() => stable.listRecords('tasks').every(({ assigneeId }) => assigneeId !== 'tom'));
    expect(stable.listRecords('tasks').map(({ assigneeId }) => assigneeId)).toEqual(['tove', 'tove', 'anna']);
  });
});

describe('moving', () => {
  test('a drag reorders the column', async () => {
    await openBoard(buildTasks('Sweep', 'Hay', 'Water'));

    await dragCard(0, getCardPoint(1));

    expect(listCardTitles()).toEqual(['Hay', 'Sweep', 'Water']);
  });

  test('a cancelled drag moves nothing', async () => {
    await openBoard(buildTasks('Sweep'));

    await dragCard(0, DONE_TAB_POINT, State.CANCELLED);

    expect(listCardTitles()).toEqual(['Sweep']);
  });

  test('another member’s card cannot be dragged', async () => {
    await openBoard([buildTask({ assigneeId: 'tove' })], { userId: 'tom' });

    await dragCard(0, DONE_TAB_POINT);

    expect(screen.getByText('You can move only your own tasks and unassigned ones.')).toBeOnTheScreen();
  });

  test('the menu reorders without a drag', async () => {
    await openBoard(buildTasks('Sweep', 'Hay', 'Water'));

    await pressControl('Move Water');
    await pressControl('Move to top');

    await screen.findByText('Moved “Water”');
    expect(listCardTitles()).toEqual(['Water', 'Sweep', 'Hay']);
  });

  test('on a day of 400 tasks a move renders only the moved card', async () => {
    const stable = await openBoard(buildTasks(...Array.from({ length: 400 }, (_, index) => `task${index}`)));
    await screen.findByText('task9');
    const renderSpy = jest.spyOn(taskSummary, 'useTaskSummary');

    await dragCard(0, getCardPoint(3));
    await waitUntil(() => stable.getRecord('tasks', 'task0').version === 2);

    expect([...new Set(renderSpy.mock.calls.map(([task]) => task.id))]).toEqual(['task0']);
    renderSpy.mockRestore();
  });
});

describe('Task Edit', () => {
  test('saves a weekly task at the stable’s time', async () => {
    const stable = await openNewTask();

    await pickDate('Time', '08:00');
    await pressControl('Weekly', 'radio');
    await fillField('Weeks between repeats', '6');
    await pressControl('Save');

    expect(await waitForTask(stable)).toMatchObject({
      recurrence: 'weekly',
      recurrenceInterval: 6,
      ...getDue('09T08:00'),
    });
  });

  test('Select all leaves a breeding-only mare out of training', async () => {
    const stable = await openNewTask();

    await pressButtons(['Training', 'Horses', 'Select all', 'Done', 'Save']);

    expect((await waitForTask(stable)).horseIds).toEqual(['casimir']);
  });

  test('a breeding-only mare is chosen for training after a confirmation', async () => {
    const stable = await openBoard([buildTask({ id: 'task', horseIds: ['bella'] })]);
    await pressControl(/^Muck out/);

    await pressControl('Training');
    await pressControl('Include anyway');
    await screen.findByRole('button', { name: 'Horses', value: { text: 'Bella' } });
    await pressControl('Save');

    await waitUntil(() => stable.getRecord('tasks', 'task').version === 2);
    expect(stable.getRecord('tasks', 'task')).toMatchObject({ category: 'training', horseIds: ['bella'] });
  });

  test('says when the horse is not shared with a limited assignee', async () => {
    await openBoard([buildTask({ horseIds: ['casimir'], assigneeId: 'okafor' })]);

    await pressControl(/^Muck out/);

    expect(
      screen.getByText(/^Dr Okafor will see this task, but Casimir isn’t shared with them/),
    ).toBeOnTheScreen();
  });

  test('deleting an edited task closes the form without a second prompt', async () => {
    await openBoard([buildTask()]);
    await pressControl(/^Muck out/);
    await fillField('Title', 'Sweep');

    await pressControl('Delete task');
    await pressControl('Delete');

    expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
  });

  test('a limited assignee completes a task from its read-only view', async () => {
    await openBoard([buildTask({ assigneeId: 'okafor' })], { userId: 'okafor' });
    await pressControl(/^Muck out/);

    await pressControl('Mark as done');

    expect(screen.getByText(/^Done by Dr Okafor/)).toBeOnTheScreen();
  });

  test('the read-only view opens the profile of a shared horse', async () => {
    await openBoard([buildTask({ assigneeId: 'okafor', horseIds: ['bella'] })], { userId: 'okafor' });
    await pressControl(/^Muck out/);

    await pressControl('Bella');

    expect(await screen.findByRole('heading', { name: 'Bella' })).toBeOnTheScreen();
  });

  test('the read-only view counts an unshared horse without naming it', async () => {
    await openBoard([buildTask({ assigneeId: 'okafor', horseIds: ['bella', 'casimir'] })], {
      userId: 'okafor',
    });

    await pressControl(/^Muck out/);

    expect(screen.getByText('1 horse not shared with you')).toBeOnTheScreen();
  });
});

describe('a horse', () => {
  test('Log training records a done training task with its note', async () => {
    const stable = await openTaskApp([], { userId: 'tove' });
    await openHorse('Casimir', 'Tasks');

    await pressControl('Log training');
    await pressControl('Hack');
    await fillField('How did it go?', 'Calm in traffic');
    await pressControl('Save');

    expect(await waitForTask(stable)).toMatchObject({
      title: 'Hack',
      notes: 'Calm in traffic',
      category: 'training',
      horseIds: ['casimir'],
      status: 'done',
      completedBy: 'tove',
    });
  });

  test('history outside the cache loads a page at a time', async () => {
    const history = Array.from({ length: 22 }, (_, index) =>
      buildTask({
        title: `Ride ${index}`,
        horseIds: ['casimir'],
        status: 'done',
        completedBy: 'tom',
        completedAt: Date.parse('2025-06-30') - index * DAY_MS,
      }),
    );
    await openTaskApp(history);
    await openHorse('Casimir', 'Tasks');

    await pressControl('Show earlier');

    expect(await screen.findByText('Ride 21')).toBeOnTheScreen();
  });

  test('Overview shows only the next farrier date', async () => {
    await openTaskApp(
      ['12', '30'].map((day) =>
        buildTask({ category: 'farrier', horseIds: ['casimir'], ...getDue(`${day}T08:00`) }),
      ),
    );

    await openHorse('Casimir');

    expect(screen.getByText(/^Casimir · .* 08:00$/)).toHaveTextContent('Casimir · Tuesday 08:00');
  });
});
