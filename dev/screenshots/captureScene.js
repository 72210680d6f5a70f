import { getStorageState, openApp, removeCache, VIEWPORTS } from './appSession';
import { listControlProblems } from './controlProblems';
import { doubleTextSize } from './largeText';
import { runSteps } from './steps';

const SETTLE_DELAY_MS = 450;

const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: VIEWPORTS.phone },
  { suffix: 'dark', colorScheme: 'dark', viewport: VIEWPORTS.phone },
];
const MAIN_STATE_VARIANTS = [
  ...VARIANTS,
  { suffix: 'small', colorScheme: 'light', viewport: VIEWPORTS.small },
  { suffix: 'tablet', colorScheme: 'light', viewport: VIEWPORTS.tablet },
  { suffix: 'large-text', colorScheme: 'light', viewport: VIEWPORTS.phone, hasLargeText: true },
];

async function openScene({ browser, account, isFirstLoad }) {
  const storageState = account ? await getStorageState(browser, account) : undefined;
  return isFirstLoad
    ? openApp(browser, { storageState: removeCache(storageState), isFirestoreStalled: true })
    : openApp(browser, { storageState });
}

async function printPageErrors(page, sceneName) {
  const consoleErrors = (await page.consoleMessages())
    .filter((message) => ['error', 'warning'].includes(message.type()))
    .map((message) => message.text());
  const messages = [...(await page.pageErrors()).map(String), ...consoleErrors];
  // Offline and invalid-input scenes make requests fail on purpose.
  for (const message of new Set(messages.filter((text) => !text.startsWith('Failed to load resource')))) {
    console.error(`Scene ${sceneName} logged: ${message.slice(0, 500)}`);
  }
}

/** Runs `scene` and returns the paths of its screenshots. */
export async function captureScene({ browser, demo, scene }) {
  const account = scene.getAccount ? await scene.getAccount(demo) : demo.accounts.owner;
  const app = await openScene({ browser, account, isFirstLoad: scene.isFirstLoad });
  const imagePaths = [];
  try {
    await runSteps(app.page, scene.steps, { ...demo, account });
    await app.waitForRequests();
    for (const { suffix, colorScheme, viewport, hasLargeText } of scene.isMainState
      ? MAIN_STATE_VARIANTS
      : VARIANTS) {
      await app.page.emulateMedia({ colorScheme });
      await app.setViewport(viewport);
      await app.page.waitForTimeout(SETTLE_DELAY_MS);
      if (viewport === VIEWPORTS.phone && colorScheme === 'dark') {
        const problems = await app.page.evaluate(listControlProblems);
        problems.forEach((problem) => console.error(`Scene ${scene.name}: ${problem}`));
      }
      if (hasLargeText) {
        await app.page.evaluate(doubleTextSize);
        await app.page.waitForTimeout(SETTLE_DELAY_MS);
      }
      imagePaths.push(`screenshots/${scene.name}.${suffix}.png`);
      await app.page.screenshot({ path: imagePaths.at(-1) });
    }
    return imagePaths;
  } catch (error) {
    await app.page.screenshot({ path: `screenshots/${scene.name}.failed.png` });
    throw error;
  } finally {
    await printPageErrors(app.page, scene.name);
    await app.page.context().close();
  }
}
