// The entry point of the thread that `parseCatalogFileInWorker` starts.
import { parentPort, workerData } from 'node:worker_threads';
import { CatalogError } from '../CatalogError.js';
import { parseCatalogFile } from './catalogFile.js';

try {
  parentPort.postMessage({ file: await parseCatalogFile(Buffer.from(workerData)), issues: [] });
} catch (error) {
  // An error loses its class between threads.
  if (!(error instanceof CatalogError)) throw error;
  parentPort.postMessage({ issues: error.issues });
}
