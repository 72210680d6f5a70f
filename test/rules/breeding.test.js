import { isActiveCycle } from '../../src/domain/breeding/cycles';
import { getContent } from '../../src/domain/records/records';
import { buildBreedingCycle, buildBreedingEvent, buildEmbryo, buildHorse } from '../support/factories';
import { createRulesStable } from '../support/rules';

const cycle = buildBreedingCycle({ id: 'cycle' });
const LOCK = { id: 'bella', cycleId: 'cycle' };

const buildCreate = (collection, record) => ({
  collection,
  id: record.id,
  changedFields: getContent(record),
});
const buildUpdate = (collection, previousRecord, changedFields) => ({
  collection,
  previousRecord,
  changedFields,
});
const buildDelete = (collection, record) => buildUpdate(collection, record, { deleted: true });
const buildLockWrite = (cycleId, id = 'bella') => ({
  collection: 'mareLocks',
  id,
  fields: cycleId && { cycleId },
});
const buildMilestone = (type, fields) => buildBreedingEvent({ id: `cycle_${type}`, type, ...fields });

async function commitWrites(records, writes, userId = 'tom') {
  return (await createRulesStable(records)).actAs(userId).commitWrites(writes);
}

describe('starting a cycle', () => {
  const buildStart = (fields) => {
    const newCycle = { ...cycle, ...fields };
    return [buildCreate('breedingCycles', newCycle), buildLockWrite(newCycle.id, newCycle.mareId)];
  };
  const ACTIVE_RECORDS = { breedingCycles: [cycle], mareLocks: [LOCK] };

  test('a member starts a cycle together with its lock', async () => {
    expect(await commitWrites({}, buildStart())).toBe('allowed');
  });

  test('a limited member cannot start one for a shared mare', async () => {
    expect(await commitWrites({}, buildStart(), 'okafor')).toBe('denied');
  });

  test('a cycle without its lock is denied', async () => {
    expect(await commitWrites({}, [buildCreate('breedingCycles', cycle)])).toBe('denied');
  });

  test('a cycle that starts closed is denied', async () => {
    expect(await commitWrites({}, [buildCreate('breedingCycles', { ...cycle, status: 'closed' })])).toBe(
      'denied',
    );
  });

  test('a lock without its cycle is denied', async () => {
    expect(await commitWrites({}, [buildLockWrite('cycle')])).toBe('denied');
  });

  test.each([
    ['for a gelding', { mareId: 'casimir' }],
    ['for a deleted horse', { mareId: 'deletedHorse' }],
    ['that starts pregnant', { status: 'pregnant' }],
    ['with an unknown field', { role: 'owner' }],
  ])('a cycle %s is denied', async (_description, fields) => {
    expect(await commitWrites({}, buildStart(fields))).toBe('denied');
  });

  test('a second active cycle is denied', async () => {
    expect(await commitWrites(ACTIVE_RECORDS, buildStart({ id: 'second' }))).toBe('denied');
  });

  test('the lock of an active cycle cannot be released', async () => {
    expect(await commitWrites(ACTIVE_RECORDS, [buildLockWrite(null)])).toBe('denied');
  });

  test('a cycle cannot be closed while it keeps its lock', async () => {
    expect(
      await commitWrites(ACTIVE_RECORDS, [buildUpdate('breedingCycles', cycle, { status: 'closed' })]),
    ).toBe('denied');
  });

  test('a mare with an active cycle cannot change sex', async () => {
    expect(
      await commitWrites(ACTIVE_RECORDS, [buildUpdate('horses', buildHorse(), { sex: 'gelding' })]),
    ).toBe('denied');
  });
});

