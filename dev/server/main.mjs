import { parseArgs } from 'node:util';

import { startDevServer } from './devServer.mjs';

const { values } = parseArgs({ options: { port: { type: 'string', default: '4000' } } });
const { url } = await startDevServer({ port: Number(values.port) });
console.log(`Seeded in-memory server at ${url}`);
