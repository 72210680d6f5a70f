import { error as logError } from 'firebase-functions/logger';
import { sendMessage } from './sendPage';
import { serveSalesPage } from './serveSalesPage';

// These two modules import templates and fonts, which only the bundler loads.
jest.mock('./sendPage', () => ({ sendMessage: jest.fn() }));
jest.mock('./fonts', () => ({ FONTS: [] }));
jest.mock('./readSale', () => ({ readSale: async () => ({ stableId: 'hilltop' }) }));
jest.mock('../listingRecords', () => ({ readPublicMedia: async () => [{ kind: 'photo' }] }));
jest.mock('firebase-functions/logger');

describe('with the S3 server down', () => {
  const storageError = new Error('ECONNREFUSED');

  beforeAll(async () => {
    await serveSalesPage({
      request: { method: 'GET', path: '/bella-1a2b/media/cover', get: () => undefined },
      response: { set: () => {} },
      objectStorage: { readObject: () => Promise.reject(storageError) },
      publicBaseUrl: 'https://sales.example',
    });
  });

  test('a photo gets status 503', () => {
    expect(sendMessage).toHaveBeenCalledWith(expect.anything(), expect.objectContaining({ status: 503 }));
  });

  test('the cause is logged', () => {
    expect(logError).toHaveBeenCalledWith('GET of path "/bella-1a2b/media/cover" failed', storageError);
  });
});
