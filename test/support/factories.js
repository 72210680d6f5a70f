import { buildRecord } from '../../dev/seed/buildRecord';

const CREATED_AT = Date.parse('2027-01-04T09:00:00Z');
const RATION = { horseId: 'bella', slot: 'morning', product: 'Oats', amount: 1.5, unit: 'kg' };

/** Returns a factory that completes its `fields` to a record of `collection`. */
function createFactory(collection, defaultFields) {
  return (fields) => buildRecord(collection, { ...defaultFields, ...fields });
}

export const buildMember = createFactory('members', {
  id: 'tom',
  userId: 'tom',
  displayName: 'Tom Mercer',
  role: 'member',
});
export const buildHorse = createFactory('horses', { id: 'bella', name: 'Bella', sex: 'mare' });
export const buildTackItem = createFactory('tackItems', {
  horseId: 'bella',
  type: 'saddle',
  description: 'Jump saddle',
});
export const buildNote = createFactory('notes', {
  horseId: 'bella',
  authorId: 'anna',
  text: 'Cold hose the left fore.',
  createdAt: CREATED_AT,
});
export const buildMedia = createFactory('media', {
  kind: 'photo',
  scope: 'horse:bella',
  horseId: 'bella',
  authorId: 'anna',
  width: 1600,
  height: 1200,
  createdAt: CREATED_AT,
});
export const buildTask = createFactory('tasks', { title: 'Muck out', createdBy: 'anna' });
export const buildFeedPlanItem = createFactory('feedPlanItems', { ...RATION, startDate: '2020-01-01' });
export const buildFeedLog = createFactory('feedLogs', {
  ...RATION,
  id: 'oats_2027-01-04',
  feedPlanItemId: 'oats',
  date: '2027-01-04',
  givenBy: 'anna',
  givenAt: CREATED_AT,
});
export const buildBreedingCycle = createFactory('breedingCycles', {
  mareId: 'bella',
  stallionName: 'Emerald',
  method: 'ai',
  startDate: '2026-05-01',
});
export const buildBreedingEvent = createFactory('breedingEvents', {
  cycleId: 'cycle',
  mareId: 'bella',
  type: 'insemination',
  date: '2026-05-02',
  createdAt: CREATED_AT,
});
export const buildEmbryo = createFactory('embryos', {
  donorMareId: 'bella',
  donorMareName: 'Bella',
  sireName: 'Emerald',
  label: 'B-26-1',
});
export const buildSaleListing = createFactory('saleListings', {
  horseId: 'bella',
  currency: 'EUR',
  createdAt: CREATED_AT,
});
export const buildEnquiry = createFactory('enquiries', {
  listingId: 'listing',
  name: 'Marit de Wit',
  email: 'marit@buyer.example',
  message: 'Could we try her on Saturday?',
  createdAt: CREATED_AT,
});
export const buildContact = createFactory('contacts', { name: 'Piet Lammers', type: 'serviceProvider' });
export const buildMessage = createFactory('messages', {
  channel: 'stable',
  authorId: 'anna',
  text: 'Hay arrives at ten.',
  createdAt: CREATED_AT,
});
export const buildChannel = createFactory('channels', {
  id: 'stable',
  messageId: 'message',
  authorId: 'anna',
  previewText: 'Hay arrives at ten.',
  lastMessageAt: CREATED_AT,
});
