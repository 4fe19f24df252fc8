import { chromium } from 'playwright-core';
import which from 'which';

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('Put chromium on your PATH, or set CHROMIUM_PATH to Chromium or Chrome.');
  }
  return chromium.launch({ executablePath });
}
