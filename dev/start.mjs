// `npm run dev`: the seeded server and Metro. The server stops when Metro exits.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { DEV_ACCOUNTS, DEV_PASSWORD } from './server/accounts.mjs';
import { startDevServer } from './server/devServer.mjs';
import { FAULT_MODES } from './server/faultModes.mjs';

const { HOST = '0.0.0.0', PORT = '4000', METRO_PORT = '8081' } = process.env;

function findPhoneHost() {
  if (HOST !== '0.0.0.0') return HOST;
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1'
  );
}

const databasePath = path.join(import.meta.dirname, 'data/soleira.db');
const server = await startDevServer({ host: HOST, port: Number(PORT), databasePath });
const phoneHost = findPhoneHost();

console.log(`
Soleira
  Preview       http://127.0.0.1:${METRO_PORT}/preview.html
  Back office   ${server.url}/admin
  Phone         http://${phoneHost}:${METRO_PORT} in a development build
  Server mode   curl -X POST ${server.url}/dev/mode/MODE (${Object.keys(FAULT_MODES).join(', ')})

Test logins, password ${DEV_PASSWORD}
  ${DEV_ACCOUNTS.rep.email}   rep with a month of work
  ${DEV_ACCOUNTS.newRep.email}   rep with nothing
  ${DEV_ACCOUNTS.supervisor.email}   supervisor
  ${DEV_ACCOUNTS.admin.email}    back office

Delete dev/data to reseed. Ctrl-C stops everything.
`);

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const metro = spawn(
  process.execPath,
  [expoCliPath, 'start', '--dev-client', '--port', METRO_PORT],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: `http://${phoneHost}:${PORT}`,
      EXPO_PUBLIC_PREVIEW_API_URL: server.url,
      EXPO_PUBLIC_FOLDER: 'dev/live',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill(signal));

const [exitCode] = await once(metro, 'exit');
await server.close();
process.exitCode = exitCode ?? 0;
