import { seedRecords, seedStable } from '../../seed/emulatorAdmin';
import { buildControlScene } from '../controlScene';
import { openHorse } from '../steps';

const PLAN = ['Plan', 'radio'];
const NEW_STABLE = { getAccount: async () => (await seedStable()).owner };

const buildScene = (...parameters) => buildControlScene((app) => app.openTab('Feed'), ...parameters);

/** Nothing is given in this stable, so each feed time that has passed shows as missed. */
async function seedLongNames() {
  const { stableId, owner } = await seedStable();
  const [horse] = await seedRecords(stableId, 'horses', [
    { name: 'Ashgrove Midnight Serenade van de Helle Z of Kilkenny Castle', sex: 'mare' },
  ]);
  const item = {
    horseId: horse.id,
    kind: 'supplement',
    product: 'High-fibre conditioning mash with added linseed and spearmint',
    amount: 12.5,
    unit: 'scoop',
    startDate: '2020-01-01',
    instructions: 'Soak in warm water for at least ten minutes and feed on the floor',
  };
  await seedRecords(
    stableId,
    'feedPlanItems',
    ['morning', 'midday', 'evening', 'night'].map((slot) => ({ ...item, slot })),
  );
  return owner;
}

export const NUTRITION_SCENES = [
  buildScene('nutrition/round', [], { isMainState: true }),
  buildScene('nutrition/first-load', [], { isFirstLoad: true }),
  buildScene('nutrition/round-empty', [], NEW_STABLE),
  buildScene('nutrition/long-names', [], { getAccount: seedLongNames }),
  buildScene('nutrition/totals', ['Morning', 'Totals']),
  {
    name: 'nutrition/round-offline',
    async runSteps(app) {
      await app.openTab('Feed');
      await app.press('Evening');
      await app.setOffline(true);
      await app.press('Given: Oats for Bella', 'checkbox');
    },
  },
  {
    name: 'nutrition/round-resumed',
    async runSteps(app) {
      await app.openTab('Feed');
      await app.setOffline(true);
      for (const name of [
        'Night',
        'Mark all given for Bella',
        'Mark all given for Casimir',
        'Evening',
        'Night',
      ]) {
        await app.press(name);
      }
    },
  },
  buildScene('nutrition/plan', [PLAN], { isMainState: true }),
  buildScene('nutrition/plan-empty', [PLAN], NEW_STABLE),
  {
    name: 'nutrition/plan-no-match',
    async runSteps(app) {
      await app.openTab('Feed');
      await app.press(...PLAN);
      await app.fillField('Search the plan', 'Barley');
    },
  },
  buildScene('nutrition/cell', [PLAN, /^Bella, Evening/]),
  buildScene('nutrition/item', [PLAN, /^Bella, Evening/, /^1 g Bute/, 'g']),
  buildScene('nutrition/item-invalid', [PLAN, 'Add to the plan', 'Save']),
  buildScene('nutrition/copy', [
    PLAN,
    /^Bella, Morning/,
    /^Copy the whole plan/,
    [/^Replace their/, 'switch'],
  ]),
  { name: 'nutrition/horse-tab', runSteps: (app) => openHorse(app, 'Bella', 'Nutrition') },
  {
    name: 'nutrition/horse-history',
    getAccount: ({ accounts }) => accounts.vet,
    async runSteps(app) {
      await openHorse(app, 'Bella', 'Nutrition');
      await app.scrollToText('Given · Yesterday');
    },
  },
];
