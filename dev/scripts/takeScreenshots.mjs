import { ensureBackend } from './backend.mjs';
import { findChromium } from './chromium.mjs';
import { startExpo } from './preview.mjs';
import { isPortOpen, ports, runScript, waitForPort } from './processes.mjs';
import { runBundled } from './runBundled.mjs';

await runScript(async (addCleanup) => {
  const env = { CHROMIUM_PATH: findChromium() };
  await ensureBackend(addCleanup);
  if (!(await isPortOpen(ports.preview))) {
    await waitForPort(ports.preview, startExpo({ addCleanup, stdio: 'ignore' }));
  }
  return runBundled('dev/screenshots/index.js', { addCleanup, parameters: process.argv.slice(2), env });
});
