import { AwsClient } from 'aws4fetch';
import { requireVariables } from '../../../src/domain/environment';
import { MEDIA_URL_LIFETIME_MS } from '../../../src/domain/media/remoteIds';

const REQUIRED_VARIABLES = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
const KEYS_PER_PAGE = 50;

function createClient(environment) {
  requireVariables(environment, REQUIRED_VARIABLES);
  return new AwsClient({
    service: 's3',
    region: environment.S3_REGION || 'us-east-1',
    accessKeyId: environment.S3_ACCESS_KEY_ID,
    secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
    retries: 2,
  });
}

/** Returns the adapter to the private S3-compatible bucket that the S3_* variables of `environment` name. */
export function createObjectStorage(environment) {
  let client;
  const getClient = () => (client ??= createClient(environment));

  function buildUrl(key, parameters) {
    const path = key.split('/').map(encodeURIComponent).join('/');
    const url = new URL(`${environment.S3_ENDPOINT.replace(/\/$/, '')}/${environment.S3_BUCKET}/${path}`);
    url.search = new URLSearchParams(parameters);
    return url.href;
  }

  async function presignUrl(key, request) {
    const parameters = { 'X-Amz-Expires': MEDIA_URL_LIFETIME_MS / 1000 };
    // Without `allHeaders` the signature omits Content-Length and Content-Type, and accepts any body.
    const aws = { signQuery: true, allHeaders: true };
    return (await getClient().sign(buildUrl(key, parameters), { ...request, aws })).url;
  }

  async function sendRequest({ key, parameters, method = 'GET', headers, allowedStatuses = [] }) {
    const response = await getClient().fetch(buildUrl(key, parameters), { method, headers });
    if (!response.ok && !allowedStatuses.includes(response.status)) {
      throw new Error(`S3 ${method} of key "${key}" failed with HTTP status ${response.status}`);
    }
    return response;
  }

  /** Remote ids contain no character that XML escapes. */
  async function listFirstKeys(prefix) {
    const parameters = { 'list-type': 2, 'max-keys': KEYS_PER_PAGE, prefix };
    const listing = await (await sendRequest({ key: '', parameters })).text();
    return [...listing.matchAll(/<Key>([^<]+)<\/Key>/g)].map(([, key]) => key);
  }

  async function removeObject(key) {
    await sendRequest({ key, method: 'DELETE', allowedStatuses: [404] });
  }

  return {
    createUploadUrl: (key, { mimeType, byteCount }) =>
      presignUrl(key, { method: 'PUT', headers: { 'Content-Type': mimeType, 'Content-Length': byteCount } }),

    createDownloadUrl: (key) => presignUrl(key, { method: 'GET' }),

    /** Resolves to the fetch Response for `key`, or for the part of it in the HTTP `range`. */
    readObject: (key, range) =>
      sendRequest({ key, headers: range ? { range } : {}, allowedStatuses: [404, 416] }),

    removeObject,

    async removePrefix(prefix) {
      let keys = await listFirstKeys(prefix);
      while (keys.length > 0) {
        await Promise.all(keys.map(removeObject));
        keys = await listFirstKeys(prefix);
      }
    },
  };
}
