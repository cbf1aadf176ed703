import path from 'node:path';

import { DEFAULT_PREVIEW_PORT } from '../ports';

export const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function printPreviewAddresses(): void {
  console.log(`Preview:          ${PREVIEW_URL}`);
  console.log(`With sample data: ${PREVIEW_URL}/?scenario=sample`);
}
