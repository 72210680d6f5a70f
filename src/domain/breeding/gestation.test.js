import { buildBreedingCycle, buildBreedingEvent, buildEmbryo } from '../../../test/support/factories';
import { sortEvents } from './cycles';
import { getGestation, listFollowUps } from './gestation';

function buildInseminations(...dates) {
  return {
    cycle: buildBreedingCycle(),
    events: sortEvents(dates.map((date) => buildBreedingEvent({ date }))),
  };
}

function buildTransfer(ageDays) {
  return {
    cycle: buildBreedingCycle({ method: 'embryoTransfer' }),
    events: [buildBreedingEvent({ type: 'embryoTransferred', date: '2026-06-06' })],
    embryo: buildEmbryo({ ageDays }),
  };
}

test.each([
  ['340 days after the last insemination', buildInseminations('2026-05-02', '2026-05-04'), '2027-04-09'],
  ['333 days after the transfer of a day 7 embryo', buildTransfer(7), '2027-05-05'],
  ['332 days after the transfer of a day 8 embryo', buildTransfer(8), '2027-05-04'],
  ['counted from the start of a cycle without events', buildInseminations(), '2027-04-06'],
])('the due date is %s', (_description, details, expected) => {
  expect(getGestation(details, '2027-01-09').dueDate).toBe(expected);
});

test('the day of pregnancy includes the embryo’s age', () => {
  expect(getGestation(buildTransfer(7), '2027-01-09').dayCount).toBe(224);
});

test('an insemination is followed by three scans or a flush', () => {
  expect(
    listFollowUps(buildInseminations('2026-05-02')).map(({ title, date }) => `${title} ${date}`),
  ).toEqual([
    'Day 15 scan 2026-05-17',
    'Day 28 scan 2026-05-30',
    'Day 45 scan 2026-06-16',
    'Embryo flush 2026-05-09',
  ]);
});

test('the scans after a transfer come earlier by the embryo’s age', () => {
  expect(listFollowUps(buildTransfer(7)).map(({ date }) => date)).toEqual([
    '2026-06-14',
    '2026-06-27',
    '2026-07-14',
  ]);
});
