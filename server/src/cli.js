import { parseArgs } from 'node:util';
import { systemClock } from './clock.js';
import * as backupDatabase from './commands/backupDatabase.js';
import * as createUser from './commands/createUser.js';
import * as importCatalog from './commands/importCatalog.js';
import { readDatabasePath } from './config.js';
import { openDatabase } from './database/openDatabase.js';
import { UsageError } from './errors.js';
import { runProgram } from './runProgram.js';

const COMMANDS = {
  'create-user': createUser,
  'import-catalog': importCatalog,
  'backup-database': backupDatabase,
};

const USAGE = [
  'Usage: node server/src/cli.js COMMAND',
  ...Object.values(COMMANDS).map((command) => `  ${command.usage}`),
].join('\n');

async function runCommand([commandName, ...args]) {
  if (commandName === '--help' || args.includes('--help')) return console.log(USAGE);
  if (!Object.hasOwn(COMMANDS, commandName)) {
    throw new UsageError(`expected a command, received ${commandName ?? 'none'}\n${USAGE}`);
  }
  const { options, run, requiresExistingDatabase } = COMMANDS[commandName];
  const parsedArguments = parseArgs({ args, options, allowPositionals: true });
  const databasePath = readDatabasePath(process.env);
  const database = openDatabase(databasePath, { fileMustExist: requiresExistingDatabase });
  try {
    await run({ database, clock: systemClock }, parsedArguments);
  } finally {
    database.close();
  }
}

await runProgram(() => runCommand(process.argv.slice(2)));
