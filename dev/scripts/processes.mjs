import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const { projectId, ports } = JSON.parse(readFileSync('dev/backendConfig.json', 'utf8'));

const TOOL_ENVIRONMENT = {
  // firebase-admin otherwise probes a cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  // Function discovery otherwise listens on all interfaces.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The emulator starts one process per concurrent call.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Returns the path of the first of `names` on PATH. Without one it prints `installHint` and exits. */
export function requireExecutable(names, installHint) {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = names
    .flatMap((name) => directories.map((directory) => path.resolve(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    console.error(`${names[0]} was not found on PATH. ${installHint}`);
    process.exit(1);
  }
  return executablePath;
}

export function startProcess(command, parameters, { env, ...spawnOptions } = {}) {
  return spawn(command, parameters, {
    stdio: 'inherit',
    env: { ...process.env, ...TOOL_ENVIRONMENT, ...env },
    ...spawnOptions,
  });
}

function hasExited(childProcess) {
  return childProcess.exitCode !== null || childProcess.signalCode !== null;
}

/** Resolves to the exit code. */
export async function waitForExit(childProcess) {
  if (!hasExited(childProcess)) {
    await once(childProcess, 'exit');
  }
  return childProcess.exitCode ?? 1;
}

export function stopProcess(childProcess) {
  childProcess.kill('SIGINT');
  return waitForExit(childProcess);
}

export function isPortOpen(port) {
  return new Promise((resolve) => {
    const socket = connect({ port, host: 'localhost' }, () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
    socket.resume();
  });
}

export async function waitForPort(port, childProcess) {
  while (!(await isPortOpen(port))) {
    if (hasExited(childProcess)) {
      throw new Error(`${childProcess.spawnfile} exited before it opened port ${port}`);
    }
    await sleep(250);
  }
}

/** Runs `main(addCleanup)`, then the cleanups in reverse order, also after Ctrl-C, and exits with its result. */
export async function runScript(main) {
  const cleanups = [];
  const interruption = new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => resolve(130))),
  );
  const exitCode = await Promise.race([main((cleanup) => cleanups.unshift(cleanup)), interruption]).catch(
    (error) => {
      console.error(error.message);
      return 1;
    },
  );
  for (const cleanup of cleanups) {
    await cleanup();
  }
  process.exit(exitCode);
}
