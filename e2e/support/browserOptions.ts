import { existsSync } from 'node:fs';

import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
    MACOS_PATHS.find(existsSync);
  if (!chromiumPath)
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return chromiumPath;
}

export const launchOptions = { executablePath: findChromiumPath() };

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export const phoneContextOptions = {
  baseURL: `http://localhost:${PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
