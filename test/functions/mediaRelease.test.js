import { releaseAttachment, releaseMedia } from '../../functions/src/media/releaseMedia';
import * as factories from '../support/factories';
import { seedCollections, switchToIsolatedProject } from '../support/isolatedProject';

beforeAll(switchToIsolatedProject);

test.each([
  ['notes', factories.buildNote({ mediaId: 'photo' })],
  ['messages', factories.buildMessage({ mediaId: 'photo' })],
  ['horses', factories.buildHorse({ photoIds: ['photo'] })],
  ['saleListings', factories.buildSaleListing({ mediaIds: ['photo'] })],
])('a released photo survives while a record of %s shows it', async (collection, record) => {
  const { stableId, getRecord } = await seedCollections({
    media: [factories.buildMedia({ id: 'photo' })],
    [collection]: [record],
  });

  await releaseMedia({ stableId, scopes: ['horse:bella'], previousIds: ['photo'], currentIds: [] });

  expect((await getRecord('media', 'photo')).deleted).toBe(false);
});

test('a note that names a photo of another horse cannot release it', async () => {
  const photo = factories.buildMedia({ id: 'photo', scope: 'horse:casimir', horseId: 'casimir' });
  const { stableId, getRecord } = await seedCollections({ media: [photo] });

  await releaseAttachment({
    stableId,
    record: factories.buildNote(),
    previousRecord: factories.buildNote({ mediaId: 'photo' }),
  });

  expect((await getRecord('media', 'photo')).deleted).toBe(false);
});
