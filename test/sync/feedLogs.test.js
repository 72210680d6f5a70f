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

const giveOats = (client) => client.dispatch(createFeedLogs({ items: [oats], date: '2027-01-09' }));

function giveAndUndoOats(client) {
  giveOats(client);
  client.dispatch(deleteFeedLog(client.select(selectFeedLogs, 'bella')[0]));
}

beforeEach(async () => {
  setPhoneTime('2027-01-09T06:52:00Z');
  stable = createMemoryStable({ horses: [buildHorse()], feedPlanItems: [oats] });
  tom = await startMemoryClient(stable, 'tom');
  tove = await startMemoryClient(stable, 'tove');
});

test('two phones that tick offline leave the log of the first', async () => {
  await sendOfflineEdits([tom, tove], giveOats);

  expect(stable.listRecords('feedLogs')).toMatchObject([
    { id: 'oats_2027-01-09', givenBy: 'tom', version: 1 },
  ]);
});

test('the second person is told who had already given it', async () => {
  await sendOfflineEdits([tom, tove], giveOats);

  expect(tove.select(selectRejections)).toMatchObject([
    { reason: 'Tom had already given Oats to Bella at 06:52. Bella may have had it twice.' },
  ]);
});

test('after an undo anyone can give the item', async () => {
  await sendOfflineEdits([tom], giveAndUndoOats);

  await sendOfflineEdits([tove], giveOats);

  expect(stable.listRecords('feedLogs')).toMatchObject([{ givenBy: 'tove' }]);
});

test('an offline undo leaves the log of someone else', async () => {
  await sendOfflineEdits([tom, tove], (client) =>
    client === tom ? giveOats(client) : giveAndUndoOats(client),
  );

  expect(stable.listRecords('feedLogs')).toMatchObject([{ givenBy: 'tom' }]);
});

test('a tick does not rebuild the round', () => {
  const feedings = tom.select(selectFeedings, '2027-01-09', 'morning');

  giveOats(tom);

  expect(tom.select(selectFeedings, '2027-01-09', 'morning')).toBe(feedings);
});
