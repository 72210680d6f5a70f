import { screen } from '@testing-library/react-native';
import { fillField, openHorse, openMemoryApp, pressControl } from '../support/app';
import { buildHorse, buildMedia, buildNote, buildTackItem } from '../support/factories';
import { buildAsset } from '../support/fakes/mediaServices';
import { createMemoryStable } from '../support/memoryStable';
import { waitUntil } from '../support/waitUntil';

jest.mock('../../src/sync/retry', () => ({
  ...jest.requireActual('../../src/sync/retry'),
  getBackoffDelayMs: () => 20,
}));

async function openBella(tabName, { userId, ...recordsByCollection } = {}) {
  const stable = createMemoryStable({ horses: [buildHorse()], ...recordsByCollection });
  const callFunction = jest.fn(async () => ({ invitations: [] }));
  const device = await openMemoryApp(stable, { userId, services: { callFunction } });
  await openHorse('Bella', tabName);
  return { stable, device, callFunction };
}

function waitForEdit(stable, collection, id) {
  return waitUntil(() => stable.getRecord(collection, id).version > 1 && stable.getRecord(collection, id));
}

describe('Pedigree', () => {
  const odette = buildHorse({ id: 'odette', name: 'Odette', sireName: 'Voltaire' });
  const linkedBella = buildHorse({ damId: 'odette', damName: 'Odette', damsireName: 'Voltaire' });

  test('all 14 ancestors can be typed one after another', async () => {
    const { stable } = await openBella('Pedigree');

    await pressControl('Add sire');
    for (let number = 1; number <= 14; number += 1) {
      await fillField('Name', `Ancestor ${number}`);
      await pressControl(number < 14 ? 'Save and add the next' : 'Save');
    }

    expect(await waitUntil(() => stable.getRecord('horses', 'bella').ancestorNames.ddd)).toBe('Ancestor 14');
    expect(await screen.findAllByText(/^Ancestor \d+$/)).toHaveLength(14);
  });

  test('a linked dam brings her own ancestors', async () => {
    await openBella('Pedigree', { horses: [buildHorse(), odette] });

    await pressControl('Add dam');
    await fillField('Name', 'ode');
    await pressControl('Link Odette');

    expect(await screen.findByLabelText('Damsire: Voltaire')).toBeOnTheScreen();
  });

  test('a tap on a linked dam opens her profile', async () => {
    await openBella('Pedigree', { horses: [linkedBella, odette] });

    await pressControl('Dam: Odette');

    expect(await screen.findByRole('heading', { name: 'Odette' })).toBeOnTheScreen();
  });

  test('a vet sees the ancestors of a dam that is not shared', async () => {
    await openBella('Pedigree', { horses: [linkedBella, odette], userId: 'okafor' });

    expect(await screen.findByLabelText('Damsire: Voltaire')).toBeOnTheScreen();
  });

  test('offspring are listed', async () => {
    await openBella('Pedigree', {
      horses: [buildHorse(), buildHorse({ id: 'foal', name: 'Juniper', damId: 'bella' })],
    });

    expect(await screen.findByRole('button', { name: 'Juniper' })).toBeOnTheScreen();
  });
});

describe('Tack', () => {
  test('an item is added from the tab', async () => {
    const { stable } = await openBella('Tack');

    await pressControl('Add tack');
    await pressControl('Rug');
    await fillField('Description', 'Navy turnout');
    await pressControl('Save');

    expect(await waitUntil(() => stable.listRecords('tackItems')[0])).toMatchObject({
      horseId: 'bella',
      type: 'rug',
      description: 'Navy turnout',
    });
  });

  test('an item is deleted from its form', async () => {
    await openBella('Tack', { tackItems: [buildTackItem()] });

    await pressControl('Jump saddle');
    await pressControl('Delete item');
    await pressControl('Delete');

    expect(await screen.findByText('No tack yet')).toBeOnTheScreen();
  });

  test('copying from another horse skips what is already listed', async () => {
    await openBella('Tack', {
      horses: [buildHorse(), buildHorse({ id: 'ember', name: 'Ember' })],
      tackItems: [
        buildTackItem(),
        buildTackItem({ horseId: 'ember' }),
        buildTackItem({ horseId: 'ember', type: 'bit', description: 'Snaffle' }),
      ],
    });

    await pressControl('Copy from another horse');
    await pressControl('Ember', 'radio');

    expect(await screen.findAllByText(/^(Jump saddle|Snaffle)$/)).toHaveLength(2);
  });

  test('a vet cannot edit it', async () => {
    await openBella('Tack', { tackItems: [buildTackItem()], userId: 'okafor' });

    await screen.findByText('Jump saddle');

    expect(screen.queryByRole('button', { name: /Add tack|Jump saddle/ })).toBeNull();
  });
});

