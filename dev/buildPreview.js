// Exports the static preview that the end-to-end tests and the screenshots use.
const path = require('node:path');

const { PROJECT_DIRECTORY, runExpo } = require('./runExpo');

const outputDirectory = path.join(PROJECT_DIRECTORY, 'output/preview');

runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
  directory: __dirname,
});
