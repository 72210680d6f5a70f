import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { listServerRecords, seedMember, seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { buildInitialRecords, runSchedule } from '../support/simulation/runSchedule';
import { scheduleArbitrary } from '../support/simulation/steps';

const SCHEDULES = fc.sample(scheduleArbitrary, { numRuns: 20, seed: Number(process.env.SCHEDULE_SEED ?? 1) });

async function createBackend() {
  const { stableId, owner } = await seedStable();
  for (const [collection, records] of Object.entries(buildInitialRecords())) {
    await seedRecords(stableId, collection, records);
  }
  const accounts = [owner, await seedMember(stableId), await seedMember(stableId)];
  const devices = await Promise.all(accounts.map(() => createEmulatorDevice()));
  return { devices, accounts, sleep, listRecords: (collection) => listServerRecords(stableId, collection) };
}

test.each([...SCHEDULES.entries()])(
  'three phones converge and lose no edit under schedule %d',
  async (_index, schedule) => {
    expect(await runSchedule(schedule, await createBackend())).toEqual([]);
  },
);
