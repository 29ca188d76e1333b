const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.dirname(__dirname);

/** Runs the Expo CLI without contacting Expo's servers. Throws if the command fails. */
function runExpo(commandArguments, { directory = PROJECT_DIRECTORY, environment } = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
}

module.exports = { PROJECT_DIRECTORY, runExpo };
