import { chromium } from 'playwright-core';

/** Launches the headless Chromium at CHROMIUM_PATH, which the npm scripts set. */
export function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
    args: ['--disable-gpu', '--disable-quic'],
  });
}
