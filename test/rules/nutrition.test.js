import { getContent } from '../../src/domain/records/records';
import { buildFeedLog, buildFeedPlanItem } from '../support/factories';
import { createRulesStable } from '../support/rules';

const oats = buildFeedPlanItem({ id: 'oats' });
const log = buildFeedLog({ givenBy: 'tom' });

async function getActor(userId, feedLogs = []) {
  return (await createRulesStable({ feedPlanItems: [oats], feedLogs })).actAs(userId);
}

describe('plan items', () => {
  const course = buildFeedPlanItem({
    kind: 'supplement',
    isMedication: true,
    endDate: '2027-01-15',
    instructions: 'In damp feed',
  });

  test('a member adds a course of medication', async () => {
    expect(await (await getActor('tom')).createRecord('feedPlanItems', course)).toBe('allowed');
  });

  test('a limited member cannot add to the plan of a shared horse', async () => {
    expect(await (await getActor('okafor')).createRecord('feedPlanItems', course)).toBe('denied');
  });

  test.each([
    ['an amount of 0', { amount: 0 }],
    ['an amount as text', { amount: '1/2' }],
    ['an unknown unit', { unit: 'bucket' }],
    ['an unknown slot', { slot: 'brunch' }],
    ['an end before its start', { startDate: '2027-01-16' }],
    ['isMedication on feed', { kind: 'feed' }],
    ['a deleted horse', { horseId: 'deletedHorse' }],
    ['an unknown field', { plan: 'pro' }],
  ])('an item with %s is denied', async (_description, fields) => {
    expect(await (await getActor('tom')).createRecord('feedPlanItems', { ...course, ...fields })).toBe(
      'denied',
    );
  });

  test('an item cannot move to another horse', async () => {
    expect(await (await getActor('tom')).updateRecord('feedPlanItems', oats, { horseId: 'casimir' })).toBe(
      'denied',
    );
  });
});

describe('logs', () => {
  test('a member logs a feeding', async () => {
    expect(await (await getActor('tom')).createRecord('feedLogs', log)).toBe('allowed');
  });

  test('a limited member cannot log a feeding', async () => {
    expect(await (await getActor('okafor')).createRecord('feedLogs', { ...log, givenBy: 'okafor' })).toBe(
      'denied',
    );
  });

  test.each([
    ['another givenBy', { givenBy: 'tove' }],
    ['an id that is not its item and date', { id: 'oats_2027-01-04_again' }],
    ['a horse that is not its item’s', { horseId: 'casimir' }],
    ['an unknown item', { id: 'hay_2027-01-04', feedPlanItemId: 'hay' }],
  ])('a log with %s is denied', async (_description, fields) => {
    expect(await (await getActor('tom')).createRecord('feedLogs', { ...log, ...fields })).toBe('denied');
  });

  test.each([
    ['tom', 'allowed'],
    ['tove', 'denied'],
    ['anna', 'denied'],
  ])('undoing the log of tom as %s is %s', async (userId, expected) => {
    expect(await (await getActor(userId, [log])).deleteRecord('feedLogs', log)).toBe(expected);
  });

  test('a log cannot be edited', async () => {
    expect(await (await getActor('tom', [log])).updateRecord('feedLogs', log, { amount: 2 })).toBe('denied');
  });

  test('a live log cannot be taken over', async () => {
    expect(await (await getActor('tove', [log])).updateRecord('feedLogs', log, { givenBy: 'tove' })).toBe(
      'denied',
    );
  });

  test('after an undo another member gives the item', async () => {
    const tombstone = { ...log, version: 2, deleted: true };
    const actor = await getActor('tove', [tombstone]);

    expect(await actor.updateRecord('feedLogs', tombstone, { ...getContent(log), givenBy: 'tove' })).toBe(
      'allowed',
    );
  });
});
