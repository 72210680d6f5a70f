import { ports, startProcess, stopProcess } from './processes.mjs';

/** Starts Expo on the development entry. */
export function startExpo({ addCleanup, lanHost, stdio = 'inherit' }) {
  const isInteractive = stdio === 'inherit' && process.stdout.isTTY;
  const expo = startProcess(
    'node_modules/.bin/expo',
    ['start', 'dev', '--port', String(ports.preview), lanHost ? '--lan' : '--localhost'],
    {
      stdio,
      env: { EXPO_PUBLIC_BACKEND_HOST: lanHost, EXPO_UNSTABLE_HEADLESS: isInteractive ? undefined : '1' },
    },
  );
  addCleanup(() => stopProcess(expo));
  return expo;
}
