import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startBackend } from './backend.mjs';
import { startExpo } from './preview.mjs';
import { runScript, waitForExit } from './processes.mjs';
import { runBundled } from './runBundled.mjs';

function getLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error('--lan needs a network interface with an IPv4 address');
  }
  return lanInterface.address;
}

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
}

await runScript(async (addCleanup) => {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
  });
  const lanHost = values.lan ? getLanHost() : undefined;

  console.log('Starting the emulators…');
  await startBackend({ addCleanup, host: lanHost, onMail: printMail, onAuthLink: console.log });
  const seedExitCode = await runBundled('dev/seed/index.js', { addCleanup, env: { BACKEND_HOST: lanHost } });
  if (seedExitCode !== 0) {
    return seedExitCode;
  }
  console.log('Backend ready');

  // Without Expo, only Ctrl-C ends the script.
  return values['backend-only'] ? new Promise(() => {}) : waitForExit(startExpo({ addCleanup, lanHost }));
});