describe('transitions', () => {
  const MILESTONES_BY_STATUS = {
    open: [],
    pregnant: ['pregnancyConfirmed'],
    foaled: ['pregnancyConfirmed', 'foaled'],
    failed: ['pregnancyConfirmed', 'failed'],
    closed: [],
  };
  const VALID_STATUSES_BY_STATUS = {
    open: ['pregnant', 'closed'],
    pregnant: ['open', 'foaled', 'failed', 'closed'],
    foaled: ['pregnant', 'closed'],
    failed: ['pregnant', 'closed'],
    closed: [],
  };
  const STATUSES = Object.keys(MILESTONES_BY_STATUS);
  const TRANSITIONS = STATUSES.flatMap((from) =>
    STATUSES.filter((to) => to !== from).map((to) => [
      from,
      to,
      VALID_STATUSES_BY_STATUS[from].includes(to) ? 'allowed' : 'denied',
    ]),
  );

  /** Returns the stored records at the status `from`, and the writes that make them consistent with `to`. */
  function buildTransition(from, to) {
    const storedCycle = { ...cycle, status: from };
    const [wasActive, isActive] = [from, to].map((status) => isActiveCycle({ status }));
    const listExtraEvents = (status, otherStatus) =>
      MILESTONES_BY_STATUS[status]
        .filter((type) => !MILESTONES_BY_STATUS[otherStatus].includes(type))
        .map((type) => buildMilestone(type));
    return {
      records: {
        breedingCycles: [storedCycle],
        breedingEvents: listExtraEvents(from, 'open'),
        mareLocks: wasActive ? [LOCK] : [],
      },
      cycleWrites: [
        buildUpdate('breedingCycles', storedCycle, { status: to }),
        ...(wasActive === isActive ? [] : [buildLockWrite(isActive ? 'cycle' : null)]),
      ],
      eventWrites: [
        ...listExtraEvents(to, from).map((event) => buildCreate('breedingEvents', event)),
        ...listExtraEvents(from, to).map((event) => buildDelete('breedingEvents', event)),
      ],
    };
  }

  test.each(TRANSITIONS)('%s to %s is %s', async (from, to, expected) => {
    const { records, cycleWrites, eventWrites } = buildTransition(from, to);

    expect(await commitWrites(records, [...cycleWrites, ...eventWrites])).toBe(expected);
  });

  describe.each([
    ['open', 'pregnant'],
    ['pregnant', 'foaled'],
    ['pregnant', 'open'],
    ['failed', 'pregnant'],
  ])('%s to %s', (from, to) => {
    const { records, cycleWrites, eventWrites } = buildTransition(from, to);

    test('is denied without its event', async () => {
      expect(await commitWrites(records, cycleWrites)).toBe('denied');
    });

    test('is denied without its status', async () => {
      expect(await commitWrites(records, eventWrites)).toBe('denied');
    });
  });
});

describe('events', () => {
  const event = buildBreedingEvent();
  const RECORDS = { breedingCycles: [cycle], mareLocks: [LOCK] };

  test.each([
    ['an insemination', 'allowed', {}],
    ['an event of another mare', 'denied', { mareId: 'casimir' }],
    ['an event of an unknown cycle', 'denied', { cycleId: 'other' }],
    ['a foaling under a random id', 'denied', { type: 'foaled' }],
    ['a scan under the id of a milestone', 'denied', { type: 'scan', id: 'cycle_pregnancyConfirmed' }],
  ])('adding %s is %s', async (_description, expected, fields) => {
    expect(await commitWrites(RECORDS, [buildCreate('breedingEvents', { ...event, ...fields })])).toBe(
      expected,
    );
  });

  test.each([
    ['the date and notes', 'allowed', { date: '2026-05-03', notes: 'Chilled semen' }],
    ['the type', 'denied', { type: 'scan' }],
  ])('correcting %s is %s', async (_description, expected, fields) => {
    const writes = [buildUpdate('breedingEvents', event, fields)];

    expect(await commitWrites({ ...RECORDS, breedingEvents: [event] }, writes)).toBe(expected);
  });
});

