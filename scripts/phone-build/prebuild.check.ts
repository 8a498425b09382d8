/** Generates the native projects in a temporary directory and inspects their permissions and entitlements. */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { PROJECT_ROOT, runExpo } from '../expoCli';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'assets', 'locales', 'plugins'];
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'timetable-prebuild-'));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/**
 * Returns the app's instruction for each permission, a later source set overriding an earlier one as in Gradle's
 * manifest merger. `remove` also removes a declaration that a library makes.
 */
async function readPermissions(sourceSets: string[]): Promise<Record<string, string>> {
  const instructionByPermission: Record<string, string> = {};
  for (const sourceSet of sourceSets) {
    const manifestPath = path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      instructionByPermission[attributes['android:name'].replace('android.permission.', '')] =
        attributes['tools:node'] ?? 'declare';
    }
  }
  return instructionByPermission;
}

describe('native projects', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install'], projectDirectory);
  });
  after(() => rmSync(projectDirectory, { recursive: true }));

  test('an Android release declares the exact-alarm permission', async () => {
    assert.equal((await readPermissions(['main', 'release'])).SCHEDULE_EXACT_ALARM, 'declare');
  });

  for (const permission of ['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']) {
    test(`an Android release removes the ${permission} permission`, async () => {
      assert.equal((await readPermissions(['main', 'release']))[permission], 'remove');
    });
  }

  test('an Android debug build keeps the INTERNET permission for Metro', async () => {
    assert.equal((await readPermissions(['main', 'debug'])).INTERNET, 'declare');
  });

  test('Android offers the app for calendar files', () => {
    assert.match(readProjectFile('android/app/src/main/AndroidManifest.xml'), /android:mimeType="text\/calendar"/);
  });

  test('iOS offers the app for calendar files', () => {
    assert.match(readProjectFile('ios/Timetable/Info.plist'), /com\.apple\.ical\.ics/);
  });

  test('iOS has no push entitlement', () => {
    assert.doesNotMatch(readProjectFile('ios/Timetable/Timetable.entitlements'), /aps-environment/);
  });

  test('iOS uses CocoaPods, which burnt requires', () => {
    assert.match(readProjectFile('ios/Podfile'), /use_expo_modules!/);
  });
});
