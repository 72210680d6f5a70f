import { gzipSync } from 'node:zlib';
import { source as axeSource } from 'axe-core';
import sharp from 'sharp';
import { launchBrowser } from '../../dev/browser';
import { seedPhoto, seedVideo } from '../../dev/seed/photos';
import { submitEnquiryForm } from '../support/buyer';
import { listServerRecords } from '../support/emulatorData';
import { fetchText, seedSale } from '../support/sales';
import { addCleanup } from '../support/setup/cleanup';

const MARKUP = '"><i>x</i>';

let browser;
let sale;

/** Returns an image that compresses about as badly as a photo of grass and trees. */
async function drawDetailedImage() {
  const noise = { type: 'gaussian', mean: 128, sigma: 20 };
  const noiseImage = await sharp({ create: { width: 300, height: 200, channels: 3, noise } })
    .png()
    .toBuffer();
  return sharp(noiseImage).resize(2000).jpeg().toBuffer();
}

beforeAll(async () => {
  browser = await launchBrowser();
  const image = await drawDetailedImage();
  sale = await seedSale({
    image,
    horseFields: {
      birthYear: 2018,
      sireName: 'Clarimo',
      registrationNumbers: [{ body: 'FEI', number: '104PV85' }],
    },
    listingFields: {
      description: 'A careful mare.',
      mediaIds: ['cover', 'second', 'third', 'video'],
      showRegistrations: true,
      contactPhone: '+44 1632 960123',
    },
  });
  await Promise.all(['second', 'third'].map((id) => seedPhoto({ ...sale.uploadTarget, id, image })));
  await seedVideo({ ...sale.uploadTarget, id: 'video' });
});

afterAll(() => browser.close());

async function openPage(url, { width = 390, ...contextOptions } = {}) {
  const context = await browser.newContext({ viewport: { width, height: 844 }, ...contextOptions });
  addCleanup(() => context.close());
  const page = await context.newPage();
  const responses = [];
  page.on('response', (response) => responses.push(response));
  await page.goto(url, { waitUntil: 'networkidle' });
  return { page, responses };
}

async function listAxeViolations(page) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate('axe.run()');
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

test.each([
  [390, 'light'],
  [1280, 'light'],
  [390, 'dark'],
])('axe finds no violation at %d pixels in the %s scheme', async (width, colorScheme) => {
  const { page } = await openPage(sale.url, { width, colorScheme });

  expect(await listAxeViolations(page)).toEqual([]);
});

test('axe finds no violation on a form with an error', async () => {
  const { page } = await openPage(sale.url);

  await submitEnquiryForm(page, { email: 'marit@buyer' });

  expect(await listAxeViolations(page)).toEqual([]);
});

test('axe finds no violation on the "not found" page', async () => {
  const { page } = await openPage(`${sale.url}-unknown`);

  expect(await listAxeViolations(page)).toEqual([]);
});

test('without JavaScript, an enquiry is sent once although the confirmation is reloaded', async () => {
  const { page } = await openPage(sale.url, { javaScriptEnabled: false });

  await submitEnquiryForm(page);
  await page.reload();

  expect(await page.getByRole('heading').textContent()).toBe('Enquiry sent');
  expect(await listServerRecords(sale.stableId, 'enquiries')).toHaveLength(1);
});

test.each([true, false])(
  'a thumbnail shows its photo with javaScriptEnabled %s',
  async (javaScriptEnabled) => {
    const { page } = await openPage(sale.url, { javaScriptEnabled });

    await page.getByRole('link', { name: 'Photo 2' }).click();

    expect(await page.getByRole('img', { name: 'Bella' }).getAttribute('src')).toMatch(/\/media\/second$/);
  },
);

test('a video is not requested before it is played', async () => {
  const { responses } = await openPage(sale.url, { width: 1280 });

  expect(
    responses.map((response) => response.url()).filter((url) => url.includes('/media/video')),
  ).not.toContain(`${sale.url}/media/video`);
});

test('a video plays', async () => {
  const { page } = await openPage(sale.url);

  const durationSec = await page
    .locator('video')
    .evaluate((video) => video.play().then(() => video.duration));

  expect(durationSec).toBe(4);
});

test('the page makes no third-party request', async () => {
  const { responses } = await openPage(sale.url);

  expect([...new Set(responses.map((response) => new URL(response.url()).origin))]).toEqual([
    new URL(sale.url).origin,
  ]);
});

test('the page sets no cookie', async () => {
  const { page } = await openPage(sale.url);

  expect(await page.context().cookies()).toEqual([]);
});

test('markup in any field stays text', async () => {
  const { url } = await seedSale({
    stableName: MARKUP,
    horseFields: {
      name: MARKUP,
      breed: MARKUP,
      colour: MARKUP,
      sireName: MARKUP,
      registrationNumbers: [{ body: MARKUP, number: MARKUP }],
    },
    listingFields: {
      description: MARKUP,
      location: MARKUP,
      contactPhone: `1${MARKUP}`,
      showRegistrations: true,
    },
  });

  const { page } = await openPage(url);

  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe(MARKUP);
  expect(await page.locator('i').count()).toBe(0);
});

test('the HTML with its CSS is at most 15 KB gzipped', async () => {
  expect(gzipSync(await fetchText(sale.url)).length).toBeLessThanOrEqual(15_000);
});

test('the script is at most 3 KB', async () => {
  expect(/<script.*<\/script>/s.exec(await fetchText(sale.url))[0].length).toBeLessThanOrEqual(3000);
});

test('the first view is at most 300 KB', async () => {
  const { responses } = await openPage(sale.url);

  const byteCount = responses.reduce(
    (sum, response) => sum + Number(response.headers()['content-length']),
    0,
  );

  expect(byteCount).toBeLessThanOrEqual(300_000);
});

test('the first view of a long gallery loads only the thumbnails near the screen', async () => {
  const photoIds = Array.from({ length: 20 }, (_, index) => `photo${index}`);
  const { url, uploadTarget } = await seedSale({ listingFields: { mediaIds: photoIds } });
  await Promise.all(photoIds.map((id) => seedPhoto({ ...uploadTarget, id })));

  const { responses } = await openPage(url);

  expect(responses.filter((response) => response.url().endsWith('/thumbnail'))).toHaveLength(5);
});
