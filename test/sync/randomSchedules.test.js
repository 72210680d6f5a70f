import fc from 'fast-check';
import { createMemoryDevice, createMemoryStable, getMemoryAccount } from '../support/memoryStable';
import { buildInitialRecords, runSchedule } from '../support/simulation/runSchedule';
import { scheduleArbitrary } from '../support/simulation/steps';

const numRuns = Number(process.env.SCHEDULE_COUNT ?? 200);
const seed = Number(process.env.SCHEDULE_SEED ?? 1);
const ROUND_TRIP_MS_BY_USER_ID = { anna: 3, tom: 11, tove: 29 };

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

function createBackend() {
  jest.clearAllTimers();
  const { server, listRecords } = createMemoryStable(buildInitialRecords());
  const devices = Object.values(ROUND_TRIP_MS_BY_USER_ID).map((roundTripMs) => {
    const device = createMemoryDevice(server);
    device.services.database.waitForRoundTrip = () =>
      new Promise((resolve) => setTimeout(resolve, roundTripMs));
    return device;
  });
  const accounts = Object.keys(ROUND_TRIP_MS_BY_USER_ID).map(getMemoryAccount);
  return { devices, accounts, listRecords, sleep: jest.advanceTimersByTimeAsync };
}

test(
  'three phones converge and lose no edit under random schedules',
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      expect(await runSchedule(schedule, createBackend())).toEqual([]);
    });

    await fc.assert(property, { numRuns, seed });
  },
  numRuns * 1000,
);
