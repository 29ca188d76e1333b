import { createLogger } from '../../src/logger.js';

export function createRecordingLogger() {
  const lines = [];
  const logger = createLogger({ write: (line) => lines.push(line) });
  return { logger, getLogText: () => lines.join('') };
}
