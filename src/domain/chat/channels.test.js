import { describeReaders } from './channels';

test.each([
  [[], 'Team only'],
  [['Dr Okafor'], 'Team and Dr Okafor'],
  [['Dr Okafor', 'Piet Lammers'], 'Team, Dr Okafor and Piet'],
  [['Dr Okafor', 'Piet Lammers', 'Imogen Clarke'], 'Team and 3 others'],
])('describeReaders with the limited members %j is %j', (names, expectedText) => {
  const readers = names.map((displayName) => ({ userId: displayName, displayName, role: 'limited' }));

  expect(describeReaders([{ userId: 'anna', role: 'owner' }, ...readers], 'anna')).toBe(expectedText);
});
