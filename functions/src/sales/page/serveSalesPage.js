import { error as logError } from 'firebase-functions/logger';
import { FONTS } from './fonts';
import { LISTING_ROUTES, sendNotFound } from './listingRoutes';
import { readSale } from './readSale';
import { sendMessage } from './sendPage';

// The address is unlisted, so it is kept from search engines and from the sites that a buyer visits next.
const COMMON_HEADERS = {
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function sendFont(response, { base64 }) {
  response.set({ 'Content-Type': 'font/woff2', 'Cache-Control': 'public, max-age=31536000, immutable' });
  response.send(Buffer.from(base64, 'base64'));
}

async function routeRequest(context) {
  const { request, response, basePath } = context;
  const font = FONTS.find(({ fileName }) => request.path === `/fonts/${fileName}`);
  if (font) {
    sendFont(response, font);
    return;
  }

  const [, slug, subpath] = /^\/?([^/]*)(.*)$/.exec(request.path);
  const requestMethod = request.method === 'HEAD' ? 'GET' : request.method;
  const route = LISTING_ROUTES.find(
    ({ method, pattern }) => method === requestMethod && pattern.test(subpath),
  );
  const sale = route && (await readSale(slug));
  if (!sale) {
    sendNotFound(context);
    return;
  }
  await route.handleRequest(
    { ...context, sale, pagePath: `${basePath}/${slug}` },
    route.pattern.exec(subpath),
  );
}

/** Answers every request under `publicBaseUrl`: pages, their media and fonts, and enquiries. */
export async function serveSalesPage({ request, response, objectStorage, publicBaseUrl }) {
  const { origin, pathname } = new URL(publicBaseUrl);
  const context = { request, response, objectStorage, origin, basePath: pathname === '/' ? '' : pathname };
  response.set(COMMON_HEADERS);
  try {
    await routeRequest(context);
  } catch (error) {
    logError(`${request.method} of path "${request.path}" failed`, error);
    sendMessage(context, {
      status: 503,
      title: 'Something went wrong',
      text: 'The fault is on our side. Please go back and try again in a minute.',
      quote: request.body?.message,
    });
  }
}