describe('Notes', () => {
  const vetNote = buildNote({ id: 'note', authorId: 'okafor' });

  test('the author edits a note offline', async () => {
    const { device } = await openBella('Notes', { notes: [vetNote], userId: 'okafor' });
    await device.setOnline(false);

    await pressControl(/^Options for the note/);
    await pressControl('Edit note');
    await fillField('Note', 'Sound today.');
    await pressControl('Save');

    expect(await screen.findByText('Sound today.')).toBeOnTheScreen();
  });

  test('the author deletes a note', async () => {
    const { stable } = await openBella('Notes', { notes: [vetNote], userId: 'okafor' });

    await pressControl(/^Options for the note/);
    await pressControl('Delete note');
    await pressControl('Delete');

    expect((await waitForEdit(stable, 'notes', 'note')).deleted).toBe(true);
  });

  test('a member pins someone else’s note through the function', async () => {
    const { callFunction } = await openBella('Notes', { notes: [vetNote], userId: 'tom' });

    await pressControl(/^Options for the note/);
    await pressControl('Pin as an alert');

    expect(await waitUntil(() => callFunction.mock.calls.find(([name]) => name === 'setNotePinned'))).toEqual(
      ['setNotePinned', { stableId: 'hilltop', noteId: 'note', pinned: true, isAlert: true }],
    );
  });

  test('offline, someone else’s note cannot be pinned', async () => {
    const { device } = await openBella('Notes', { notes: [vetNote] });
    await device.setOnline(false);

    await pressControl(/^Options for the note/);

    expect(await screen.findByRole('button', { name: 'Pin to profile' })).toBeDisabled();
  });

  test('a long history shows 20 notes at a time', async () => {
    await openBella('Notes', { notes: Array.from({ length: 500 }, () => buildNote()) });

    expect(await screen.findAllByText('Cold hose the left fore.')).toHaveLength(20);
  });
});

describe('Photos', () => {
  const photoRecords = {
    horses: [buildHorse({ photoIds: ['first', 'second'] })],
    media: ['first', 'second'].map((id) => buildMedia({ id, uploadState: 'uploaded' })),
  };

  async function pickNotePhoto() {
    await pressControl('Add a note');
    await fillField('Note', 'Small cut');
    await pressControl('Add a photo');
    await pressControl('Choose from library');
  }

  async function saveNoteWithPhoto() {
    await pickNotePhoto();
    await screen.findByRole('button', { name: 'Photo 1' });
    await pressControl('Save');
  }

  test('a photo picked offline waits for a signal', async () => {
    const { device } = await openBella('Notes');
    await device.setOnline(false);

    await saveNoteWithPhoto();

    expect(await screen.findByLabelText('Waiting for a signal to upload')).toBeOnTheScreen();
  });

  test('the retry badge of a failed upload sends it again', async () => {
    const { stable, device } = await openBella('Notes');
    device.services.mediaStore.setMode('failing');
    await saveNoteWithPhoto();
    await screen.findByRole('button', { name: 'Retry upload' });

    device.services.mediaStore.setMode('normal');
    await pressControl('Retry upload');

    await waitUntil(() => stable.listRecords('media')[0].remoteId);
    expect(stable.listRecords('media')).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  test('an oversized photo is rejected with the limit named', async () => {
    const { device } = await openBella('Notes');
    device.services.mediaPicker.assets = [buildAsset({ byteCount: 30_000_000 })];

    await pickNotePhoto();

    expect(await screen.findByText('1 file wasn’t added. A photo can be up to 20 MB.')).toBeOnTheScreen();
  });

  test('a teammate sees a placeholder until the upload ends', async () => {
    await openBella('Notes', {
      notes: [buildNote({ mediaId: 'photo' })],
      media: [buildMedia({ id: 'photo' })],
      userId: 'tom',
    });

    expect(await screen.findByText('On its way')).toBeOnTheScreen();
  });

  test.each([
    ['Make cover', ['second', 'first']],
    ['Move earlier', ['second', 'first']],
    ['Remove', ['first']],
  ])('"%s" on the second photo saves %j', async (actionName, expectedIds) => {
    const { stable } = await openBella('Overview', photoRecords);
    await pressControl('Edit horse');
    const secondTile = screen.getByRole('button', { name: 'Photo 2' });

    await pressControl('Photo 2');
    await pressControl(actionName);
    await waitUntil(() => screen.queryByLabelText('Photo 2') !== secondTile);
    await pressControl('Save');

    expect((await waitForEdit(stable, 'horses', 'bella')).photoIds).toEqual(expectedIds);
  });

  test('adding a photo keeps one whose record has not synced yet', async () => {
    const { stable } = await openBella('Overview', { horses: [buildHorse({ photoIds: ['unsynced'] })] });
    await pressControl('Edit horse');

    await pressControl('Add a photo');
    await pressControl('Take a photo');
    await screen.findByRole('button', { name: 'Photo 1' });
    await pressControl('Save');

    expect((await waitForEdit(stable, 'horses', 'bella')).photoIds).toEqual(['unsynced', expect.any(String)]);
  });

  test('the viewer steps through the photos', async () => {
    await openBella('Overview', photoRecords);

    await pressControl('View photo 1 of 2');
    await pressControl('Next');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});
