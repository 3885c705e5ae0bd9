// Checks the iOS and Android bundles that `expo export --source-maps` wrote to dist/.

import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test } from 'node:test';

const MAX_BYTECODE_BYTES = 5_000_000;
const DEV_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|\/node_modules\/(react-dom|react-native-web)\//;

for (const platform of ['ios', 'android']) {
  const directory = resolve(__dirname, '../dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert.ok(fileName, `${directory} has no .hbc file`);
  const bytecodePath = join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const { size } = statSync(bytecodePath);

  test(`the ${platform} bundle is built from the production entry`, () => {
    assert.ok(sources.includes('/index.ts'));
  });

  test(`the ${platform} bundle has no dev or browser code`, () => {
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
      [],
    );
  });

  test(`the ${platform} bytecode, ${size} bytes, is within ${MAX_BYTECODE_BYTES}`, () => {
    assert.ok(size <= MAX_BYTECODE_BYTES);
  });
}
