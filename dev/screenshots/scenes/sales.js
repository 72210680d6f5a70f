import { readRecord } from '../../../functions/src/common/records';
import { createRandomId } from '../../seed/buildRecord';
import { seedRecords, seedStable } from '../../seed/emulatorAdmin';
import { seedPhoto } from '../../seed/photos';
import { seedPublicListing } from '../../seed/sales';
import { openHorse } from '../steps';
import { LONG_NAME } from './horseProfile';

/** Returns a scene that opens Sales and then presses each of `buttonNames`. */
function buildSalesScene({ buttonNames = [], isOffline, ...scene }) {
  return {
    ...scene,
    async runSteps(app) {
      for (const buttonName of [/^Sales/, ...buttonNames]) {
        await app.press(buttonName);
      }
      await app.setOffline(Boolean(isOffline));
    },
  };
}

async function seedLongListings() {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'horses', [{ id: 'horse', name: LONG_NAME, sex: 'mare' }]);
  const mediaIds = [await seedPhoto({ stableId, scope: 'horse:horse', authorId: owner.id })];
  const fields = { horseId: 'horse', price: 999_999_999, currency: 'CHF', mediaIds, createdAt: Date.now() };
  await seedPublicListing(stableId, fields);
  await seedPublicListing(stableId, { ...fields, status: 'withdrawn' });
  return owner;
}

async function sendEnquiry(app, { salesPageUrl }, email) {
  await app.page.goto(salesPageUrl);
  await app.fillField('Your name', 'Lena Fischer');
  await app.fillField('Email', email);
  await app.fillField('Message', 'Is he still available?');
  await app.press('Send enquiry');
}

const APP_SCENES = [
  { name: 'sales/list', isMainState: true },
  { name: 'sales/first-load', isFirstLoad: true },
  { name: 'sales/empty', getAccount: async () => (await seedStable()).owner },
  { name: 'sales/long-name', getAccount: seedLongListings },
  { name: 'sales/choose-horse', buttonNames: ['New listing'] },
  { name: 'sales/published', buttonNames: ['Published listing of Casimir'], isMainState: true },
  { name: 'sales/mark-sold', buttonNames: ['Published listing of Casimir', 'Mark sold'] },
  { name: 'sales/draft-offline', buttonNames: [/Needs a price/], isOffline: true },
  { name: 'sales/sold', buttonNames: [/4 enquiries/] },
  { name: 'sales/edit', buttonNames: ['Published listing of Casimir', 'Edit listing'], isMainState: true },
  { name: 'sales/preview', buttonNames: ['Published listing of Casimir', 'Preview'] },
  { name: 'sales/video', buttonNames: ['Published listing of Casimir', 'Preview', 'Video 4'] },
  { name: 'sales/enquiry', buttonNames: [/from Marit de Wit/], isMainState: true },
].map(buildSalesScene);

const PAGE_SCENES = [
  {
    name: 'sales-page/listing',
    isMainState: true,
    runSteps: (app, demo) => app.page.goto(demo.salesPageUrl),
  },
  {
    name: 'sales-page/invalid',
    isMainState: true,
    runSteps: (app, demo) => sendEnquiry(app, demo, 'lena@buyer'),
  },
  {
    name: 'sales-page/sent',
    runSteps: (app, demo) => sendEnquiry(app, demo, `${createRandomId()}@buyer.example`),
  },
  {
    name: 'sales-page/rate-limited',
    async runSteps(app, demo) {
      const email = `${createRandomId()}@buyer.example`;
      for (let index = 0; index < 6; index += 1) {
        await sendEnquiry(app, demo, email);
        await app.waitForText('Back to Casimir');
      }
    },
  },
  { name: 'sales-page/not-found', runSteps: (app, demo) => app.page.goto(`${demo.salesPageUrl}-unknown`) },
  {
    name: 'sales-page/sold',
    async runSteps(app, { stableId }) {
      const listing = await readRecord({ stableId, collection: 'saleListings', id: 'harlow-sale' });
      await app.page.goto(listing.publicUrl);
    },
  },
].map((scene) => ({ ...scene, getAccount: () => null }));

export const SALES_SCENES = [
  ...APP_SCENES,
  { name: 'sales/horse-tab', runSteps: (app) => openHorse(app, 'Casimir', 'Sale') },
  { name: 'sales/horse-tab-empty', runSteps: (app) => openHorse(app, 'Bella', 'Sale') },
  ...PAGE_SCENES,
];
