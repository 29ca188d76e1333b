import { createInterface } from 'node:readline';
import { collectErrors, ROLES } from '@soleira/domain';
import { UsageError } from '../errors.js';
import { checkNewPassword, hashPassword } from '../services/passwords.js';
import { createUser } from '../services/users.js';
import { assertValid } from '../services/validation.js';

export const usage = `create-user --email EMAIL --name NAME --role ${ROLES.join('|')} [--team TEAM] (password on stdin)`;

export const options = {
  email: { type: 'string' },
  name: { type: 'string' },
  role: { type: 'string' },
  team: { type: 'string' },
};

function findArgumentError({ values: { email, name, role, team }, positionals }) {
  if (positionals.length > 0) {
    return `unexpected argument ${positionals[0]}; quote a value that contains spaces`;
  }
  if (!email || !name || !role) return '--email, --name and --role are required';
  if (!ROLES.includes(role)) return `--role must be one of ${ROLES.join(', ')}, received ${role}`;
  return role !== 'admin' && !team ? `--team is required for role ${role}` : null;
}

/** Returns the first line of stdin. With no `output`, readline does not echo what is typed. */
async function readPassword() {
  const { stdin } = process;
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  if (stdin.isTTY) console.error('Type the password and press Enter:');
  const { value: password } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return password;
}

export async function run(context, parsedArguments) {
  const argumentError = findArgumentError(parsedArguments);
  if (argumentError) throw new UsageError(`${argumentError}\nUsage: ${usage}`);
  const password = await readPassword();
  assertValid(collectErrors({ password: checkNewPassword(password) }));

  const { email, name, role, team: teamName } = parsedArguments.values;
  const passwordHash = await hashPassword(password);
  const user = createUser(context, null, { email, name, role, teamName, passwordHash });
  console.log(`Created ${user.role} ${user.email} in ${context.database.name}`);
}
