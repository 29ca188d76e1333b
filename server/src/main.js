import { once } from 'node:events';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { openDatabase } from './database/openDatabase.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/createMailer.js';
import { runProgram } from './runProgram.js';
import { purgeExpiredCredentials } from './services/purge.js';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 30 * 1000;
const IDLE_CHECK_INTERVAL_MS = 100;

function schedulePurge(context) {
  function runPurge() {
    try {
      purgeExpiredCredentials(context);
    } catch (error) {
      context.logger.error({ err: error }, 'purge of expired credentials failed');
    }
  }
  runPurge();
  setInterval(runPurge, PURGE_INTERVAL_MS).unref();
}

/** Stops listening. The process ends when open requests and outgoing mail have finished. */
function stopServer(server, { database, logger }) {
  if (!server.listening) return;
  server.close(() => database.close());
  logger.info('stopping');
  // A keep-alive connection would otherwise stay open after its last response.
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => {
    logger.error(`shutdown exceeded the timeout of ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

async function startServer() {
  const config = readConfig(process.env);
  const logger = createLogger();
  const database = openDatabase(config.databasePath);
  const mailer = createMailer(config.smtpUrl);
  const context = { database, mailer, clock: systemClock, config, logger };
  const server = createApp(context).listen(config.port, config.host);
  await once(server, 'listening');

  schedulePurge(context);
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => stopServer(server, context));
  logger.info({ ...server.address(), databasePath: config.databasePath }, 'listening');
  if (!config.smtpUrl) logger.warn('SMTP_URL is not set: reset and invitation mail cannot be sent');
}

await runProgram(startServer);
