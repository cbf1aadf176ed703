import type { Page } from '@playwright/test';

import { getPrintServerUrl } from '../../../dev/ports';
import { PREVIEW_PORT, PREVIEW_URL } from '../../../dev/server/environment';

interface RequestSummary {
  method: string;
  url: string;
  resourceType: string;
}

/** The bundles, fonts and sql.js, from the production build or from Metro. */
const ASSET_PATH_PATTERN = /^\/(assets\/|_expo\/|favicon\.ico$)|\.bundle$/;

export function isAllowedRequest({ method, url, resourceType }: RequestSummary): boolean {
  const { protocol, origin, pathname } = new URL(url);
  if (protocol === 'blob:' || protocol === 'data:') return true;
  if (url === getPrintServerUrl(PREVIEW_PORT)) return true;
  const isAsset = resourceType === 'document' || ASSET_PATH_PATTERN.test(pathname);
  return origin === PREVIEW_URL && method === 'GET' && isAsset;
}

/** Returns a list that collects each console error, uncaught exception and foreign request. */
export function watchPageEvents(page: Page): string[] {
  const violations: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
  });
  page.on('pageerror', (error) => violations.push(`Uncaught exception: ${error.message}`));
  page.on('request', (request) => {
    const [method, url, resourceType] = [request.method(), request.url(), request.resourceType()];
    if (!isAllowedRequest({ method, url, resourceType }))
      violations.push(`Request: ${method} ${url}`);
  });
  page.on('websocket', (socket) => {
    // Metro's hot reloading connects to the preview's own port.
    const isOwnHost = new URL(socket.url()).host === new URL(PREVIEW_URL).host;
    if (!isOwnHost) violations.push(`WebSocket: ${socket.url()}`);
  });
  return violations;
}
