import { buildFeedPlanItem } from '../../../test/support/factories';
import { buildPlanCopyChanges } from './planChanges';

const oats = buildFeedPlanItem();
const bute = buildFeedPlanItem({ product: 'Bute', kind: 'supplement', isMedication: true });

function copyPlan(options) {
  const defaults = {
    sourceItems: [],
    targetItems: [],
    horseId: 'casimir',
    startDate: '2027-01-09',
    createId: () => 'copy',
  };
  return buildPlanCopyChanges({ ...defaults, ...options }).map(({ changedFields }) => changedFields);
}

test('a copy belongs to the target horse from the chosen date', () => {
  expect(copyPlan({ sourceItems: [oats] })).toMatchObject([
    { horseId: 'casimir', product: 'Oats', startDate: '2027-01-09' },
  ]);
});

test('medication is not copied', () => {
  expect(copyPlan({ sourceItems: [bute] })).toEqual([]);
});

test('an item that has ended is not copied', () => {
  expect(copyPlan({ sourceItems: [{ ...oats, endDate: '2027-01-08' }] })).toEqual([]);
});

test('a product that the target has at that feed time is not doubled', () => {
  expect(copyPlan({ sourceItems: [oats], targetItems: [oats] })).toEqual([]);
});

test('replacing ends the target’s feed on the day before', () => {
  expect(copyPlan({ targetItems: [oats], isReplacing: true })).toEqual([{ endDate: '2027-01-08' }]);
});

test('replacing deletes an item that has not started', () => {
  expect(copyPlan({ targetItems: [{ ...oats, startDate: '2027-01-09' }], isReplacing: true })).toEqual([
    { deleted: true },
  ]);
});

test('replacing keeps the target’s medication', () => {
  expect(copyPlan({ targetItems: [bute], isReplacing: true })).toEqual([]);
});
