import { buildEnquiry, buildSaleListing } from '../support/factories';
import { createRulesStable } from '../support/rules';

const publishedListing = buildSaleListing({ status: 'published', publicSlug: 'bella-1', price: 100 });
const enquiry = buildEnquiry();
let owner;

beforeEach(async () => {
  owner = (await createRulesStable({ saleListings: [publishedListing], enquiries: [enquiry] })).actAs('anna');
});

test('the owner creates a draft at the highest price', async () => {
  expect(await owner.createRecord('saleListings', buildSaleListing({ price: 999_999_999 }))).toBe('allowed');
});

test.each([
  ['the status published', { status: 'published' }],
  ['its own slug', { publicSlug: 'bella-2' }],
  ['a price above the limit', { price: 1_000_000_000 }],
  ['a negative price', { price: -1 }],
  ['a fractional price', { price: 1.5 }],
  ['a malformed currency', { currency: 'euro' }],
  ['a description of 8,001 characters', { description: 'x'.repeat(8001) }],
  ['a deleted horse', { horseId: 'deletedHorse' }],
])('a new listing with %s is denied', async (_description, fields) => {
  expect(await owner.createRecord('saleListings', { ...buildSaleListing(), ...fields })).toBe('denied');
});

test('the owner edits a published listing', async () => {
  expect(await owner.updateRecord('saleListings', publishedListing, { price: 200 })).toBe('allowed');
});

test.each([
  { status: 'sold' },
  { publicSlug: 'other-1' },
  { publicUrl: 'https://other.example' },
  { publishedAt: 1 },
  { horseId: 'casimir' },
])('the owner cannot write %j to a listing', async (changedFields) => {
  expect(await owner.updateRecord('saleListings', publishedListing, changedFields)).toBe('denied');
});

test('a published listing cannot be deleted', async () => {
  expect(await owner.deleteRecord('saleListings', publishedListing)).toBe('denied');
});

test('the owner cannot change what a buyer wrote', async () => {
  expect(await owner.updateRecord('enquiries', enquiry, { message: 'I’ll take her.' })).toBe('denied');
});
