import { setImmediate } from 'node:timers';
import { runInTransaction } from './statements.js';

/** After a failure each task runs again alone, so that it cannot fail the others. */
function commitTasks(database, tasks) {
  try {
    const results = runInTransaction(database, () => tasks.map(({ callback }) => callback()));
    tasks.forEach(({ resolve }, index) => resolve(results[index]));
  } catch (error) {
    if (tasks.length === 1) tasks[0].reject(error);
    else for (const task of tasks) commitTasks(database, [task]);
  }
}

/**
 * Returns `runInGroupCommit(callback)`, which resolves with the synchronous callback's result once
 * it is committed. The callbacks of one event loop iteration share a transaction, and so one fsync.
 * A callback can be rolled back and run again, so it must have no effect outside `database`.
 */
export function createGroupCommit(database) {
  const tasks = [];
  return (callback) =>
    new Promise((resolve, reject) => {
      if (tasks.length === 0) setImmediate(() => commitTasks(database, tasks.splice(0)));
      tasks.push({ callback, resolve, reject });
    });
}
