import { once } from 'node:events';
import { createServer } from 'node:http';
import { addCleanup } from '../../../test/support/setup/cleanup';
import { createObjectStorage } from './objectStorage';

test('the first use names the missing configuration', async () => {
  const objectStorage = createObjectStorage({ S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'id' });

  await expect(objectStorage.createDownloadUrl('key')).rejects.toThrow(
    'Missing environment variables: S3_ENDPOINT, S3_SECRET_ACCESS_KEY',
  );
});

test.each(['readObject', 'removeObject', 'removePrefix'])(
  '%s rejects while the S3 server is down',
  async (methodName) => {
    const server = createServer((_request, response) => response.writeHead(503).end());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    addCleanup(() => server.close());
    const objectStorage = createObjectStorage({
      S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
      S3_BUCKET: 'media',
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'secret',
    });

    await expect(objectStorage[methodName]('hilltop/')).rejects.toThrow('failed with HTTP status 503');
  },
);
