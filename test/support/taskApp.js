import { screen } from '@testing-library/react-native';
import { openMemoryApp } from './app';
import { buildHorse } from './factories';
import { createMemoryStable } from './memoryStable';
import { setPhoneTime } from './phoneClock';

// It is Saturday morning at the stable, and still Friday in Europe and America.
export const NOW = '2027-01-09T07:42:00+13:00';
const HORSES = [
  buildHorse({ breedingOnly: true }),
  buildHorse({ id: 'casimir', name: 'Casimir', sex: 'gelding' }),
];

/** Returns the due fields for `localTime`, a day of January and a time such as "09T08:00". */
export const getDue = (localTime) => ({ dueAt: Date.parse(`2027-01-${localTime}+13:00`), hasDueTime: true });

/** Opens the app on Today, in a stable in Auckland that has `tasks`. Returns the stable. */
export async function openTaskApp(tasks, { userId, notes = [] } = {}) {
  setPhoneTime(NOW);
  const stable = createMemoryStable({ horses: HORSES, tasks, notes }, { timeZone: 'Pacific/Auckland' });
  await openMemoryApp(stable, { userId });
  await screen.findByText('My tasks');
  return stable;
}
