import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, mkdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { pipeline } from 'node:stream/promises';

const MEDIA_DIRECTORY = 'dev/.build/media';
const CORS_HEADER_NAMES = ['Origin', 'Methods', 'Headers'].map((name) => `Access-Control-Allow-${name}`);

/** Like a presigned URL, it accepts only the type and size that its query names. */
async function storeObject({ objects, key, parameters, request, response }) {
  const { 'content-type': mimeType, 'content-length': byteCount } = request.headers;
  if (mimeType !== parameters.get('mimeType') || byteCount !== parameters.get('byteCount')) {
    response.writeHead(403).end();
    return;
  }
  const path = `${MEDIA_DIRECTORY}/${randomUUID()}`;
  await pipeline(request, createWriteStream(path));
  objects.set(key, { path, mimeType, byteCount: Number(byteCount) });
  response.end();
}

async function sendObject({ objects, key, request, response }) {
  if (!objects.has(key)) {
    response.writeHead(404).end();
    return;
  }
  const { path, mimeType, byteCount } = objects.get(key);
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(Number(range?.[2] || Infinity), byteCount - 1);
  if (start > end) {
    response.writeHead(416).end();
    return;
  }
  response.writeHead(range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'private, max-age=3600',
    'Content-Type': mimeType,
    'Content-Length': end - start + 1,
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${byteCount}` }),
  });
  await pipeline(createReadStream(path, { start, end }), response);
}

/** A key that ends in a slash removes every object under it. */
function removeObjects({ objects, key, response }) {
  for (const [storedKey, { path }] of objects) {
    if (storedKey === key || (key.endsWith('/') && storedKey.startsWith(key))) {
      objects.delete(storedKey);
      rmSync(path, { force: true });
    }
  }
  response.end();
}

const HANDLER_BY_METHOD = {
  PUT: storeObject,
  GET: sendObject,
  DELETE: removeObjects,
  OPTIONS: ({ response }) => response.end(),
};

/** Starts the server that replaces S3 in development. Its files last as long as the emulators' data. */
export async function startMediaServer({ port, host }) {
  const objects = new Map();
  const server = createServer(async (request, response) => {
    CORS_HEADER_NAMES.forEach((name) => response.setHeader(name, '*'));
    // A client that reuses an idle connection just as the server closes it would fail.
    response.setHeader('Connection', 'close');
    try {
      const { pathname, searchParams: parameters } = new URL(request.url, 'http://localhost');
      const key = decodeURIComponent(pathname.slice(1));
      await HANDLER_BY_METHOD[request.method]({ objects, key, parameters, request, response });
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(port, host), 'listening');
  rmSync(MEDIA_DIRECTORY, { recursive: true, force: true });
  mkdirSync(MEDIA_DIRECTORY, { recursive: true });

  return () => {
    server.closeAllConnections();
    server.close();
  };
}
