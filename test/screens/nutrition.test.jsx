import { screen } from '@testing-library/react-native';
import * as amount from '../../src/domain/nutrition/amount';
import { fillField, openHorse, openMemoryApp, openTab, pressButtons, pressControl } from '../support/app';
import { buildFeedLog, buildFeedPlanItem, buildHorse } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { setPhoneTime } from '../support/phoneClock';
import { waitUntil } from '../support/waitUntil';

const HORSES = [
  buildHorse({ stallName: 'Box 10' }),
  buildHorse({ id: 'casimir', name: 'Casimir', stallName: 'Box 2' }),
  buildHorse({ id: 'harlow', name: 'Harlow', status: 'sold' }),
];
const oats = buildFeedPlanItem({ id: 'oats' });
const bute = buildFeedPlanItem({ product: 'Bute', kind: 'supplement', isMedication: true });
const tomsLog = buildFeedLog({
  id: 'oats_2027-01-09',
  date: '2027-01-09',
  givenBy: 'tom',
  givenAt: Date.parse('2027-01-09T06:52+13:00'),
});

const listItemNames = (filter) =>
  screen.getAllByRole('checkbox', filter).map(({ props }) => props.accessibilityLabel.replace('Given: ', ''));

/** The stable is in Auckland, where it is 9 January at `clockTime`. */
async function openApp(feedPlanItems, { feedLogs = [], clockTime = '07:42', userId } = {}) {
  setPhoneTime(`2027-01-09T${clockTime}:00+13:00`);
  const stable = createMemoryStable(
    { horses: HORSES, feedPlanItems, feedLogs },
    { timeZone: 'Pacific/Auckland' },
  );
  const device = await openMemoryApp(stable, { userId });
  await screen.findByText('My tasks');
  return { stable, device };
}

async function openRound(...parameters) {
  const context = await openApp(...parameters);
  await openTab('Feed');
  return context;
}

async function openPlan(...parameters) {
  const { stable } = await openRound(...parameters);
  await pressControl('Plan', 'radio');
  return stable;
}

