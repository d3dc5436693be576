// Fails when a production bundle in mobile/dist exceeds MAX_BYTECODE_BYTES, or holds a file from dev/
// or from a test directory.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const EXPORT_DIRECTORY = new URL('../mobile/dist/', import.meta.url);
const NON_PRODUCTION_PATH = /(^|\/)(dev|e2e|benchmarks|test)\//;
const MAX_BYTECODE_BYTES = 4_300_000;

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(new URL(relativePath, EXPORT_DIRECTORY), 'utf8'));
}

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const byteCount = statSync(new URL(bundle, EXPORT_DIRECTORY)).size;
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode must have at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
  );

  const { sources } = readExportedJson(`${bundle}.map`);
  const projectPaths = sources.filter((sourcePath) => !sourcePath.includes('node_modules/'));
  assert.ok(
    projectPaths.some((sourcePath) => sourcePath.endsWith('mobile/App.js')),
    `The ${platform} source map does not list mobile/App.js`,
  );
  assert.deepEqual(
    projectPaths.filter((sourcePath) => NON_PRODUCTION_PATH.test(sourcePath)),
    [],
  );
  console.log(
    `${platform}: ${byteCount} bytes, ${projectPaths.length} project files, none from dev/ or tests`,
  );
}
