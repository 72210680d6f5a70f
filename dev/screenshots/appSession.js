import { LISTENED_COLLECTION_NAMES } from '../../src/domain/records/collections';
import backendConfig from '../backendConfig.json';
import { runSteps, signIn } from './steps';

export const VIEWPORTS = {
  phone: { size: { width: 390, height: 844 }, insets: { top: 50, bottom: 30 } },
  small: { size: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  tablet: { size: { width: 1080, height: 810 }, insets: { top: 24, bottom: 20 } },
};

const STEP_TIMEOUT_MS = 30_000;
const REQUEST_WAIT_MS = 8000;
const FIRST_BUNDLE_TIMEOUT_MS = 400_000;
const storageStatesByEmail = new Map();

/** Returns a function that resolves once no callable or photo has been loading for a moment. */
function trackRequests(page) {
  const { functions, media } = backendConfig.ports;
  const pendingRequests = new Set();
  page.on('request', (request) => {
    if ([functions, media].includes(Number(new URL(request.url()).port)) && request.method() !== 'PUT') {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitForRequests() {
    const deadline = Date.now() + REQUEST_WAIT_MS;
    let idlePollCount = 0;
    while (idlePollCount < 3 && Date.now() < deadline) {
      await page.waitForTimeout(100);
      idlePollCount = pendingRequests.size === 0 ? idlePollCount + 1 : 0;
    }
  };
}

/** Opens the preview in a new browser context. Returns `{ page, setViewport, waitForRequests }`. */
export async function openApp(browser, { storageState, isFirestoreStalled } = {}) {
  const context = await browser.newContext({
    storageState,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/London',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  // Without its sockets to Metro, the page does not reload when a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  if (isFirestoreStalled) {
    await page.route(
      (url) => url.port === String(backendConfig.ports.firestore),
      () => {},
    );
  }

  const waitForRequests = trackRequests(page);
  const devTools = await context.newCDPSession(page);
  async function setViewport({ size, insets }) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
  }

  await setViewport(VIEWPORTS.phone);
  await page.goto(`http://localhost:${backendConfig.ports.preview}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  return { page, setViewport, waitForRequests };
}

function hasStoredCursors(cursorCount) {
  const cursorsKey = Object.keys(localStorage).find((key) => key.endsWith('/cursors'));
  const memberships = JSON.parse(localStorage.getItem('forelock/device/session'))?.value.memberships;
  return cursorsKey
    ? Object.keys(JSON.parse(localStorage.getItem(cursorsKey)).value.cursors).length >= cursorCount
    : memberships && Object.keys(memberships).length === 0;
}

/** Returns the browser storage of a phone on which `account` has signed in and loaded its stable. */
export async function getStorageState(browser, account) {
  if (!storageStatesByEmail.has(account.email)) {
    const app = await openApp(browser);
    await runSteps(app.page, signIn(account));
    await app.page.waitForFunction(hasStoredCursors, LISTENED_COLLECTION_NAMES.length);
    storageStatesByEmail.set(account.email, await app.page.context().storageState());
    await app.page.context().close();
  }
  return storageStatesByEmail.get(account.email);
}

/** Returns `storageState` without the cached records. */
export function removeCache(storageState) {
  const origins = storageState.origins.map((origin) => ({
    ...origin,
    localStorage: origin.localStorage.filter(({ name }) => !name.includes('/stables/')),
  }));
  return { ...storageState, origins };
}
