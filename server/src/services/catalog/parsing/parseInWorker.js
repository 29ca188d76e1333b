import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { assertNoIssues } from '../CatalogError.js';

const WORKER_URL = new URL('worker.js', import.meta.url);

/** Runs `parseCatalogFile` on another thread, because the largest files would block sync for seconds. */
export async function parseCatalogFileInWorker(content) {
  const [{ file, issues }] = await once(new Worker(WORKER_URL, { workerData: content }), 'message');
  assertNoIssues(issues);
  return file;
}
