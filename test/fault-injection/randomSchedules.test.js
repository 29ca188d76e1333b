import fc from 'fast-check';

import { startModelServer } from './model/server';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary } from './scheduleArbitrary';

const TIMEOUT_PER_RUN_MS = 10_000;

function readIntegerVariable(name, defaultValue) {
  const text = process.env[name];
  if (!text) return defaultValue;
  if (!/^-?\d+$/.test(text)) throw new Error(`${name} must be an integer, received ${text}`);
  return Number(text);
}

const seed = readIntegerVariable('RANDOM_SEED', 1);
const runCount = readIntegerVariable('RUN_COUNT', 40);
if (runCount < 1) throw new Error(`RUN_COUNT must be at least 1, received ${runCount}`);

function reportFailure(details) {
  if (!details.failed) return;
  const command = `RANDOM_SEED=${seed} RUN_COUNT=${details.numRuns} npm run test:fault-injection`;
  const steps = details.counterexample[0].map((step) => JSON.stringify(step));
  throw new Error([`Reproduce: ${command}`, ...steps, details.errorInstance.stack].join('\n'));
}

test(
  `the five guarantees hold in ${runCount} random schedules with RANDOM_SEED=${seed}`,
  async () => {
    const server = await startModelServer();
    const property = fc.asyncProperty(scheduleArbitrary, (steps) => runSchedule(server, steps));

    await fc.assert(property, { seed, numRuns: runCount, reporter: reportFailure });
  },
  // Timers overflow above 2 ** 31 - 1 ms. The minimum leaves time to shrink a failing schedule.
  Math.min(Math.max(runCount, 100) * TIMEOUT_PER_RUN_MS, 2 ** 31 - 1),
);
