import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  openHorse,
  openMemoryApp,
  openTab,
  pressControl,
  waitForTextToDisappear,
} from '../support/app';
import { buildBreedingCycle, buildHorse, buildNote } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { waitUntil } from '../support/waitUntil';

const HORSES = [
  buildHorse({ microchip: '528210004512377' }),
  buildHorse({ id: 'casimir', name: 'Casimir', sex: 'gelding', status: 'forSale' }),
  buildHorse({ id: 'zoe', name: 'Zoë', tags: ['Livery'] }),
];

async function openHorseList(recordsByCollection, options) {
  const stable = createMemoryStable({ horses: HORSES, ...recordsByCollection });
  await openMemoryApp(stable, options);
  await openTab('Horses');
  return stable;
}

function listHorseNames() {
  return screen.queryAllByText(/^(Bella|Casimir|Zoë)$/).map(({ props }) => props.children);
}

describe('the Horses list', () => {
  test('search narrows the list', async () => {
    await openHorseList();

    await fillField('Search horses', 'zoe');

    expect(listHorseNames()).toEqual(['Zoë']);
  });

  test.each([
    ['Geldings 1', 'Casimir'],
    ['For sale 1', 'Casimir'],
    ['Livery 1', 'Zoë'],
  ])('the filter "%s" leaves %s', async (chipName, expectedName) => {
    await openHorseList();

    await pressControl('Filters');
    await pressControl(chipName);
    await pressControl('Show 1 horse');
    await waitForTextToDisappear('Filter horses');

    expect(listHorseNames()).toEqual([expectedName]);
  });

  test('Clear filters restores a list without a match', async () => {
    await openHorseList();
    await fillField('Search horses', 'Pegasus');

    await pressControl('Clear filters');

    expect(listHorseNames()).toEqual(['Bella', 'Casimir', 'Zoë']);
  });

  test('a long list has an index of the initials in use', async () => {
    const horses = Array.from({ length: 60 }, (_, index) =>
      buildHorse({ id: `horse${index}`, name: `${index < 30 ? 'Amber' : 'Willow'} ${index}` }),
    );
    await openHorseList({ horses });

    fireEvent(await screen.findByLabelText('Jump to letter'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Jump to letter')).toHaveAccessibilityValue({ text: 'W' });
  });

  test('an alert marks its horse', async () => {
    await openHorseList({ notes: [buildNote({ text: 'Box rest', pinned: true, isAlert: true })] });

    expect(await screen.findByText('Box rest')).toHaveAccessibleName('Alert: Box rest');
  });

  test('an empty list offers the spreadsheet import', async () => {
    await openHorseList({ horses: [] });

    expect(await screen.findByRole('button', { name: 'Import from a spreadsheet' })).toBeOnTheScreen();
  });
});

describe('Horse Edit', () => {
  test('a duplicate microchip warns and still saves', async () => {
    const stable = await openHorseList();
    await openHorse('Casimir');
    await pressControl('Edit horse');

    await fillField('Microchip', '528 210 004 512 377');
    await screen.findByText('Bella already has this number.');
    await pressControl('Save');

    expect(await waitUntil(() => stable.getRecord('horses', 'casimir').microchip)).toBe('528210004512377');
  });

  test('a mare with an active cycle cannot become a gelding', async () => {
    await openHorseList({ breedingCycles: [buildBreedingCycle()] });
    await openHorse('Bella');
    await pressControl('Edit horse');

    await pressControl('Gelding', 'radio');
    await pressControl('Save');

    expect(await screen.findByText(/has an active breeding cycle/)).toBeOnTheScreen();
  });

  test('a new horse and its tack save in one mutation', async () => {
    const stable = await openHorseList({ horses: [] });
    await pressControl('Add a horse');

    await fillField('Name', 'Ember');
    await pressControl('Mare', 'radio');
    await pressControl('Add tack');
    await fillField('Description', 'Jump saddle');
    await pressControl('Save');

    const tackItem = await waitUntil(() => stable.listRecords('tackItems')[0]);
    expect(stable.listRecords('horses')).toMatchObject([
      { id: tackItem.horseId, mutationIds: tackItem.mutationIds },
    ]);
  });

  test('a suggested dam is saved as a link', async () => {
    const stable = await openHorseList();
    await openHorse('Casimir');
    await pressControl('Edit horse');

    await fillField('Dam', 'bel');
    await pressControl('Link Bella');
    await pressControl('Save');

    await waitUntil(() => stable.getRecord('horses', 'casimir').version === 2);
    expect(stable.getRecord('horses', 'casimir')).toMatchObject({ damId: 'bella', damName: 'Bella' });
  });
});

describe('deleting a horse', () => {
  test('the owner confirms and returns to the list without it', async () => {
    const stable = await openHorseList();
    await openHorse('Bella');

    await pressControl('More actions');
    await pressControl('Delete horse');
    await pressControl('Delete');

    await waitUntil(() => stable.getRecord('horses', 'bella').deleted);
    expect(await screen.findByText('2 horses · 1 for sale')).toBeOnTheScreen();
  });

  test('a member is not offered it', async () => {
    await openHorseList({}, { userId: 'tom' });
    await openHorse('Bella');

    await pressControl('More actions');

    await screen.findByText('Print profile');
    expect(screen.queryByText('Delete horse')).toBeNull();
  });

  test('an open profile says that its horse was deleted', async () => {
    const stable = await openHorseList({}, { userId: 'tom' });
    await openHorse('Bella', 'Pedigree');

    stable.updateRecord('horses', 'bella', { deleted: true }, 'anna');

    expect(await screen.findByText('This horse is no longer here')).toBeOnTheScreen();
  });
});
