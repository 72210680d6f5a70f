import { requireExecutable } from './processes.mjs';

export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  return requireExecutable(names, 'Install Chromium, or set CHROMIUM_PATH.');
}
