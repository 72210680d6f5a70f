import { isItemActive } from '../../src/domain/nutrition/plan';
import { getFeedLogId } from '../../src/domain/nutrition/schema';
import { getCurrentSlot, listEarlierSlots } from '../../src/domain/nutrition/slots';
import { addCalendarDays, toInstant } from '../../src/domain/time/calendar';
import { seedRecords } from './emulatorAdmin';

// Horse, the hard feed of morning and evening, the midday feed, and a morning supplement.
const PLAN_ROWS = [
  ['bella', [1.5, 'kg', 'Oats'], [3, 'kg', 'Hay'], [20, 'g', 'Biotin']],
  ['casimir', [2, 'kg', 'Sport cubes'], [1, 'kg', 'Chaff'], [60, 'ml', 'Linseed oil']],
  ['duchess', [2, 'kg', 'Stud mix'], [3, 'kg', 'Hay'], [40, 'g', 'Minerals']],
  ['ember', [1, 'kg', 'Balancer'], [3, 'kg', 'Hay']],
  ['finnegan', [0.5, 'scoop', 'Chaff'], null],
  ['gatsby', [2, 'kg', 'Oats'], [1, 'l', 'Beet'], [30, 'g', 'Salt']],
  ['harlow', [1.5, 'kg', 'Sport cubes'], [3, 'kg', 'Hay']],
  ['hazel', [1.5, 'kg', 'Stud mix'], [3, 'kg', 'Hay'], [40, 'g', 'Minerals']],
  ['isolde', [1, 'kg', 'Stud mix'], [3, 'kg', 'Hay']],
  ['juniper', [500, 'g', 'Balancer'], [2, 'kg', 'Hay']],
  ['kestrel', [2.5, 'kg', 'Sport cubes'], [1, 'l', 'Beet'], [30, 'g', 'Electrolytes']],
  ['lorenzo', [1.5, 'kg', 'Oats'], [3, 'kg', 'Hay']],
  ['monty', [1.5, 'scoop', 'Veteran mash'], [1, 'scoop', 'Veteran mash'], [15, 'g', 'Joint powder']],
  ['zoe', [1, 'kg', 'Balancer'], [3, 'kg', 'Hay']],
];

const CLOCK_TIME_BY_SLOT = { morning: '06:52', midday: '12:05', evening: '17:10', night: '21:00' };
const UNFED_HORSE_IDS = ['bella', 'casimir', 'gatsby'];

function listPlanItems(today) {
  const buildItem = (horseId, slot, [amount, unit, product], fields) => ({
    horseId,
    slot,
    amount,
    unit,
    product,
    startDate: addCalendarDays(today, -60),
    // Harlow is sold and leaves in five days.
    endDate: horseId === 'harlow' ? addCalendarDays(today, 5) : null,
    ...fields,
  });
  const buildCourse = (startOffset, endOffset) => ({
    kind: 'supplement',
    startDate: addCalendarDays(today, startOffset),
    endDate: addCalendarDays(today, endOffset),
  });
  return [
    ...PLAN_ROWS.flatMap(([horseId, hardFeed, middayFeed, supplement]) => [
      buildItem(horseId, 'morning', hardFeed),
      supplement && buildItem(horseId, 'morning', supplement, { kind: 'supplement' }),
      middayFeed && buildItem(horseId, 'midday', middayFeed),
      buildItem(horseId, 'evening', hardFeed),
      buildItem(horseId, 'night', [2, 'flake', 'Haylage']),
    ]).filter(Boolean),
    buildItem('bella', 'morning', [0.5, 'scoop', 'Stud mix']),
    buildItem('bella', 'evening', [1, 'g', 'Bute'], {
      ...buildCourse(-3, 4),
      isMedication: true,
      instructions: 'Mix into damp feed',
    }),
    buildItem('bella', 'morning', [25, 'g', 'Vitamin E'], buildCourse(10, 40)),
    buildItem('bella', 'evening', [30, 'g', 'Probiotic'], buildCourse(-40, -26)),
  ];
}

/** The round of the current feed time is under way, and every earlier one is complete. */
function listLogs(items, { today, timeZone, accounts }) {
  const currentSlot = getCurrentSlot(Date.now(), timeZone);
  const isGivenToday = ({ slot, horseId }) =>
    slot === currentSlot ? !UNFED_HORSE_IDS.includes(horseId) : listEarlierSlots(currentSlot).includes(slot);

  return [addCalendarDays(today, -1), today].flatMap((date) =>
    items
      .filter((item) => isItemActive(item, date) && (date < today || isGivenToday(item)))
      .map((item) => ({
        ...item,
        id: getFeedLogId(item.id, date),
        feedPlanItemId: item.id,
        date,
        givenBy: (item.slot === 'evening' ? accounts.rider : accounts.stableHand).id,
        givenAt: Math.min(Date.now(), toInstant(date, CLOCK_TIME_BY_SLOT[item.slot], timeZone)),
      })),
  );
}

export async function seedNutrition(demo) {
  const items = await seedRecords(demo.stableId, 'feedPlanItems', listPlanItems(demo.today));
  await seedRecords(demo.stableId, 'feedLogs', listLogs(items, demo));
}
