import { readRecord } from '../../../functions/src/common/records';
import { createRandomId } from '../../seed/buildRecord';
import { seedStable } from '../../seed/emulatorAdmin';
import { openHorse } from '../steps';

/** Returns a scene that opens Sales and then presses each of `buttonNames`. */
function buildSalesScene({ buttonNames = [], isOffline, ...scene }) {
  return {
    ...scene,
    async play(app) {
      for (const buttonName of [/^Sales/, ...buttonNames]) {
        await app.press(buttonName);
      }
      await app.setOffline(Boolean(isOffline));
    },
  };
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
  { name: 'sales/empty', getAccount: async () => (await seedStable()).manager },
  { name: 'sales/choose-horse', buttonNames: ['New listing'] },
  { name: 'sales/published', buttonNames: [/listed 12 days/], isMainState: true },
  { name: 'sales/mark-sold', buttonNames: [/listed 12 days/, 'Mark sold'] },
  { name: 'sales/draft-offline', buttonNames: [/Needs a price/], isOffline: true },
  { name: 'sales/sold', buttonNames: [/4 enquiries/] },
  { name: 'sales/edit', buttonNames: [/listed 12 days/, 'Edit listing'], isMainState: true },
  { name: 'sales/preview', buttonNames: [/listed 12 days/, 'Preview'] },
  { name: 'sales/enquiry', buttonNames: [/from Marit de Wit/], isMainState: true },
].map(buildSalesScene);

const PAGE_SCENES = [
  { name: 'sales-page/listing', isMainState: true, play: (app, demo) => app.page.goto(demo.salesPageUrl) },
  {
    name: 'sales-page/invalid',
    isMainState: true,
    play: (app, demo) => sendEnquiry(app, demo, 'lena@buyer'),
  },
  {
    name: 'sales-page/sent',
    play: (app, demo) => sendEnquiry(app, demo, `${createRandomId()}@buyer.example`),
  },
  { name: 'sales-page/not-found', play: (app, demo) => app.page.goto(`${demo.salesPageUrl}-unknown`) },
  {
    name: 'sales-page/sold',
    async play(app, { stableId }) {
      const listing = await readRecord({ stableId, collection: 'saleListings', id: 'harlow-sale' });
      await app.page.goto(listing.publicUrl);
    },
  },
].map((scene) => ({ ...scene, getAccount: () => null }));

export const SALES_SCENES = [
  ...APP_SCENES,
  { name: 'sales/horse-tab', play: (app) => openHorse(app, 'Casimir', 'Sale') },
  { name: 'sales/horse-tab-empty', play: (app) => openHorse(app, 'Bella', 'Sale') },
  ...PAGE_SCENES,
];
