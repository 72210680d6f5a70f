import {
  editDraft,
  EMPTY_DRAFT,
  encodeDraft,
  findMentionQuery,
  getCaretIndex,
  getDraftError,
  insertMention,
  matchMembers,
} from './drafts';

const TOM = { userId: 'tom', displayName: 'Tom Mercer' };
const OTHER_TOM = { userId: 'otherTom', displayName: 'Tom Mercer' };

const buildDraft = (text) => editDraft(EMPTY_DRAFT, text);

function appendMention(draft, member) {
  const typedDraft = editDraft(draft, `${draft.text}@`);
  return insertMention(typedDraft, findMentionQuery(typedDraft, typedDraft.text.length), member);
}

test.each([
  ['@', ''],
  ['Hold her @To', 'To'],
  ['Ask @Dr Ok', 'Dr Ok'],
  ['anna@hilltop', undefined],
  ['@Tom\nthanks', undefined],
])('findMentionQuery at the end of %j finds %j', (text, expectedQuery) => {
  expect(findMentionQuery(buildDraft(text), text.length)?.query).toBe(expectedQuery);
});

test('findMentionQuery ignores a completed mention', () => {
  expect(findMentionQuery(appendMention(EMPTY_DRAFT, TOM), 12)).toBeNull();
});

test.each([
  ['Ask  now', 'Ask @ now', 5],
  ['Ask @Tom', 'Ask @To', 7],
  ['@An', '@Ann', 4],
])('getCaretIndex from %j to %j is %i', (previousText, text, expectedIndex) => {
  expect(getCaretIndex(previousText, text)).toBe(expectedIndex);
});

test('matchMembers matches the start of any word, without case or accents', () => {
  const members = [{ displayName: 'Zoë Émery' }, { displayName: 'Jem Holt' }];

  expect(matchMembers(members, 'em')).toEqual([{ displayName: 'Zoë Émery' }]);
});

test('encodeDraft distinguishes two people with the same name', () => {
  const draft = appendMention(appendMention(EMPTY_DRAFT, TOM), OTHER_TOM);

  expect(encodeDraft(draft)).toEqual({ text: '<@tom> <@otherTom>', mentionedUserIds: ['tom', 'otherTom'] });
});

test.each([
  ['Hi @Tom Mercer ', 'Hi <@tom>'],
  ['@@Tom Mercer ', '@<@tom>'],
  ['@Tom Mercer please', '<@tom> please'],
  ['@Tom Merce', '@Tom Merce'],
])('editing a mention to %j encodes as %j', (text, expectedText) => {
  expect(encodeDraft(editDraft(appendMention(EMPTY_DRAFT, TOM), text)).text).toBe(expectedText);
});

test('deleting one of two equal mentions leaves one', () => {
  const draft = appendMention(appendMention(EMPTY_DRAFT, TOM), OTHER_TOM);

  expect(encodeDraft(editDraft(draft, '@Tom Mercer ')).mentionedUserIds).toEqual(['tom']);
});

test('insertMention moves the mentions that follow it', () => {
  const draft = appendMention(buildDraft('@T and '), TOM);

  expect(encodeDraft(insertMention(draft, { start: 0, end: 2 }, OTHER_TOM)).text).toBe(
    '<@otherTom> and <@tom>',
  );
});

test.each([
  [4000, null],
  [4012, 'A message can have up to 4,000 characters. Shorten this one by 12.'],
])('getDraftError for %i characters is %j', (length, expectedError) => {
  expect(getDraftError(buildDraft('a'.repeat(length)))).toBe(expectedError);
});

test('getDraftError names the limit on mentions', () => {
  const members = Array.from({ length: 51 }, (_, index) => ({ ...TOM, userId: `user${index}` }));

  expect(getDraftError(members.reduce(appendMention, EMPTY_DRAFT))).toBe(
    'A message can mention up to 50 people.',
  );
});
