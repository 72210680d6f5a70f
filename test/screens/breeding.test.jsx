import { screen } from '@testing-library/react-native';
import { fillField, openHorse, openMemoryApp, pickDate, pressButtons, pressControl } from '../support/app';
import { buildBreedingCycle, buildBreedingEvent, buildEmbryo, buildHorse } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { setPhoneTime } from '../support/phoneClock';
import { waitUntil } from '../support/waitUntil';

const HORSES = [
  buildHorse(),
  buildHorse({ id: 'hazel', name: 'Hazel' }),
  buildHorse({ id: 'gatsby', name: 'Gatsby', sex: 'stallion' }),
];

function buildInseminatedMare(date, status = 'open') {
  return {
    breedingCycles: [
      buildBreedingCycle({
        id: 'cycle',
        stallionId: 'gatsby',
        stallionName: 'Gatsby',
        startDate: '2026-01-01',
        status,
      }),
    ],
    breedingEvents: [buildBreedingEvent({ date })],
  };
}

async function openApp(records, userId) {
  setPhoneTime('2027-01-09T09:00:00Z');
  const stable = createMemoryStable({ horses: HORSES, ...records });
  await openMemoryApp(stable, { userId });
  await screen.findByText('Coming up');
  return stable;
}

async function openCycle(records, userId) {
  const stable = await openApp(records, userId);
  await pressControl('Breeding');
  await pressControl(/^(Bella|Hazel)/);
  return stable;
}

async function waitForRecords(stable, collection, count) {
  await waitUntil(() => stable.listRecords(collection).length === count);
  return stable.listRecords(collection);
}

describe('New Cycle', () => {
  async function chooseBella(records) {
    const stable = await openApp(records);
    await pressButtons(['Breeding', 'New cycle', 'Mare']);
    await pressControl('Bella', 'radio');
    return stable;
  }

  test('links a stallion of the stable', async () => {
    const stable = await chooseBella();

    await pressControl('Link Gatsby');
    await pressControl('Natural');
    await pressControl('Save');

    expect(await waitForRecords(stable, 'breedingCycles', 1)).toMatchObject([
      { mareId: 'bella', stallionId: 'gatsby', method: 'natural', startDate: '2027-01-09', status: 'open' },
    ]);
  });

  test('links to the cycle that the mare already has', async () => {
    await chooseBella(buildInseminatedMare('2027-01-05'));

    await pressControl('Open her cycle');

    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  });
});

