import { UsageError } from './errors.js';

/**
 * Runs an entry point and exits with status 1 if it fails. Errors with a `code` come from the input,
 * the operating system or SQLite; only other errors are defects, and get a stack trace.
 */
export async function runProgram(main) {
  // The database and its backups hold personal data, so new files are private to this account.
  process.umask(0o077);
  try {
    await main();
  } catch (error) {
    console.error(error instanceof UsageError || error.code ? `Error: ${error.message}` : error);
    process.exitCode = 1;
  }
}
