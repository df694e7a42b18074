// Locates and configures the browser that the e2e tests drive.

import { existsSync } from 'fs';

const INSTALLATION_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

const DISABLED_FEATURES = [
  // The browser's own interface, which costs a second of CPU time per phone.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // From Playwright's list, which a second --disable-features replaces.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGUMENTS = [
  // Only the map uses the software WebGL renderer.
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];

/** Undefined selects the build that `npx playwright install chromium` downloads. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? INSTALLATION_PATHS.find(existsSync);
}
