import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app';
import { buildTask } from '../support/factories';
import { getDue, openTaskApp } from '../support/taskApp';
import { listCardTitles } from '../support/taskBoard';
import { waitUntil } from '../support/waitUntil';

test('a task is completed in one tap', async () => {
  const stable = await openTaskApp([buildTask({ id: 'task', assigneeId: 'tom' })], { userId: 'tom' });

  await pressControl('Muck out', 'checkbox');

  expect(await waitUntil(() => stable.getRecord('tasks', 'task').completedBy)).toBe('tom');
});

test('Coming up ends after seven days', async () => {
  await openTaskApp(
    ['16', '17'].map((day) =>
      buildTask({ title: `Visit ${day}`, category: 'vet', ...getDue(`${day}T08:00`) }),
    ),
  );

  expect(screen.getByText(/^Visit/)).toHaveTextContent('Visit 16');
});

test('the owner’s overdue count opens those tasks', async () => {
  await openTaskApp([buildTask({ title: 'Late', ...getDue('08T08:00') }), buildTask(getDue('09T08:00'))]);

  await pressControl('1 overdue');

  expect(listCardTitles()).toEqual(['Late']);
});

test('a stable with horses and a team is asked for its feeding plan', async () => {
  await openTaskApp([]);

  expect(await screen.findByText('Write the feeding plan')).toBeOnTheScreen();
});

test.each([
  ['anna', ['Sales', 'Breeding', 'Contacts', 'Team']],
  ['tom', ['Breeding', 'Contacts', 'Team']],
  ['okafor', ['Team']],
])('%s has the shortcuts %j', async (userId, expected) => {
  await openTaskApp([], { userId });

  expect(screen.getAllByText(/^(Sales|Breeding|Contacts|Team)$/).map(({ props }) => props.children)).toEqual(
    expected,
  );
});
