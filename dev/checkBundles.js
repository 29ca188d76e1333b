// Compiles the release bundles and fails if one contains development code.
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY, runExpo } = require('./runExpo');

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/bundles');
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|server|domain\/test)\//;

const readJson = (name) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, name), 'utf8'));

function checkBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const megabytes = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${sources.length} modules`);

  // If the path format changed, FORBIDDEN_SOURCE_PATTERN would silently match nothing.
  if (!sources.includes('/src/App.jsx')) {
    throw new Error(`The ${platform} source map must list /src/App.jsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${forbiddenSources.join(', ')}`);
  }
}

runExpo(
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY],
    '--source-maps',
  ],
  // These bundles never run. The reserved domain only satisfies the release build's HTTPS rule.
  { environment: { EXPO_PUBLIC_API_URL: 'https://soleira.invalid' } },
);
PLATFORMS.forEach(checkBundle);
