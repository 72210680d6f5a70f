import { createWriteStream, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { context as createBuildContext } from 'esbuild';
import { BUNDLE_OPTIONS, functionsPackage } from '../../functions/bundleOptions.mjs';
import { startMailSink } from '../servers/mailSink.mjs';
import { startMediaServer } from '../servers/mediaServer.mjs';
import { isPortOpen, ports, projectId, requireExecutable, startProcess, stopProcess } from './processes.mjs';

const FUNCTIONS_DIRECTORY = 'dev/functions/lib';
const LOG_PATH = 'dev/.build/emulators.log';
const LOOPBACK_HOST = '127.0.0.1';
const ALL_INTERFACES_HOST = '0.0.0.0';

async function watchFunctionsBundle() {
  mkdirSync(FUNCTIONS_DIRECTORY, { recursive: true });
  writeFileSync(
    `${FUNCTIONS_DIRECTORY}/package.json`,
    JSON.stringify({ ...functionsPackage, name: 'dev-functions', main: 'index.js' }),
  );
  const buildContext = await createBuildContext({
    ...BUNDLE_OPTIONS,
    entryPoints: ['dev/functions/index.js'],
    outdir: FUNCTIONS_DIRECTORY,
  });
  await buildContext.rebuild();
  await buildContext.watch();
  return () => buildContext.dispose();
}

/** The Firebase CLI takes hosts only from its config file, which must be in the project root. */
function writeConfigForHost(host) {
  if (host === LOOPBACK_HOST) {
    return 'firebase.dev.json';
  }
  writeFileSync(
    'firebase.lan.json',
    readFileSync('firebase.dev.json', 'utf8').replaceAll(LOOPBACK_HOST, ALL_INTERFACES_HOST),
  );
  return 'firebase.lan.json';
}

function waitForEmulators(emulators) {
  return new Promise((resolve, reject) => {
    createInterface({ input: emulators.stdout }).on(
      'line',
      (line) => line.includes('All emulators ready') && resolve(),
    );
    emulators.on('exit', (exitCode) =>
      reject(new Error(`The emulators exited with code ${exitCode}. See ${LOG_PATH}.`)),
    );
  });
}

/** Starts the emulators and the local servers, reachable at `host`. Each stop function goes to `addCleanup`. */
export async function startBackend({ addCleanup, host = LOOPBACK_HOST, onMail, onAuthLink }) {
  requireExecutable(['java'], 'Install Java 17 or later.');
  requireExecutable(['firebase'], 'Install it with: npm install --global firebase-tools@14');

  mkdirSync('dev/.build', { recursive: true });
  addCleanup(await watchFunctionsBundle());
  addCleanup(await startMailSink({ port: ports.smtp, onMail }));
  addCleanup(
    await startMediaServer({ port: ports.media, host: host === LOOPBACK_HOST ? host : ALL_INTERFACES_HOST }),
  );

  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      projectId,
      '--config',
      writeConfigForHost(host),
    ],
    // Detached, so that Ctrl-C reaches the CLI once. A second signal makes it abandon its Java process.
    { stdio: ['ignore', 'pipe', 'inherit'], detached: true, env: { BACKEND_HOST: host } },
  );
  addCleanup(() => stopProcess(emulators));
  emulators.stdout.pipe(createWriteStream(LOG_PATH));
  // The Auth emulator logs verification and password reset links in place of sending mail.
  createInterface({ input: emulators.stdout }).on(
    'line',
    (line) => line.includes('follow this link') && onAuthLink?.(line),
  );
  await waitForEmulators(emulators);
}

/** Starts the backend unless `npm run dev:backend` is already running. */
export async function ensureBackend(addCleanup) {
  if (!(await isPortOpen(ports.functions))) {
    await startBackend({ addCleanup });
  }
}
