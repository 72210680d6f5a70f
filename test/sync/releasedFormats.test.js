// Each directory of test/fixtures holds what one release stored. A fixture is never edited.
import { readdirSync, readFileSync } from 'node:fs';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';
import { parseRecords } from '../../src/domain/records/records';
import { selectDraft, selectOutbox } from '../../src/store/chat/selectors';
import { selectUploadCount } from '../../src/store/media/selectors';
import { selectPromptedConflict, selectRejections } from '../../src/store/mutations/selectors';
import { selectConfirmedRecords } from '../../src/store/records/selectors';
import { keepMyChanges } from '../../src/store/slices/mutationQueue';
import { selectAppearance } from '../../src/store/slices/preferences';
import { launchClient } from '../support/client';
import { createMemoryServer } from '../support/fakes/memoryServer';
import { createMemoryStorage } from '../support/fakes/memoryStorage';
import { createMemoryDevice, getMemoryAccount } from '../support/memoryStable';

describe.each(readdirSync('test/fixtures'))('the data of release %s', (release) => {
  const readEntries = (fileName) =>
    Object.entries(JSON.parse(readFileSync(`test/fixtures/${release}/${fileName}`, 'utf8')));
  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  const listDocuments = (collection) => server.getDocuments({ path: `stables/hilltop/${collection}` });
  let server;
  let client;

  beforeEach(async () => {
    server = createMemoryServer();
    readEntries('firestore.json').forEach(([path, fields]) => server.setDocument(path, fields));
    const device = createMemoryDevice(server);
    device.services.storage = createMemoryStorage(readEntries('phoneStorage.json'));
    await device.services.auth.signIn(getMemoryAccount('anna'));
    await device.setOnline(false);
    client = await launchClient(device);
    await client.waitForStable();
  });

  test.each(COLLECTION_NAMES)('has Firestore documents in %s that parse whole', (collection) => {
    const documents = listDocuments(collection);

    expect(documents).not.toEqual([]);
    expect(parseRecords(collection, documents)).toMatchObject(documents);
  });

  test.each(COLLECTION_NAMES)('has a cache of %s that opens offline', (collection) => {
    expect(indexById(client.select(selectConfirmedRecords, collection))).toMatchObject(
      indexById(listDocuments(collection)),
    );
  });

  test('keeps the rejected edit', () => {
    expect(client.select(selectRejections)).toMatchObject([
      { changes: [{ changedFields: { size: '18 in' } }] },
    ]);
  });

  test('keeps the chat draft', () => {
    expect(client.select(selectDraft, 'stable').text).toBe('Draft message');
  });

  test('keeps the appearance', () => {
    expect(client.select(selectAppearance)).toBe('dark');
  });

  test('sends everything that was queued', async () => {
    client.dispatch(keepMyChanges(client.select(selectPromptedConflict)));

    await client.setOnline(true);

    await client.waitForState((state) => selectUploadCount(state) + selectOutbox(state).length === 0);
    await client.waitForEmptyQueue();
    const expectDocument = (collection, fields) =>
      expect(listDocuments(collection)).toContainEqual(expect.objectContaining(fields));
    expectDocument('horses', { colour: 'Dark bay' });
    expectDocument('notes', { text: 'Queued note' });
    expectDocument('media', { horseId: 'casimir', uploadState: 'uploaded' });
    expectDocument('tasks', { status: 'done' });
    expectDocument('messages', { text: 'Unsent message' });
  });
});
