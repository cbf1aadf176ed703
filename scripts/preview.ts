import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import {
  EXPO_ENVIRONMENT,
  PREVIEW_DIRECTORY,
  PREVIEW_PORT,
  printPreviewAddresses,
} from '../dev/server/environment';
import { startPrintServer } from '../dev/server/printServer';

async function servePreview(): Promise<void> {
  execSync('expo export --platform web', {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
  await startPrintServer(PREVIEW_PORT);
  const serveFile = sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true, etag: true });
  await once(createServer(serveFile).listen(PREVIEW_PORT, '127.0.0.1'), 'listening');
  printPreviewAddresses();
}

void servePreview();
