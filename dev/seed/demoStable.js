import { getToday } from '../../src/domain/time/calendar';
import { seedBreeding } from './breeding';
import { seedChat } from './chat';
import { seedContacts } from './contacts';
import { seedMember, seedStable } from './emulatorAdmin';
import { seedHorses } from './horses';
import { seedNutrition } from './nutrition';
import { seedSales } from './sales';
import { seedTasks } from './tasks';
import { seedTeam } from './team';

const TIME_ZONE = 'Europe/London';

/**
 * Seeds the demo stable, with logins at `emailDomain` and dates relative to today.
 * Returns `{ stableId, timeZone, today, emailDomain, accounts, salesPageUrl }`.
 */
export async function seedDemoStable({ emailDomain }) {
  const { stableId, owner } = await seedStable({
    timeZone: TIME_ZONE,
    ownerEmail: `anna@${emailDomain}`,
  });
  const accounts = {
    owner,
    rider: await seedMember(stableId, { displayName: 'Tove Strand', email: `tove@${emailDomain}` }),
    stableHand: await seedMember(stableId, { displayName: 'Tom Mercer', email: `tom@${emailDomain}` }),
    vet: await seedMember(stableId, {
      displayName: 'Dr Okafor',
      email: `okafor@${emailDomain}`,
      role: 'limited',
      sharedHorseIds: ['bella', 'ember'],
    }),
  };
  const demo = {
    stableId,
    timeZone: TIME_ZONE,
    today: getToday(TIME_ZONE),
    emailDomain,
    accounts,
  };

  await seedHorses(demo);
  await seedTeam(demo);
  await seedTasks(demo);
  await seedNutrition(demo);
  await seedBreeding(demo);
  await seedChat(demo);
  await seedContacts(demo);
  return { ...demo, salesPageUrl: await seedSales(demo) };
}
