import { readRecord } from '../../../functions/src/common/records';
import { createRandomEmail } from '../../seed/buildRecord';
import { getNoAccount } from '../sceneAccounts';
import { fillField, waitForText } from '../steps';

const openListingPage = (page, { salesPageUrl }) => page.goto(salesPageUrl);
const openUnknownPage = (page, { salesPageUrl }) => page.goto(`${salesPageUrl}-unknown`);

async function openSoldPage(page, { stableId }) {
  const listing = await readRecord({ stableId, collection: 'saleListings', id: 'harlow-sale' });
  await page.goto(listing.publicUrl);
}

function sendEnquiry(email) {
  return [
    openListingPage,
    fillField('Your name', 'Lena Fischer'),
    fillField('Email', email),
    fillField('Message', 'Is he still available?'),
    'Send enquiry',
  ];
}

export const SALES_PAGE_SCENES = [
  { name: 'sales-page/listing', isMainState: true, steps: [openListingPage] },
  { name: 'sales-page/invalid', isMainState: true, steps: [sendEnquiry('lena@buyer')] },
  { name: 'sales-page/sent', steps: [sendEnquiry(createRandomEmail())] },
  {
    name: 'sales-page/rate-limited',
    steps: Array(6).fill([sendEnquiry(createRandomEmail()), waitForText('Back to Casimir')]),
  },
  { name: 'sales-page/not-found', steps: [openUnknownPage] },
  { name: 'sales-page/sold', steps: [openSoldPage] },
].map((scene) => ({ ...scene, getAccount: getNoAccount }));