describe('Cycle Detail', () => {
  test('a confirmed pregnancy shows its due date', async () => {
    await openCycle(buildInseminatedMare('2026-12-20'));

    await pressControl('Confirm in foal');
    await pressControl('Save');

    expect(await screen.findByText('Due 25 November')).toBeOnTheScreen();
  });

  test('correcting the insemination date moves the due date', async () => {
    await openCycle(buildInseminatedMare('2026-12-20', 'pregnant'));

    await pressControl(/^Insemination/);
    await pickDate('Date', '2026-12-18');
    await pressControl('Save');

    expect(await screen.findByText('Due 23 November')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-10', 'The date can’t be in the future.'],
    ['2027-01-04', 'This can’t be before “Insemination” on 5 January 2027.'],
  ])('a confirmation dated %s is rejected', async (date, expected) => {
    await openCycle(buildInseminatedMare('2027-01-05'));

    await pressControl('Confirm in foal');
    await pickDate('Date', date);
    await pressControl('Save');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a mare that did not take is closed manually', async () => {
    await openCycle(buildInseminatedMare('2026-12-20'));

    await pressButtons(['Cycle options', 'Close this cycle', 'Close cycle']);

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  test('a corrected stallion shows as the sire', async () => {
    await openCycle(buildInseminatedMare('2026-12-20'));
    await pressControl('Cycle options');
    await pressControl('Edit cycle');

    await fillField('Stallion', 'Darco');
    await pressControl('Save');

    expect(await screen.findByText('By Darco · AI')).toBeOnTheScreen();
  });

  test('undoing a confirmation reopens the cycle', async () => {
    await openCycle(buildInseminatedMare('2026-12-20'));

    await pressButtons(['Confirm in foal', 'Save', 'Cycle options', 'Undo latest event', 'Undo event']);

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  test('one tap puts the scans on the Task Board', async () => {
    const stable = await openCycle(buildInseminatedMare('2027-01-05'));

    await pressControl('Schedule the scans');

    const tasks = await waitForRecords(stable, 'tasks', 3);
    expect(tasks[0]).toMatchObject({
      title: 'Day 15 scan',
      category: 'vet',
      horseIds: ['bella'],
      dueAt: Date.parse('2027-01-20T12:00Z'),
    });
  });

  test('a flush records labelled embryos', async () => {
    const stable = await openCycle(buildInseminatedMare('2027-01-02'));

    await pressButtons(['Add event', 'Embryo flushed', 'Add an embryo', 'Save']);

    expect(await waitForRecords(stable, 'embryos', 2)).toMatchObject([
      { label: 'B-27-1', donorMareId: 'bella', sireId: 'gatsby', ageDays: 7, status: 'stored' },
      { label: 'B-27-2' },
    ]);
  });

  test('a flush can have no embryo', async () => {
    await openCycle(buildInseminatedMare('2027-01-02'));

    await pressButtons(['Add event', 'Embryo flushed', 'Remove embryo 1', 'Save']);

    expect(await screen.findByText('Day 7 · No embryos')).toBeOnTheScreen();
  });

  test('a flush closes the donor’s cycle', async () => {
    await openCycle(buildInseminatedMare('2027-01-02'));

    await pressButtons(['Add event', 'Embryo flushed', 'Save']);

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  test('the foal of a transfer has the donor as its dam', async () => {
    const stable = await openCycle({
      breedingCycles: [
        buildBreedingCycle({
          mareId: 'hazel',
          method: 'embryoTransfer',
          sourceEmbryoId: 'embryo',
          status: 'pregnant',
        }),
      ],
      embryos: [buildEmbryo({ id: 'embryo', status: 'transferred' })],
    });

    await pressButtons(['Record foaling', 'Save', 'Add the foal']);
    await fillField('Name', 'Juniper');
    await pressControl('Mare', 'radio');
    await pressControl('Save');

    const horses = await waitForRecords(stable, 'horses', 4);
    expect(horses.at(-1)).toMatchObject({ dateOfBirth: '2027-01-09', sireName: 'Emerald', damId: 'bella' });
  });

  test('is read-only for a limited member', async () => {
    await openCycle(buildInseminatedMare('2027-01-05'), 'okafor');

    expect(screen.getByText('Gatsby')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add|Schedule|Cycle options|Insemination/ })).toBeNull();
  });
});

describe('embryos', () => {
  async function openEmbryos(embryos) {
    const stable = await openApp({ embryos });
    await pressControl('Breeding');
    await pressControl('Embryos', 'radio');
    return stable;
  }

  test('a bought embryo has a typed donor and no origin cycle', async () => {
    const stable = await openEmbryos([]);

    await pressControl('Add a bought embryo');
    await fillField('Label', 'ZG-4471');
    await fillField('Sire', 'Chacco-Blue');
    await fillField('Donor mare', 'Qerly Chin');
    await pressControl('Save');

    expect(await waitForRecords(stable, 'embryos', 1)).toMatchObject([
      { donorMareName: 'Qerly Chin', donorMareId: null, cycleId: null },
    ]);
  });

  test('a lost embryo cannot start a cycle', async () => {
    await openEmbryos([buildEmbryo()]);
    await pressControl(/^B-26-1/);

    await pressControl('Mark as lost');

    expect(screen.getByText('Lost')).toBeOnTheScreen();
    expect(screen.queryByText('Start cycle from embryo')).toBeNull();
  });
});

test.each([
  ['30', '2026-03-05', 1],
  ['31', '2026-03-06', 0],
])('a mare due in %s days, inseminated on %s, has %d rows on Today', async (_dayCount, date, expected) => {
  await openApp(buildInseminatedMare(date, 'pregnant'));

  expect(screen.queryAllByText('Bella due to foal')).toHaveLength(expected);
});

test('a stallion’s Breeding tab lists the cycles that he sired', async () => {
  await openApp(buildInseminatedMare('2027-01-05'));

  await openHorse('Gatsby', 'Breeding');

  expect(screen.getByText('By Gatsby · AI')).toBeOnTheScreen();
});
