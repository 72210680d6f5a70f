import { selectRejections } from '../../src/store/mutations/selectors';
import { selectFeedings, selectFeedLogs } from '../../src/store/nutrition/selectors';
import { createFeedLogs, deleteFeedLog } from '../../src/store/nutrition/thunks';
import { startMemoryClient } from '../support/client';
import { buildFeedPlanItem, buildHorse } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { sendOfflineEdits } from '../support/offlineEdits';
import { setPhoneTime } from '../support/phoneClock';

const oats = buildFeedPlanItem({ id: 'oats' });
let stable;
let tom;
let tove;

const createOatsLog = (client) => client.dispatch(createFeedLogs({ items: [oats], date: '2027-01-09' }));

function createAndDeleteOatsLog(client) {
  createOatsLog(client);
  client.dispatch(deleteFeedLog(client.select(selectFeedLogs, 'bella')[0]));
}

beforeEach(async () => {
  setPhoneTime('2027-01-09T06:52:00Z');
  stable = createMemoryStable({ horses: [buildHorse()], feedPlanItems: [oats] });
  tom = await startMemoryClient(stable, 'tom');
  tove = await startMemoryClient(stable, 'tove');
});

test('two phones that log one feeding offline keep the log of the first', async () => {
  await sendOfflineEdits([tom, tove], createOatsLog);

  expect(stable.listRecords('feedLogs')).toMatchObject([
    { id: 'oats_2027-01-09', givenBy: 'tom', version: 1 },
  ]);
});

test('the second person is told who had already given it', async () => {
  await sendOfflineEdits([tom, tove], createOatsLog);

  expect(tove.select(selectRejections)).toMatchObject([
    { reason: 'Tom had already given Oats to Bella at 06:52. Bella may have had it twice.' },
  ]);
});

test('after an undo anyone can give the item', async () => {
  await sendOfflineEdits([tom], createAndDeleteOatsLog);

  await sendOfflineEdits([tove], createOatsLog);

  expect(stable.listRecords('feedLogs')).toMatchObject([{ givenBy: 'tove' }]);
});

test('an offline undo leaves the log of someone else', async () => {
  await sendOfflineEdits([tom, tove], (client) =>
    client === tom ? createOatsLog(client) : createAndDeleteOatsLog(client),
  );

  expect(stable.listRecords('feedLogs')).toMatchObject([{ givenBy: 'tom' }]);
});

test('a new log does not rebuild the round', () => {
  const feedings = tom.select(selectFeedings, '2027-01-09', 'morning');

  createOatsLog(tom);

  expect(tom.select(selectFeedings, '2027-01-09', 'morning')).toBe(feedings);
});
