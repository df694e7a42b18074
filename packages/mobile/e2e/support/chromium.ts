// Locates the browser that the e2e tests drive.

import { existsSync } from 'fs';

const INSTALLATION_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

/** Undefined selects the build that `npx playwright install chromium` downloads. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? INSTALLATION_PATHS.find(existsSync);
}
