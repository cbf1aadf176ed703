import concurrently from 'concurrently';

import {
  EXPO_ENVIRONMENT,
  PREVIEW_DIRECTORY,
  PREVIEW_PORT,
  printPreviewAddresses,
} from '../dev/server/environment';
import { startPrintServer } from '../dev/server/printServer';

const PHONE_PORT = Number(process.env.PHONE_PORT ?? 8081);

// Headless mode skips the QR code and the download of React Native DevTools.
const HEADLESS_ENVIRONMENT = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };

async function startDevServers(): Promise<void> {
  await startPrintServer(PREVIEW_PORT);
  console.log(`Metro for the phone: http://localhost:${PHONE_PORT}`);
  printPreviewAddresses();

  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --port ${PHONE_PORT}`,
        env: process.stdout.isTTY ? EXPO_ENVIRONMENT : HEADLESS_ENVIRONMENT,
        // Raw mode gives Expo the terminal, for its QR code and key commands.
        raw: true,
      },
      {
        name: 'preview',
        command: `expo start --localhost --port ${PREVIEW_PORT}`,
        cwd: PREVIEW_DIRECTORY,
        env: HEADLESS_ENVIRONMENT,
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

void startDevServers();
