// Fails when a production bundle in mobile/dist holds a file from dev/ or from a test directory.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const EXPORT_DIRECTORY = new URL('../mobile/dist/', import.meta.url);
const NON_PRODUCTION_PATH = /(^|\/)(dev|e2e|benchmarks|test)\//;

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(new URL(relativePath, EXPORT_DIRECTORY), 'utf8'));
}

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  const projectPaths = sources.filter((sourcePath) => !sourcePath.includes('node_modules/'));
  assert.ok(
    projectPaths.some((sourcePath) => sourcePath.endsWith('mobile/App.js')),
    `The ${platform} source map does not list mobile/App.js`,
  );
  assert.deepEqual(
    projectPaths.filter((sourcePath) => NON_PRODUCTION_PATH.test(sourcePath)),
    [],
  );
  console.log(`${platform}: ${projectPaths.length} project files, none from dev/ or tests`);
}
