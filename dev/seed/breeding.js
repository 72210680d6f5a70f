import { getMilestoneId, isActiveCycle, isMilestone } from '../../src/domain/breeding/cycles';
import { getRecordPath } from '../../src/domain/records/paths';
import { addCalendarDays } from '../../src/domain/time/calendar';
import { seedRecords, writeDocument } from './emulatorAdmin';

const BY_GATSBY = { stallionId: 'gatsby', stallionName: 'Gatsby' };

// An event is [type, days before today, notes]. A cycle starts with its first event.
const CYCLES = [
  {
    id: 'duchess-current',
    mareId: 'duchess',
    ...BY_GATSBY,
    method: 'ai',
    status: 'pregnant',
    events: [
      ['insemination', 316],
      ['pregnancyConfirmed', 301, 'Single vesicle.'],
      ['scan', 271, 'Developing normally.'],
    ],
  },
  {
    id: 'hazel-current',
    mareId: 'hazel',
    stallionName: 'Emerald',
    method: 'embryoTransfer',
    sourceEmbryoId: 'bella-embryo-1',
    status: 'pregnant',
    events: [
      ['embryoTransferred', 217, 'Flushed from Bella that morning.'],
      ['scan', 209, 'Single vesicle.'],
      ['pregnancyConfirmed', 196, 'Heartbeat seen.'],
      ['scan', 179, 'Developing normally.'],
    ],
  },
  {
    id: 'isolde-current',
    mareId: 'isolde',
    ...BY_GATSBY,
    method: 'natural',
    status: 'open',
    events: [
      ['scan', 6, '38 mm follicle on the left ovary.'],
      ['insemination', 4],
    ],
  },
  {
    id: 'bella-donor',
    mareId: 'bella',
    stallionName: 'Emerald',
    method: 'ai',
    status: 'closed',
    events: [
      ['insemination', 224, 'Frozen semen.'],
      ['embryoFlushed', 217],
    ],
  },
  {
    id: 'isolde-previous',
    mareId: 'isolde',
    stallionName: 'Vitalis',
    method: 'ai',
    status: 'foaled',
    events: [
      ['insemination', 580],
      ['pregnancyConfirmed', 564],
      ['foaled', 238, 'Bay colt, up within the hour.'],
    ],
  },
];

function getEventId(cycleId, type, index) {
  return isMilestone(type) ? getMilestoneId(cycleId, type) : `${cycleId}-event-${index}`;
}

function listEmbryos(flushDate) {
  const buildFlushedEmbryo = (number) => ({
    id: `bella-embryo-${number}`,
    label: `B-${flushDate.slice(2, 4)}-${number}`,
    cycleId: 'bella-donor',
    flushEventId: getEventId('bella-donor', 'embryoFlushed', 1),
    donorMareId: 'bella',
    donorMareName: 'Bella',
    sireName: 'Emerald',
  });
  return [
    {
      ...buildFlushedEmbryo(1),
      status: 'transferred',
      recipientMareId: 'hazel',
      transferCycleId: 'hazel-current',
    },
    buildFlushedEmbryo(2),
    buildFlushedEmbryo(3),
    { label: 'ZG-4471', donorMareName: 'Qerly Chin', sireName: 'Chacco-Blue', ageDays: 8 },
  ];
}

export async function seedBreeding({ stableId, today }) {
  const toDate = (daysAgo) => addCalendarDays(today, -daysAgo);
  const cycles = CYCLES.map((cycle) => ({ ...cycle, startDate: toDate(cycle.events[0][1]) }));
  const events = CYCLES.flatMap(({ id: cycleId, mareId, events: rows }) =>
    rows.map(([type, daysAgo, notes], index) => {
      const date = toDate(daysAgo);
      return {
        id: getEventId(cycleId, type, index),
        cycleId,
        mareId,
        type,
        date,
        notes,
        createdAt: Date.parse(date),
      };
    }),
  );

  await seedRecords(stableId, 'breedingCycles', cycles);
  await seedRecords(stableId, 'breedingEvents', events);
  await seedRecords(
    stableId,
    'embryos',
    listEmbryos(events.find(({ type }) => type === 'embryoFlushed').date),
  );
  for (const { id, mareId } of cycles.filter(isActiveCycle)) {
    await writeDocument(getRecordPath(stableId, 'mareLocks', mareId), { cycleId: id });
  }
}
