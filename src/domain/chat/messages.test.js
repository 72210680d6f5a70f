import { describeReaders } from './channels';
import { formatMessageText, toPreviewText } from './mentions';
import { splitMessageText } from './messageParts';
import { buildThreadRows, findFirstUnreadId } from './threadRows';

function buildMessages(...authorsAndTimes) {
  return authorsAndTimes.map(([authorId, clockTime]) => ({
    id: clockTime,
    authorId,
    createdAt: Date.parse(`2027-01-09T${clockTime}Z`),
  }));
}

test('formatMessageText shows the current name of a mention', () => {
  expect(formatMessageText('Ask <@tom>', () => 'Thomas')).toBe('Ask @Thomas');
});

test('toPreviewText drops a mention that its cut would split', () => {
  expect(toPreviewText(`${'a'.repeat(196)}<@okafor>`)).toBe('a'.repeat(196));
});

test('splitMessageText separates mentions, links and text', () => {
  expect(splitMessageText('<@tom> see example.com/times.')).toEqual([
    { userId: 'tom' },
    { text: ' see ' },
    { text: 'example.com/times', url: 'https://example.com/times' },
    { text: '.' },
  ]);
});

test('splitMessageText does not link a file URL', () => {
  expect(splitMessageText('file:///photos/bella')).toEqual([{ text: 'file:///photos/bella' }]);
});

test('buildThreadRows starts a group for another author or after a pause', () => {
  const messages = buildMessages(['tom', '07:00'], ['tom', '07:05'], ['tom', '07:30'], ['anna', '07:31']);

  const rows = buildThreadRows({ messages, timeZone: 'UTC' });

  expect(rows.map(({ isGroupStart }) => isGroupStart)).toEqual([true, false, true, true]);
});

test('buildThreadRows separates days in the time zone of the stable', () => {
  const messages = buildMessages(['tom', '10:58'], ['tom', '10:59'], ['tom', '11:01']);

  const rows = buildThreadRows({ messages, timeZone: 'Pacific/Auckland' });

  expect(rows.map(({ separatorDate }) => separatorDate)).toEqual(['2027-01-09', null, '2027-01-10']);
});

describe('findFirstUnreadId', () => {
  const range = {
    userId: 'anna',
    lastReadAt: Date.parse('2027-01-09T07:00Z'),
    openedAt: Date.parse('2027-01-09T08:00Z'),
  };

  test('returns the first message after the read marker', () => {
    expect(
      findFirstUnreadId(buildMessages(['tom', '07:00'], ['tom', '07:05'], ['tom', '07:06']), range),
    ).toBe('07:05');
  });

  test('skips a message that the user has replied to', () => {
    expect(findFirstUnreadId(buildMessages(['tom', '07:05'], ['anna', '07:06']), range)).toBeUndefined();
  });

  test('waits for an earlier page that could hold unread messages', () => {
    expect(
      findFirstUnreadId(buildMessages(['tom', '07:05']), { ...range, hasEarlierMessages: true }),
    ).toBeUndefined();
  });

  test('skips a message that arrived while the thread was open', () => {
    expect(findFirstUnreadId(buildMessages(['tom', '08:05']), range)).toBeUndefined();
  });
});

test.each([
  [[], 'Team only'],
  [['Dr Okafor'], 'Team and Dr Okafor'],
  [['Dr Okafor', 'Piet Lammers'], 'Team, Dr Okafor and Piet'],
  [['Dr Okafor', 'Piet Lammers', 'Imogen Clarke'], 'Team and 3 others'],
])('describeReaders with the limited members %j is %j', (names, expectedText) => {
  const readers = names.map((displayName) => ({ userId: displayName, displayName, role: 'limited' }));

  expect(describeReaders([{ userId: 'anna', role: 'owner' }, ...readers], 'anna')).toBe(expectedText);
});
