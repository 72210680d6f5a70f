import { buildMedia, buildNote, buildTackItem } from '../support/factories';
import { createRulesStable } from '../support/rules';

const vetNote = buildNote({ authorId: 'okafor' });
const vetPhoto = buildMedia({ authorId: 'okafor' });
let stable;

beforeEach(async () => {
  stable = await createRulesStable({ notes: [vetNote], media: [vetPhoto] });
});

describe('notes', () => {
  const createVetNote = (fields) =>
    stable.actAs('okafor').createRecord('notes', buildNote({ authorId: 'okafor', ...fields }));

  test('a vet adds an alert of 4,000 characters to a shared horse', async () => {
    expect(await createVetNote({ text: 'x'.repeat(4000), pinned: true, isAlert: true })).toBe('allowed');
  });

  test.each([
    ['no text', { text: '' }],
    ['4,001 characters', { text: 'x'.repeat(4001) }],
    ['an alert that is not pinned', { isAlert: true }],
    ['another author', { authorId: 'tom' }],
    ['an unshared horse', { horseId: 'casimir' }],
  ])('a note with %s is denied', async (_description, fields) => {
    expect(await createVetNote(fields)).toBe('denied');
  });

  test('a note on a deleted horse is denied', async () => {
    expect(await stable.actAs('anna').createRecord('notes', buildNote({ horseId: 'deletedHorse' }))).toBe(
      'denied',
    );
  });

  test('the owner cannot take over a note', async () => {
    expect(await stable.actAs('anna').updateRecord('notes', vetNote, { authorId: 'anna' })).toBe('denied');
  });
});

describe('media', () => {
  const LISTING_VIDEO = { scope: 'listing:listing', horseId: null, kind: 'video', durationSec: 300 };

  test.each([
    ['okafor', {}, 'allowed'],
    ['okafor', { scope: 'horse:casimir', horseId: 'casimir' }, 'denied'],
    ['okafor', { scope: 'horse:casimir' }, 'denied'],
    ['okafor', { scope: 'stable', horseId: null }, 'denied'],
    ['tom', { scope: 'stable', horseId: null }, 'allowed'],
    ['tom', LISTING_VIDEO, 'denied'],
    ['anna', LISTING_VIDEO, 'allowed'],
    ['anna', { ...LISTING_VIDEO, durationSec: 301 }, 'denied'],
  ])('a create by %s with %j is %s', async (authorId, fields, expectedDecision) => {
    expect(await stable.actAs(authorId).createRecord('media', buildMedia({ authorId, ...fields }))).toBe(
      expectedDecision,
    );
  });

  test('the author records the finished upload', async () => {
    const changedFields = { remoteId: 'key', thumbnailRemoteId: 'thumbnailKey', uploadState: 'uploaded' };

    expect(await stable.actAs('okafor').updateRecord('media', vetPhoto, changedFields)).toBe('allowed');
  });
});

test.each([
  [{ size: '17.5' }, 'allowed'],
  [{ type: 'hat' }, 'denied'],
  [{ description: '' }, 'denied'],
  [{ horseId: 'deletedHorse' }, 'denied'],
])('a tack item with %j is %s', async (fields, expectedDecision) => {
  expect(await stable.actAs('tom').createRecord('tackItems', { ...buildTackItem(), ...fields })).toBe(
    expectedDecision,
  );
});
