import { buildThreadRows, findFirstUnreadId } from './threadRows';

function buildMessages(...authorsAndTimes) {
  return authorsAndTimes.map(([authorId, clockTime]) => ({
    id: clockTime,
    authorId,
    createdAt: Date.parse(`2027-01-09T${clockTime}Z`),
  }));
}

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
