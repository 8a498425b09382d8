/** Exports the release bundles, which also fails on an import that only the browser accepts. */
import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { runExpo } from '../expoCli';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'timetable-export-'));

/** Returns the paths relative to the project root, each with a leading slash. */
function listBundledFiles(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

describe('release bundles', () => {
  before(() => {
    // Hermes ships no bytecode compiler for Linux on Arm.
    const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeOptions]);
  });
  after(() => rmSync(outputDirectory, { recursive: true }));

  for (const platform of ['ios', 'android']) {
    test(`the ${platform} bundle contains the app`, () => {
      assert.ok(listBundledFiles(platform).includes('/src/App.tsx'));
    });

    test(`the ${platform} bundle contains no development or test file`, () => {
      const developmentFiles = listBundledFiles(platform).filter((filePath) =>
        /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/.test(filePath),
      );
      assert.deepEqual(developmentFiles, []);
    });
  }
});
