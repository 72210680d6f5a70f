import { seedRecords } from '../../seed/emulatorAdmin';
import { seedPhoto } from '../../seed/photos';
import { seedPublicListing } from '../../seed/sales';
import { LONG_HORSE_NAME, seedOwner } from '../sceneAccounts';
import { fillField, openHorse, setOffline } from '../steps';

const SALES = /^Sales/;
const PUBLISHED_LISTING = [SALES, 'Published listing of Casimir'];

async function seedLongListings() {
  const owner = await seedOwner();
  const { stableId } = owner;
  await seedRecords(stableId, 'horses', [{ id: 'horse', name: LONG_HORSE_NAME, sex: 'mare' }]);
  const mediaIds = [await seedPhoto({ stableId, scope: 'horse:horse', authorId: owner.id })];
  const fields = { horseId: 'horse', price: 999_999_999, currency: 'CHF', mediaIds, createdAt: Date.now() };
  await seedPublicListing(stableId, fields);
  await seedPublicListing(stableId, { ...fields, status: 'withdrawn' });
  return owner;
}

export const SALES_SCENES = [
  { name: 'sales/list', isMainState: true, steps: [SALES] },
  { name: 'sales/first-load', isFirstLoad: true, steps: [SALES] },
  { name: 'sales/empty', getAccount: seedOwner, steps: [SALES] },
  { name: 'sales/long-name', getAccount: seedLongListings, steps: [SALES] },
  { name: 'sales/choose-horse', steps: [SALES, 'New listing'] },
  { name: 'sales/published', isMainState: true, steps: [PUBLISHED_LISTING] },
  { name: 'sales/mark-sold', steps: [PUBLISHED_LISTING, 'Mark sold'] },
  { name: 'sales/draft-offline', steps: [SALES, /Needs a price/, setOffline()] },
  { name: 'sales/sold', steps: [SALES, /4 enquiries/] },
  { name: 'sales/edit', isMainState: true, steps: [PUBLISHED_LISTING, 'Edit listing'] },
  { name: 'sales/edit-invalid', steps: [PUBLISHED_LISTING, 'Edit listing', fillField('Price', ''), 'Save'] },
  { name: 'sales/preview', isMainState: true, steps: [PUBLISHED_LISTING, 'Preview'] },
  { name: 'sales/video', steps: [PUBLISHED_LISTING, 'Preview', 'Video 4'] },
  { name: 'sales/enquiry', isMainState: true, steps: [SALES, /from Marit de Wit/] },
  { name: 'sales/horse-tab', steps: [openHorse('Casimir', 'Sale')] },
  { name: 'sales/horse-tab-empty', steps: [openHorse('Bella', 'Sale')] },
];
