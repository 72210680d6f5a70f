import { updateOffspring } from '../../functions/src/horses/updateOffspring';
import * as factories from '../support/factories';
import { seedCollections, switchToIsolatedProject } from '../support/isolatedProject';

beforeAll(switchToIsolatedProject);

test('renaming a parent updates the copy in its offspring', async () => {
  const record = factories.buildHorse({ name: 'Bella Donna' });
  const foal = factories.buildHorse({ id: 'foal', damId: 'bella', damName: 'Bella' });
  const { stableId, getRecord } = await seedCollections({ horses: [record, foal] });

  await updateOffspring({ stableId, record, previousRecord: factories.buildHorse() });

  expect((await getRecord('horses', 'foal')).damName).toBe('Bella Donna');
});
