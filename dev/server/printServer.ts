import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { type Browser, chromium } from '@playwright/test';

import { getPrintServerPort } from '../ports';
import { getChromiumOptions } from './chromium';

async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await page.close();
  }
}

/** Answers a POST of HTML from the preview on `previewPort` with that HTML printed as a PDF. */
export async function startPrintServer(previewPort: number): Promise<Server> {
  const allowedOrigins = [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`];
  let browser: Promise<Browser> | undefined;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const origin = request.headers.origin ?? '';
    if (request.method !== 'POST' || !allowedOrigins.includes(origin)) {
      response.writeHead(403).end(`Only a POST from ${allowedOrigins.join(' or ')} is accepted`);
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', origin);
    // Launched on first use, so that the rest of the preview works without Chromium.
    // Playwright's SIGTERM handler would keep this process from exiting.
    browser ??= chromium.launch({ ...getChromiumOptions(), handleSIGTERM: false });
    const pdf = await printHtml(await browser, await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      console.error(error);
      response.writeHead(500).end(String(error));
    });
  });
  await once(server.listen(getPrintServerPort(previewPort), '127.0.0.1'), 'listening');
  return server;
}
