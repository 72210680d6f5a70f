import { FEED_SLOTS } from '../../../src/domain/nutrition/schema';
import { seedRecords } from '../../seed/emulatorAdmin';
import { getVet, LONG_HORSE_NAME, seedOwner } from '../sceneAccounts';
import { fillField, openHorse, openTab, pressControl, pressRadio, scrollToText, setOffline } from '../steps';

const ROUND = openTab('Feed');
const PLAN = [ROUND, pressRadio('Plan')];

/** Nothing is given in this stable, so each feed time that has passed shows as missed. */
async function seedLongNames() {
  const owner = await seedOwner();
  const [horse] = await seedRecords(owner.stableId, 'horses', [{ name: LONG_HORSE_NAME, sex: 'mare' }]);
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
    owner.stableId,
    'feedPlanItems',
    FEED_SLOTS.map((slot) => ({ ...item, slot })),
  );
  return owner;
}

export const NUTRITION_SCENES = [
  { name: 'nutrition/round', isMainState: true, steps: [ROUND] },
  { name: 'nutrition/first-load', isFirstLoad: true, steps: [ROUND] },
  { name: 'nutrition/round-empty', getAccount: seedOwner, steps: [ROUND] },
  { name: 'nutrition/long-names', getAccount: seedLongNames, steps: [ROUND] },
  { name: 'nutrition/totals', steps: [ROUND, 'Morning', 'Totals'] },
  {
    name: 'nutrition/round-offline',
    steps: [ROUND, 'Evening', setOffline(), pressControl('Given: Oats for Bella', 'checkbox')],
  },
  {
    name: 'nutrition/round-resumed',
    steps: [
      ROUND,
      setOffline(),
      'Night',
      'Mark all given for Bella',
      'Mark all given for Casimir',
      'Evening',
      'Night',
    ],
  },
  { name: 'nutrition/plan', isMainState: true, steps: [PLAN] },
  { name: 'nutrition/plan-empty', getAccount: seedOwner, steps: [PLAN] },
  { name: 'nutrition/plan-no-match', steps: [PLAN, fillField('Search the plan', 'Barley')] },
  { name: 'nutrition/cell', steps: [PLAN, /^Bella, Evening/] },
  { name: 'nutrition/item', isMainState: true, steps: [PLAN, /^Bella, Evening/, /^1 g Bute/, 'g'] },
  { name: 'nutrition/item-invalid', steps: [PLAN, 'Add to the plan', 'Save'] },
  {
    name: 'nutrition/copy',
    isMainState: true,
    steps: [PLAN, /^Bella, Morning/, /^Copy the whole plan/, pressControl(/^Replace their/, 'switch')],
  },
  { name: 'nutrition/horse-tab', steps: [openHorse('Bella', 'Nutrition')] },
  {
    name: 'nutrition/horse-history',
    getAccount: getVet,
    steps: [openHorse('Bella', 'Nutrition'), scrollToText('Given · Yesterday')],
  },
];
