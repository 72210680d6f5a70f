import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { json as readJson } from 'node:stream/consumers';
import { createApnsTransport } from './apnsTransport';

const PUSH = {
  token: 'abc123',
  title: 'Tom mentioned you',
  body: 'Hello',
  data: { notificationId: 'n1', stableId: 'hilltop' },
};

describe('the APNs transport', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  let server;

  afterEach(() => server.close());

  /** Returns a transport to a local HTTP/2 server, and the `requests` that the server receives. */
  async function startApns({ status = 200, reason } = {}) {
    const requests = [];
    server = createServer(async (request, response) => {
      requests.push({ headers: request.headers, payload: await readJson(request) });
      response.writeHead(status).end(reason && JSON.stringify({ reason }));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const transport = createApnsTransport({
      APNS_URL: `http://127.0.0.1:${server.address().port}`,
      APNS_KEY_ID: 'KEY1',
      APNS_TEAM_ID: 'TEAM1',
      APNS_BUNDLE_ID: 'app.forelock.mobile',
      APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    });
    return { transport, requests };
  }

  test('posts an alert with its data to the device', async () => {
    const { transport, requests } = await startApns();

    await transport.send(PUSH);

    expect(requests).toMatchObject([
      {
        headers: {
          ':path': '/3/device/abc123',
          'apns-topic': 'app.forelock.mobile',
          'apns-push-type': 'alert',
        },
        payload: {
          aps: { alert: { title: 'Tom mentioned you', body: 'Hello' } },
          body: { stableId: 'hilltop' },
        },
      },
    ]);
  });

  test('signs its provider token with ES256', async () => {
    const { transport, requests } = await startApns();

    await transport.send(PUSH);

    const [header, claims, signature] = requests[0].headers.authorization.replace('bearer ', '').split('.');
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    expect(
      verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')),
    ).toBe(true);
  });

  test('reuses its provider token', async () => {
    const { transport, requests } = await startApns();

    await transport.send(PUSH);
    await transport.send(PUSH);

    expect(requests[1].headers.authorization).toBe(requests[0].headers.authorization);
  });

  test('reports an unregistered token', async () => {
    const { transport } = await startApns({ status: 410, reason: 'Unregistered' });

    expect(await transport.send(PUSH)).toEqual({ isTokenRejected: true });
  });

  test('rejects on a server error', async () => {
    const { transport } = await startApns({ status: 503, reason: 'ServiceUnavailable' });

    await expect(transport.send(PUSH)).rejects.toThrow('APNs responded with status 503');
  });

  test('rejects when the server is down', async () => {
    const { transport } = await startApns();
    await once(server.close(), 'close');

    await expect(transport.send(PUSH)).rejects.toThrow('ECONNREFUSED');
  });
});
