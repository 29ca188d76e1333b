// Usage: npm run build:preview [-- OUTPUT_DIRECTORY]
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY, runExpo } = require('./runExpo');

const outputDirectory = path.resolve(PROJECT_DIRECTORY, process.argv[2] ?? 'output/preview');

// `expo export` deletes its output directory first.
const existingNames = fs.existsSync(outputDirectory) ? fs.readdirSync(outputDirectory) : [];
if (existingNames.length > 0 && !existingNames.includes('preview.css')) {
  console.error(
    `OUTPUT_DIRECTORY must be empty or an earlier preview, received ${outputDirectory}`,
  );
  process.exit(1);
}

runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
  directory: __dirname,
});
