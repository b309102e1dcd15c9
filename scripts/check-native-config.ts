/**
 * Generates both native projects in a temporary directory and checks what a store build would declare.
 * It needs neither Xcode nor the Android SDK, so it does not see what Gradle merges in from libraries.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

const FONT_FILES = ['Bold', 'Medium', 'Regular', 'SemiBold'].map((name) => `Figtree-${name}.ttf`);

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // WorkManager's network constraint
  'android.permission.INTERNET', // Backup and name lookup
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Restores alarms after a restart
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE', // Haptics
  'android.permission.WAKE_LOCK', // WorkManager
];

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dosekeep-native-'));

function runNpx(args: string[]): string {
  return execFileSync('npx', ['--no', '--', ...args], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutputFile(relativePath: string): string {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}

async function readApplicationAttribute(name: string): Promise<string | undefined> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest()).$[name];
}

function readPlist(fileName: string): Record<string, unknown> {
  // The round trip through JSON replaces the parser's null prototypes, which `deepEqual` compares.
  return JSON.parse(JSON.stringify(plist.parse(readOutputFile(`ios/Dosekeep/${fileName}`))));
}

before(() => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runNpx(['expo', 'prebuild', '--no-install']);
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  it('requests exactly the expected permissions', async () => {
    const { manifest } = await readManifest();
    const requestedPermissions = manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    assert.deepEqual(requestedPermissions?.sort(), EXPECTED_PERMISSIONS);
  });

  it('disables backup', async () => {
    assert.equal(await readApplicationAttribute('android:allowBackup'), 'false');
  });

  it('disables cleartext traffic', async () => {
    assert.equal(await readApplicationAttribute('android:usesCleartextTraffic'), 'false');
  });

  it('has an accent color for dark mode', () => {
    const resourceDirectory = 'android/app/src/main/res';
    assert.match(readOutputFile(`${resourceDirectory}/values/styles.xml`), /@color\/colorAccent/);
    assert.match(readOutputFile(`${resourceDirectory}/values-night/colors.xml`), /"colorAccent"/);
  });

  it('embeds the fonts', () => {
    const fontDirectory = path.join(outputDirectory, 'android/app/src/main/assets/fonts');
    assert.deepEqual(fs.readdirSync(fontDirectory).sort(), FONT_FILES);
  });
});

describe('iOS', () => {
  // In particular no data protection entitlement, which could lock the database with the phone.
  it('has only the time-sensitive notifications entitlement', () => {
    assert.deepEqual(readPlist('Dosekeep.entitlements'), {
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('declares only the background mode of the sync task', () => {
    assert.deepEqual(readPlist('Info.plist').UIBackgroundModes, ['processing']);
  });

  it('permits the identifier of the sync task', () => {
    assert.deepEqual(readPlist('Info.plist').BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  // expo-dev-client's build phase removes this key from release builds.
  it('has no usage description but that of the development client', () => {
    const keys = Object.keys(readPlist('Info.plist'));
    assert.deepEqual(
      keys.filter((key) => key.endsWith('UsageDescription')),
      ['NSLocalNetworkUsageDescription'],
    );
  });

  it('allows cleartext traffic only on the local network', () => {
    assert.deepEqual(readPlist('Info.plist').NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('follows the system appearance', () => {
    assert.equal(readPlist('Info.plist').UIUserInterfaceStyle, 'Automatic');
  });

  it('embeds the fonts', () => {
    assert.deepEqual((readPlist('Info.plist').UIAppFonts as string[]).sort(), FONT_FILES);
  });

  it('autolinks the notification response journal', () => {
    const { modules }: { modules: { appDelegateSubscribers: string[] }[] } = JSON.parse(
      runNpx(['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json']),
    );
    const subscribers = modules.flatMap((module) => module.appDelegateSubscribers);
    assert.ok(subscribers.includes('NotificationResponseJournalSubscriber'));
  });
});