describe('embryos', () => {
  const embryo = buildEmbryo({ id: 'embryo', donorMareId: null });
  const STORED_FIELDS = { status: 'stored', recipientMareId: null, transferCycleId: null };

  function buildTransfer(mareId = 'bella') {
    const transferCycle = { ...cycle, mareId, method: 'embryoTransfer', sourceEmbryoId: 'embryo' };
    const event = buildMilestone('embryoTransferred', { mareId });
    const embryoFields = { status: 'transferred', recipientMareId: mareId, transferCycleId: 'cycle' };
    return {
      writesByPart: {
        cycle: [buildCreate('breedingCycles', transferCycle), buildLockWrite('cycle', mareId)],
        embryo: [buildUpdate('embryos', embryo, embryoFields)],
        event: [buildCreate('breedingEvents', event)],
      },
      result: {
        breedingCycles: [transferCycle],
        breedingEvents: [event],
        embryos: [{ ...embryo, ...embryoFields }],
        mareLocks: [LOCK],
      },
    };
  }

  const listWrites = (writesByPart) => Object.values(writesByPart).flat();
  const { writesByPart, result } = buildTransfer();

  test.each([
    ['a bought embryo', 'allowed', {}],
    ['a flushed embryo', 'allowed', { cycleId: 'cycle', donorMareId: 'bella' }],
    [
      'an embryo whose donor is not the mare of its cycle',
      'denied',
      { cycleId: 'cycle', donorMareId: 'casimir' },
    ],
    ['an embryo that is already transferred', 'denied', { status: 'transferred' }],
    ['an embryo aged 30 days', 'denied', { ageDays: 30 }],
  ])('adding %s is %s', async (_description, expected, fields) => {
    expect(
      await commitWrites({ breedingCycles: [cycle] }, [buildCreate('embryos', { ...embryo, ...fields })]),
    ).toBe(expected);
  });

  test('a stored embryo is marked as lost', async () => {
    expect(
      await commitWrites({ embryos: [embryo] }, [buildUpdate('embryos', embryo, { status: 'lost' })]),
    ).toBe('allowed');
  });

  test('a complete transfer is allowed', async () => {
    expect(await commitWrites({ embryos: [embryo] }, listWrites(writesByPart))).toBe('allowed');
  });

  test.each(Object.keys(writesByPart))('a transfer without its %s is denied', async (part) => {
    expect(await commitWrites({ embryos: [embryo] }, listWrites({ ...writesByPart, [part]: [] }))).toBe(
      'denied',
    );
  });

  test('a transfer to a gelding is denied', async () => {
    expect(await commitWrites({ embryos: [embryo] }, listWrites(buildTransfer('casimir').writesByPart))).toBe(
      'denied',
    );
  });

  test('a transfer whose embryo names another recipient is denied', async () => {
    const writes = listWrites({ ...writesByPart, embryo: buildTransfer('casimir').writesByPart.embryo });

    expect(await commitWrites({ embryos: [embryo] }, writes)).toBe('denied');
  });

  test('a transfer of a lost embryo is denied', async () => {
    expect(await commitWrites({ embryos: [{ ...embryo, status: 'lost' }] }, listWrites(writesByPart))).toBe(
      'denied',
    );
  });

  test('a transfer is undone as a whole', async () => {
    const writes = [
      buildDelete('breedingCycles', result.breedingCycles[0]),
      buildDelete('breedingEvents', result.breedingEvents[0]),
      buildUpdate('embryos', result.embryos[0], STORED_FIELDS),
      buildLockWrite(null),
    ];

    expect(await commitWrites(result, writes)).toBe('allowed');
  });

  test.each([
    ['returned to storage', STORED_FIELDS],
    ['deleted', { deleted: true }],
  ])('a transferred embryo cannot be %s while its cycle exists', async (_description, fields) => {
    expect(await commitWrites(result, [buildUpdate('embryos', result.embryos[0], fields)])).toBe('denied');
  });
});
