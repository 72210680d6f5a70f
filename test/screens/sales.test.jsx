import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { fillField, openMemoryApp, pressControl } from '../support/app';
import { buildEnquiry, buildHorse, buildMedia, buildSaleListing } from '../support/factories';
import { buildAsset } from '../support/fakes/mediaServices';
import { createMemoryStable } from '../support/memoryStable';
import { waitUntil } from '../support/waitUntil';

const PAGE_URL = 'https://sales.example/bella-1a2b';
const LOCATION = { stableId: 'hilltop', listingId: 'listing' };
const draft = buildSaleListing({ id: 'listing', price: 4_800_000, mediaIds: ['photo'] });
const published = { ...draft, status: 'published', publicUrl: PAGE_URL };

async function openStable(recordsByCollection) {
  const stable = createMemoryStable({
    horses: [buildHorse()],
    media: [buildMedia({ id: 'photo', uploadState: 'uploaded' })],
    ...recordsByCollection,
  });
  const callFunction = jest.fn(async () => ({ invitations: [], url: PAGE_URL }));
  const device = await openMemoryApp(stable, { services: { callFunction } });
  return { stable, device, callFunction };
}

async function openListing(listing, recordsByCollection) {
  const context = await openStable({ saleListings: [listing], ...recordsByCollection });
  await pressControl('Sales');
  await pressControl('Bella');
  return context;
}

describe('editing a listing', () => {
  test('a draft made offline is stored in minor units once online', async () => {
    const { stable, device } = await openStable();
    await pressControl('Sales');
    await pressControl('Sell a horse');
    await device.setOnline(false);

    await pressControl('Bella', 'radio');
    await fillField('Price', '48.000');
    await pressControl('Save draft');
    await device.setOnline(true);

    expect(await waitUntil(() => stable.listRecords('saleListings')[0])).toMatchObject({
      horseId: 'bella',
      status: 'draft',
      price: 4_800_000,
      currency: 'GBP',
    });
  });

  test('the typed price is shown formatted before saving', async () => {
    await openListing(draft);
    await pressControl('Edit listing');

    await fillField('Price', '52 500');

    expect(screen.getByText('€52,500')).toBeOnTheScreen();
  });

  test('a horse with a current listing cannot be listed again', async () => {
    await openStable({ saleListings: [draft] });
    await pressControl('Sales');

    await pressControl('New listing');

    expect(await screen.findByText(/no horse left to list/)).toBeOnTheScreen();
  });

  test('a video is uploaded to the listing’s own scope', async () => {
    const { stable, device } = await openListing({ ...draft, mediaIds: [] }, { media: [] });
    device.services.mediaPicker.assets = [buildAsset({ kind: 'video', durationSec: 42 })];

    await pressControl('Edit listing');
    await pressControl('Add a photo or video');
    await pressControl('Record a video');
    await screen.findByRole('button', { name: 'Video 1' });
    await pressControl('Save');

    await waitUntil(() => stable.listRecords('media')[0]?.thumbnailRemoteId);
    expect(stable.listRecords('media')).toMatchObject([
      { kind: 'video', durationSec: 42, scope: 'listing:listing' },
    ]);
  });

  test('a published listing cannot lose its price', async () => {
    await openListing(published);
    await pressControl('Edit listing');

    await fillField('Price', '');
    await pressControl('Save');

    expect(
      await screen.findByText('A published listing needs a price, or “Price on request”.'),
    ).toBeOnTheScreen();
  });

  test('the preview shows unsaved changes as a buyer would see them', async () => {
    await openListing(draft);
    await pressControl('Edit listing');

    await pressControl('Price on request', 'switch');
    await pressControl('Preview as a buyer');

    expect(await screen.findByText('On request')).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  test('it needs a connection', async () => {
    const { device } = await openListing(draft);

    await device.setOnline(false);

    await screen.findByText('Publishing needs a connection.');
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('a breeding-only mare is published after a confirmation', async () => {
    const { callFunction } = await openListing(draft, { horses: [buildHorse({ breedingOnly: true })] });

    await pressControl('Publish');
    await pressControl('Publish anyway');

    await screen.findByText('The sales page is live');
    expect(callFunction).toHaveBeenCalledWith('publishListing', {
      ...LOCATION,
      isBreedingOnlyConfirmed: true,
    });
  });

  test('Share passes the address to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await openListing(published);

    await pressControl('Share');

    expect(share).toHaveBeenCalledWith({
      title: 'Bella',
      message: 'Bella: https://sales.example/bella-1a2b',
    });
  });

  test.each([
    ['Withdraw', 'withdrawListing'],
    ['Mark sold', 'markListingSold'],
  ])('%s calls %s after a confirmation', async (buttonName, functionName) => {
    const { callFunction } = await openListing(published);

    await pressControl(buttonName);
    await pressControl(/^Yes/);

    await waitFor(() => expect(callFunction).toHaveBeenCalledWith(functionName, LOCATION));
  });
});

test('deleting the only draft returns to an empty Sales list', async () => {
  await openListing(draft);

  await pressControl('Delete listing');
  await pressControl(/^Yes/);

  expect(await screen.findByText('No horses for sale')).toBeOnTheScreen();
});

describe('an enquiry opened from Today', () => {
  let stable;

  beforeEach(async () => {
    ({ stable } = await openStable({
      saleListings: [published],
      enquiries: [buildEnquiry({ id: 'enquiry' })],
    }));
    await pressControl('Unread enquiry from Marit de Wit');
  });

  test('becomes read', async () => {
    await waitFor(() => expect(stable.getRecord('enquiries', 'enquiry').read).toBe(true));
  });

  test('can be marked unread again', async () => {
    await pressControl('Mark unread');

    expect(await screen.findByText('1 new enquiry')).toBeOnTheScreen();
  });

  test('is answered in the mail app', async () => {
    await pressControl('Reply by email');

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('mailto:marit@buyer.example?subject=Your%20enquiry%20about%20Bella'),
    );
  });

  test('is saved as a client', async () => {
    await pressControl('Save as client');
    await pressControl('Save');

    expect(await waitUntil(() => stable.listRecords('contacts')[0])).toMatchObject({
      name: 'Marit de Wit',
      type: 'client',
      email: 'marit@buyer.example',
      horseIds: ['bella'],
    });
  });

  test('is deleted after a confirmation', async () => {
    await pressControl('Delete enquiry');
    await pressControl('Delete');

    await waitFor(() => expect(stable.getRecord('enquiries', 'enquiry').deleted).toBe(true));
  });
});
