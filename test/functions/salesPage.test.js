import { seedPhoto, seedVideo } from '../../dev/seed/photos';
import { readServerRecord, seedMember, seedRecords, writeDocument } from '../support/emulatorData';
import { signInToEmulator } from '../support/emulatorDevice';
import { buildHorse } from '../support/factories';
import { fetchStatus, fetchText, seedSale } from '../support/sales';

const HORSE_FIELDS = {
  birthYear: 2018,
  breed: 'Holsteiner',
  colour: 'Skewbald',
  heightCm: 170,
  microchip: '528210004512377',
  stallName: 'Corner box',
  sireName: 'Clarimo',
  registrationNumbers: [{ body: 'FEI', number: '104PV85' }],
};
const OPTIONAL_TEXTS = ['Skewbald', '16.3 hh', 'Clarimo', '104PV85', '48,000'];

async function listTextsOnPage(url, texts) {
  const html = await fetchText(url);
  return texts.filter((text) => html.includes(text));
}

test('the page shows each field that the listing makes public', async () => {
  const { url } = await seedSale({ horseFields: HORSE_FIELDS, listingFields: { showRegistrations: true } });
  const expectedTexts = ['Bella', 'Born 2018', 'Mare', 'Holsteiner', ...OPTIONAL_TEXTS];

  expect(await listTextsOnPage(url, expectedTexts)).toEqual(expectedTexts);
});

test('hidden fields and the price behind "on request" appear nowhere in the response', async () => {
  const listingFields = { showPedigree: false, showHeight: false, showColour: false, priceOnRequest: true };
  const { url, stableId, owner } = await seedSale({ horseFields: HORSE_FIELDS, listingFields });
  const privateTexts = [
    ...OPTIONAL_TEXTS,
    '170 cm',
    '4800000',
    '528210004512377',
    'Corner box',
    stableId,
    owner.id,
    owner.email,
  ];

  expect(await listTextsOnPage(url, ['On request', ...privateTexts])).toEqual(['On request']);
});

test('the pedigree follows a linked parent', async () => {
  const { url, stableId } = await seedSale({ horseFields: { damId: 'odette' } });
  await seedRecords(stableId, 'horses', [buildHorse({ id: 'odette', name: 'Odette', sireName: 'Voltaire' })]);

  expect(await fetchText(url)).toContain('<dd>Voltaire</dd>');
});

test('a phone number becomes a Call link', async () => {
  const { url } = await seedSale({ listingFields: { contactPhone: '+44 (0)1632 960123' } });

  expect(await fetchText(url)).toContain('href="tel:+441632960123"');
});

test('the link preview names an image that the page itself serves', async () => {
  const { url } = await seedSale();

  const [, imageUrl] = /property="og:image" content="([^"]+)"/.exec(await fetchText(url));

  expect(imageUrl).toBe(`${url}/media/cover`);
  expect((await fetch(imageUrl)).headers.get('Content-Type')).toBe('image/jpeg');
});

test('the security policy allows nothing by default', async () => {
  const { headers } = await fetch((await seedSale()).url);

  expect(headers.get('Content-Security-Policy')).toMatch(
    /^default-src 'none'; style-src 'nonce-[\w-]+'; script-src 'nonce-/,
  );
});

test('a sold listing shows the Sold banner in place of the form', async () => {
  const { url } = await seedSale({ listingFields: { status: 'sold' } });

  expect(await listTextsOnPage(url, ['<strong>Sold</strong>', '<form'])).toEqual(['<strong>Sold</strong>']);
});

test.each(['draft', 'withdrawn'])('a %s listing gets the same page as an unknown slug', async (status) => {
  const { url } = await seedSale({ listingFields: { status } });
  const fetchWithoutNonce = async (pageUrl) => (await fetchText(pageUrl)).replace(/nonce="[^"]+"/, '');

  expect(await fetchWithoutNonce(url)).toBe(await fetchWithoutNonce(`${url}-unknown`));
});

test('the page is not found at once after withdrawal', async () => {
  const { url, stableId, owner } = await seedSale();
  const { callFunction } = await signInToEmulator(owner);
  await fetchText(url);

  await callFunction('withdrawListing', { stableId, listingId: 'listing' });

  expect(await fetchStatus(url)).toBe(404);
});

test.each(['publishListing', 'withdrawListing', 'markListingSold'])(
  'a member cannot call %s',
  async (functionName) => {
    const { stableId } = await seedSale();
    const { callFunction } = await signInToEmulator(await seedMember(stableId));

    await expect(callFunction(functionName, { stableId, listingId: 'listing' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

describe('media', () => {
  test('a photo of the horse that the listing does not include is not found', async () => {
    const { url, uploadTarget } = await seedSale();
    await seedPhoto({ ...uploadTarget, scope: 'horse:bella', id: 'private' });

    expect(await fetchStatus(`${url}/media/private`)).toBe(404);
  });

  test('a listed photo of another horse is not found', async () => {
    const { url, uploadTarget } = await seedSale({ listingFields: { mediaIds: ['cover', 'foreign'] } });
    await seedPhoto({ ...uploadTarget, scope: 'horse:casimir', id: 'foreign' });

    expect(await fetchStatus(`${url}/media/foreign`)).toBe(404);
  });

  test('a listed record that names a file of another stable is not found', async () => {
    const { url, stableId } = await seedSale({ listingFields: { mediaIds: ['cover', 'foreign'] } });
    const foreignMedia = await readServerRecord((await seedSale()).stableId, 'media', 'cover');
    await seedRecords(stableId, 'media', [{ ...foreignMedia, id: 'foreign' }]);

    expect(await fetchStatus(`${url}/media/foreign`)).toBe(404);
  });

  test('the photo of a withdrawn listing is not found', async () => {
    const { url } = await seedSale({ listingFields: { status: 'withdrawn' } });

    expect(await fetchStatus(`${url}/media/cover`)).toBe(404);
  });

  test.each([
    ['bytes=0-1', 'bytes 0-1/5000000'],
    ['bytes=0-', 'bytes 0-4194303/5000000'],
  ])('a video answers the range %s with %s', async (range, expectedRange) => {
    const { url, uploadTarget } = await seedSale({ listingFields: { mediaIds: ['cover', 'video'] } });
    await seedVideo({ ...uploadTarget, id: 'video', bytes: Buffer.alloc(5_000_000) });

    const { headers } = await fetch(`${url}/media/video`, { headers: { range } });

    expect(headers.get('Content-Range')).toBe(expectedRange);
  });
});

describe('a malformed document', () => {
  test('among the media is left out of the page', async () => {
    const { url, stableId } = await seedSale({ listingFields: { mediaIds: ['malformed', 'cover'] } });
    await writeDocument(`stables/${stableId}/media/malformed`, { kind: 7 });

    expect(await listTextsOnPage(url, ['media/cover', 'media/malformed'])).toEqual(['media/cover']);
  });

  test('with a malformed registration still shows the others', async () => {
    const { url, stableId } = await seedSale({ listingFields: { showRegistrations: true } });
    const registrationNumbers = [42, { body: 'FEI', number: '104PV85' }];
    await writeDocument(`stables/${stableId}/horses/bella`, {
      ...buildHorse(),
      registrationNumbers,
      ancestorNames: { ss: {} },
    });

    expect(await fetchText(url)).toContain('104PV85');
  });

  test('in place of the horse gives the "not found" page', async () => {
    const { url, stableId } = await seedSale();
    await writeDocument(`stables/${stableId}/horses/bella`, { name: 7 });

    expect(await fetchStatus(url)).toBe(404);
  });
});
