import { launchBrowser } from '../../dev/browser';
import { buildFeedChart } from '../../src/components/printing/feedChart';
import { buildHorseProfile } from '../../src/components/printing/horseProfile';
import { renderPage } from '../../src/components/printing/page';
import { buildStallCard } from '../../src/components/printing/stallCard';
import { groupBySlot } from '../../src/domain/nutrition/plan';
import { buildPedigree } from '../../src/domain/pedigree/tree';
import { buildFeedPlanItem, buildHorse, buildNote, buildTackItem } from '../support/factories';

const today = '2027-01-09';
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function openDocument(document) {
  const page = await browser.newPage();
  await page.setContent(
    renderPage(document, { stableName: 'Hilltop', dateText: '9 January 2027', fonts: [] }),
  );
  return page;
}

async function readDocumentText(document) {
  return (await openDocument(document)).locator('body').innerText();
}

function readStallCardText(fields) {
  return readDocumentText(
    buildStallCard({ horse: buildHorse(), feedItems: [], pinnedNotes: [], today, ...fields }),
  );
}

test('the profile shows pedigree, identification and tack', async () => {
  const horse = buildHorse({ microchip: '040098100123456', ancestorNames: { ddd: 'Rosa' } });
  const pedigree = buildPedigree(horse, () => undefined);

  const text = await readDocumentText(
    buildHorseProfile({ horse, pedigree, tackItems: [buildTackItem()], today }),
  );

  expect(text).toMatch(/Rosa.*040 098 100 123 456.*Jump saddle/s);
});

test('the stall card shows only the feed of today', async () => {
  const feedItems = [buildFeedPlanItem(), buildFeedPlanItem({ product: 'Bute', endDate: '2027-01-08' })];

  expect(await readStallCardText({ feedItems })).toMatch(/Morning\s+1.5\skg Oats\s*$/);
});

test('markup in a pinned note stays text', async () => {
  expect(await readStallCardText({ pinnedNotes: [buildNote({ text: '<b>{{name}}</b>' })] })).toContain(
    '<b>{{name}}</b>',
  );
});

test('the feed chart has one header for each printed page', async () => {
  const items = ['Oats', 'Sport cubes', 'Electrolyte powder with vitamin E'].map((product) =>
    buildFeedPlanItem({ product }),
  );
  const page = await openDocument(
    buildFeedChart(Array(60).fill({ horse: buildHorse(), itemsBySlot: groupBySlot(items) })),
  );

  const pdfText = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');

  expect([pdfText.match(/\/Type \/Page\b/g).length, await page.locator('thead').count()]).toEqual([5, 5]);
});
