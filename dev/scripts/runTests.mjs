import { ensureBackend } from './backend.mjs';
import { findChromium } from './chromium.mjs';
import { runScript, startProcess, stopProcess, waitForExit } from './processes.mjs';

await runScript(async (addCleanup) => {
  const env = { CHROMIUM_PATH: findChromium() };
  await ensureBackend(addCleanup);
  const jest = startProcess(
    'node_modules/.bin/jest',
    [...process.argv.slice(2), '--ignoreProjects', 'storage'],
    { env },
  );
  addCleanup(() => stopProcess(jest));
  return waitForExit(jest);
});
