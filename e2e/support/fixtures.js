import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';
import serveStatic from 'serve-static';

import { startDevServer } from '../../dev/server/devServer.mjs';

export { expect } from '@playwright/test';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../output/preview');

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
export const test = baseTest.extend({
  /** The address of the output of `npm run build:preview`. */
  async previewUrl({}, provide) {
    const serveFile = serveStatic(PREVIEW_DIRECTORY);
    const fileServer = http.createServer((request, response) =>
      serveFile(request, response, () => response.writeHead(404).end()),
    );
    await once(fileServer.listen(0, '127.0.0.1'), 'listening');
    await provide(`http://127.0.0.1:${fileServer.address().port}`);
    fileServer.close();
    fileServer.closeAllConnections();
  },

  /** The real server, freshly seeded for each test. */
  async server({}, provide) {
    const server = await startDevServer();
    await provide(server);
    await server.close();
  },

  /** Opens the app in `page`. `parameters` configure the preview's stand-ins. */
  async openApp({ page, previewUrl, server }, provide) {
    await provide((parameters) =>
      page.goto(`${previewUrl}/?${new URLSearchParams({ apiUrl: server.url, ...parameters })}`),
    );
  },
});
