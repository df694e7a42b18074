// Playwright's global setup: bundles the preview once for all workers.

import { execFileSync } from 'child_process';
import { mkdirSync } from 'fs';
import { dirname, join } from 'path';

const PROJECT_DIRECTORY = join(__dirname, '../..');

export const PREVIEW_BUNDLE_PATH = join(PROJECT_DIRECTORY, 'build/preview.js');

export default function bundlePreview(): void {
  mkdirSync(dirname(PREVIEW_BUNDLE_PATH), { recursive: true });
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--config=dev/metro.config.js',
      '--entry-file=dev/index.ts',
      '--platform=web',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${PREVIEW_BUNDLE_PATH}`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'pipe' }
  );
}
