import { buildHorse, buildTackItem } from '../../../test/support/factories';
import { buildCreate, buildDelete, buildUpdate } from '../records/changes';
import { iterateUnblockedMutations } from './ordering';

const editHorse = buildUpdate('horses', buildHorse(), { name: 'Bella II' });
const deleteHorse = buildDelete('horses', buildHorse());
const addSaddle = buildCreate('tackItems', 'saddle', buildTackItem());
const addBridle = buildCreate('tackItems', 'bridle', buildTackItem());

test.each([
  ['write the same record', [editHorse, deleteHorse], 1],
  ['write a record and then refer to it', [editHorse, addSaddle], 1],
  ['refer to a record and then write it', [addSaddle, deleteHorse], 1],
  ['only refer to the same record', [addSaddle, addBridle], 2],
])('unblocked count of two mutations that %s', (_description, changes, expectedCount) => {
  const mutations = changes.map((change) => ({ changes: [change] }));

  expect([...iterateUnblockedMutations(mutations)]).toHaveLength(expectedCount);
});