describe('the round', () => {
  test('a feeding is logged in two taps from Today', async () => {
    await openApp([oats]);

    await pressControl('Start the morning feed');
    await pressControl('Given: Oats for Bella', 'checkbox');

    expect(screen.getByText('Morning · 1 of 1 horse fed')).toBeOnTheScreen();
  });

  test('has the items whose dates include the stable’s day', async () => {
    await openRound([
      buildFeedPlanItem({ product: 'Ended', endDate: '2027-01-08' }),
      buildFeedPlanItem({ product: 'Ending', endDate: '2027-01-09' }),
      buildFeedPlanItem({ product: 'Starting', startDate: '2027-01-09' }),
      buildFeedPlanItem({ product: 'Upcoming', startDate: '2027-01-10' }),
    ]);

    expect(listItemNames()).toEqual(['Ending for Bella', 'Starting for Bella']);
  });

  test('is in stall order', async () => {
    await openRound(HORSES.map(({ id }) => buildFeedPlanItem({ horseId: id })));

    expect(listItemNames()).toEqual(['Oats for Casimir', 'Oats for Bella', 'Oats for Harlow']);
  });

  test('Mark all given leaves medication', async () => {
    await openRound([oats, bute]);

    await pressControl('Mark all given for Bella');

    expect(listItemNames({ checked: false })).toEqual(['Bute for Bella']);
  });

  test('Undo removes the user’s own log', async () => {
    await openRound([oats]);
    await pressControl('Given: Oats for Bella', 'checkbox');

    await pressControl('Undo Oats for Bella');

    expect(listItemNames({ checked: false })).toEqual(['Oats for Bella']);
  });

  test('a teammate’s log shows live, without Undo', async () => {
    const { stable } = await openRound([oats]);

    stable.addRecord('feedLogs', tomsLog);

    expect(await screen.findByText('Tom at 06:52')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('flags what was missed at an earlier feed time', async () => {
    await openRound([oats], { clockTime: '17:00' });

    await pressControl('Missed: morning feed for 1 horse');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('says when it was last updated while offline', async () => {
    const { device } = await openRound([oats]);

    await device.setOnline(false);

    expect(await screen.findByText('Last updated 07:42. Others may have fed since.')).toBeOnTheScreen();
  });

  test('warns when a teammate had already given what was logged offline', async () => {
    const { stable, device } = await openRound([oats]);
    await device.setOnline(false);
    stable.addRecord('feedLogs', tomsLog);
    await pressControl('Given: Oats for Bella', 'checkbox');

    await device.setOnline(true);

    expect(await screen.findByText(/Bella may have had it twice/)).toBeOnTheScreen();
  });

  test('a log created at 23:55 that syncs next morning counts for its own day', async () => {
    const { stable, device } = await openRound([{ ...oats, slot: 'night' }], { clockTime: '23:55' });
    await device.setOnline(false);
    await pressControl('Given: Oats for Bella', 'checkbox');

    setPhoneTime('2027-01-10T06:30:00+13:00');
    await device.setOnline(true);

    expect((await waitUntil(() => stable.listRecords('feedLogs')[0])).date).toBe('2027-01-09');
  });

  test('a new log renders only its own row', async () => {
    await openRound([oats, bute, buildFeedPlanItem({ horseId: 'casimir', product: 'Hay' })]);
    const renderSpy = jest.spyOn(amount, 'formatQuantity');

    await pressControl('Given: Oats for Bella', 'checkbox');

    expect([...new Set(renderSpy.mock.calls.map(([ration]) => ration.product))]).toEqual(['Oats']);
    renderSpy.mockRestore();
  });
});

describe('the plan', () => {
  test('an empty cell adds an item to several feed times', async () => {
    await openPlan([oats]);

    await pressControl('Casimir, Morning: add feed');
    await pressControl('Evening');
    await pressControl('Use Oats');
    await fillField('Amount', '1/2');
    await pressControl('scoop');
    await pressControl('Save');

    expect(
      await screen.findAllByRole('button', { name: /^Casimir, (Morning|Evening): ½ scoop Oats$/ }),
    ).toHaveLength(2);
  });

  test('medication is rejected for several horses at once', async () => {
    await openPlan([bute]);
    await pressButtons(['Add to the plan', 'Horses', 'Select all', 'Done', 'Morning']);

    await fillField('Product', 'bu');
    await pressControl('Use Bute');
    await fillField('Amount', '1');
    await pressControl('Save');

    expect(await screen.findByText('Add medication to one horse at a time.')).toBeOnTheScreen();
  });

  test('removing the only item empties its cell', async () => {
    await openPlan([oats]);

    await pressButtons([/^Bella, Morning/, /^1.5 kg Oats/, 'Remove from the plan', 'Remove']);

    expect(await screen.findByRole('button', { name: 'Bella, Morning: add feed' })).toBeOnTheScreen();
  });

  test('a plan is copied to other horses', async () => {
    await openPlan([oats, bute]);

    await pressButtons([
      /^Bella, Morning/,
      /^Copy the whole plan/,
      'Copy to',
      'Select all',
      'Done',
      'Copy plan',
    ]);

    expect(await screen.findByRole('button', { name: 'Casimir, Morning: 1.5 kg Oats' })).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-09', 1],
    ['2027-01-08', 0],
  ])('a sold horse whose plan ends on %s has %d rows', async (endDate, expected) => {
    await openPlan([buildFeedPlanItem({ horseId: 'harlow', endDate })]);

    expect(screen.queryAllByText('Harlow')).toHaveLength(expected);
  });
});

describe('a horse’s Nutrition tab', () => {
  test('keeps what was given after the plan is edited', async () => {
    await openApp([oats], { feedLogs: [tomsLog] });
    await openHorse('Bella', 'Nutrition');

    await pressControl('1.5 kg Oats');
    await fillField('Product', 'Barley');
    await pressControl('Save');

    expect(await screen.findByText('1.5 kg Barley')).toBeOnTheScreen();
    expect(screen.getByText('1.5 kg Oats')).toBeOnTheScreen();
  });

  test('is read-only for a limited member', async () => {
    await openApp([oats], { userId: 'okafor' });

    await openHorse('Bella', 'Nutrition');

    expect(screen.getByText('1.5 kg Oats')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Oats|Add feed|Copy plan/ })).toBeNull();
  });
});
