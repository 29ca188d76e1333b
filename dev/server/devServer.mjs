import { once } from 'node:events';
import http from 'node:http';

import { createApp } from '../../server/src/app.js';
import { systemClock } from '../../server/src/clock.js';
import { openDatabase } from '../../server/src/database/openDatabase.js';
import { listUserIds } from '../../server/src/repositories/users.js';
import { FAULT_MODES } from './faultModes.mjs';
import { createMailCatcher } from './mailCatcher.mjs';
import { seedDatabase } from './seed/seedDatabase.mjs';

// The preview runs on another origin. A phone needs none of these headers.
const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type, Server-Epoch'],
  ['Access-Control-Expose-Headers', 'Server-Epoch'],
]);

/** Starts the real server, seeded if its database is empty, behind the `/dev` control routes. */
export async function startDevServer({
  host = '127.0.0.1',
  port = 0,
  databasePath = ':memory:',
} = {}) {
  const server = http.createServer().listen(port, host);
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const context = {
    database: openDatabase(databasePath),
    mailer: createMailCatcher(),
    clock: systemClock,
    config: { publicUrl: url, mailFrom: 'soleira@example.com' },
  };
  if (listUserIds(context.database).length === 0) await seedDatabase(context);
  const app = createApp(context);
  let mode = 'normal';

  server.on('request', (request, response) => {
    response.setHeaders(CORS_HEADERS);
    const requestedMode = request.url.replace('/dev/mode/', '');
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (request.method === 'POST' && Object.hasOwn(FAULT_MODES, requestedMode)) {
      mode = requestedMode;
      response.end(`mode is ${mode}\n`);
    } else if (request.url === '/dev/mail') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(context.mailer.messages));
    } else {
      FAULT_MODES[mode](request, response, () => app(request, response));
    }
  });

  return {
    url,
    context,
    setMode(name) {
      mode = name;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      context.database.close();
    },
  };
}
