// Generates the iOS and Android projects in a temporary directory and checks their configuration.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { APP_URL } from '../src/lib/widget/model';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/palettes';
import { FONT_FAMILIES } from '../src/theme/typography';
import { WIDGET_NAME } from '../src/widgets/widgetName';

const ROOT_DIRECTORY = resolve(__dirname, '..');
const URL_SCHEME = APP_URL.replace('://', '');
const RELEASE_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  BACKEND_URL: 'https://backend.example',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
};

const projectDirectory = mkdtempSync(join(tmpdir(), 'fairmile-prebuild-'));

function runExpo(args: string[], overrides: Partial<typeof RELEASE_ENVIRONMENT> = {}): void {
  const cliEnvironment = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...cliEnvironment, ...RELEASE_ENVIRONMENT, ...overrides },
    stdio: 'pipe',
  });
}

/** Removes the whitespace between XML tags, so that a key and its value are adjacent. */
function readProjectFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8').replace(/>\s+</g, '><');
}

function assertContains(path: string, expected: string): void {
  assert.ok(readProjectFile(path).includes(expected), `${path} does not contain ${expected}`);
}

/** Returns the first capture group of each match, sorted. */
function listMatches(path: string, pattern: RegExp): string[] {
  return [...readProjectFile(path).matchAll(pattern)].flatMap((match) => match[1] ?? []).sort();
}

before(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(
    join(ROOT_DIRECTORY, 'node_modules'),
    join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install']);
});

after(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  const infoPlistPath = 'ios/Fairmile/Info.plist';
  const entitlementsPath = 'ios/Fairmile/Fairmile.entitlements';

  it('has the widget extension as a target', () => {
    assertContains(
      'ios/Fairmile.xcodeproj/project.pbxproj',
      'com.apple.product-type.app-extension',
    );
    assertContains('ios/ExpoWidgetsTarget/Info.plist', 'com.apple.widgetkit-extension');
  });

  it('offers the widget in the small, medium and lock screen families', () => {
    assertContains(
      `ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`,
      '.supportedFamilies([.systemSmall, .systemMedium, .accessoryRectangular])',
    );
  });

  it('puts the app and the extension in one app group', () => {
    const appGroup = '<array><string>group.com.fairmile.app</string></array>';
    assertContains(entitlementsPath, appGroup);
    assertContains('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', appGroup);
  });

  it('has no other entitlement', () => {
    assert.deepEqual(listMatches(entitlementsPath, /<key>(.+?)</g), [
      'com.apple.security.application-groups',
    ]);
  });

  it('registers the URL scheme of the widget links', () => {
    assertContains(infoPlistPath, `CFBundleURLSchemes</key><array><string>${URL_SCHEME}<`);
  });

  it('has only the expected purpose strings', () => {
    assert.deepEqual(listMatches(infoPlistPath, /<key>NS(\w+)UsageDescription</g), [
      'LocalNetwork', // A build phase of expo-dev-client removes it from release builds.
      'LocationWhenInUse',
      'Motion',
    ]);
  });

  it('runs in the background only for the refresh task', () => {
    assertContains(
      infoPlistPath,
      'UIBackgroundModes</key><array><string>processing</string></array>',
    );
  });

  it('declares the app group defaults in the privacy manifest', () => {
    assertContains('ios/Fairmile/PrivacyInfo.xcprivacy', '1C8F.1');
  });

  it('has the map key', () => {
    assertContains(infoPlistPath, RELEASE_ENVIRONMENT.GOOGLE_MAPS_IOS_KEY);
  });
});

describe('the Android project', () => {
  const mainPath = 'android/app/src/main';
  const manifestPath = `${mainPath}/AndroidManifest.xml`;
  const providerPath = `${mainPath}/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`;

  it('has the widget provider', () => {
    assertContains(manifestPath, `<receiver android:name=".widget.${WIDGET_NAME}"`);
    assertContains(
      `${mainPath}/java/com/fairmile/app/widget/${WIDGET_NAME}.java`,
      'extends RNWidgetProvider',
    );
  });

  it('offers a resizable widget on the home screen and the lock screen', () => {
    assertContains(providerPath, 'android:resizeMode="horizontal|vertical"');
    assertContains(providerPath, 'android:widgetCategory="home_screen|keyguard"');
  });

  it('bundles the fonts of the widget', () => {
    for (const family of [FONT_FAMILIES.regular, FONT_FAMILIES.semibold]) {
      const path = `${mainPath}/assets/fonts/${family}.ttf`;
      assert.ok(existsSync(join(projectDirectory, path)), `${path} does not exist`);
    }
  });

  it('registers the URL scheme of the widget links', () => {
    assertContains(manifestPath, `android:scheme="${URL_SCHEME}"`);
  });

  it('requests only the permissions that the app uses', () => {
    const pattern = /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g;
    assert.deepEqual(listMatches(manifestPath, pattern), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('gives the splash screen the background of each theme', () => {
    const colorTag = '<color name="splashscreen_background">';
    assertContains(`${mainPath}/res/values/colors.xml`, colorTag + LIGHT_PALETTE.background);
    assertContains(`${mainPath}/res/values-night/colors.xml`, colorTag + DARK_PALETTE.background);
  });

  it('has the map key', () => {
    assertContains(manifestPath, RELEASE_ENVIRONMENT.GOOGLE_MAPS_ANDROID_KEY);
  });
});

describe('the app config', () => {
  const emptyVariables = { BACKEND_URL: '', GOOGLE_MAPS_IOS_KEY: '', GOOGLE_MAPS_ANDROID_KEY: '' };

  it('fails a release build and names each missing variable', () => {
    assert.throws(
      () => runExpo(['config'], emptyVariables),
      /requires BACKEND_URL, GOOGLE_MAPS_IOS_KEY, GOOGLE_MAPS_ANDROID_KEY/,
    );
  });

  it('fails a release build whose backend uses plain HTTP', () => {
    assert.throws(
      () => runExpo(['config'], { BACKEND_URL: 'http://backend.example' }),
      /requires an HTTPS BACKEND_URL/,
    );
  });

  it('accepts a development build without any variable', () => {
    assert.doesNotThrow(() =>
      runExpo(['config'], { ...emptyVariables, EAS_BUILD_PROFILE: 'development' }),
    );
  });
});
