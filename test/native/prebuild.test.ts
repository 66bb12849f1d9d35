import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expoCli';

const require = createRequire(import.meta.url);
const plist = require('@expo/plist').default;
const { AndroidConfig, IOSConfig, XML } = require('expo/config-plugins');

const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': ['group.app.nowlane'] };
const SHORTCUTS = [
  ['New task', 'nowlane://quick-add'],
  ['Start focus', 'nowlane://focus'],
  ['Plan my day', 'nowlane://plan'],
];

// Prebuild rewrites package.json and replaces ios/ and android/, so it runs on a copy.
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'nowlane-prebuild-'));
const projectDirectory = join(temporaryDirectory, 'mobile');

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  for (const path of ['node_modules', 'mobile/node_modules']) {
    const target = join(ROOT_DIRECTORY, path);
    if (existsSync(target)) symlinkSync(target, join(temporaryDirectory, path));
  }
  await runExpo('cli', ['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

test('the development project generates the same manifest, property list and entitlements', async () => {
  const devDirectory = join(temporaryDirectory, 'dev');
  for (const name of ['app.config.js', 'package.json']) {
    cpSync(join(ROOT_DIRECTORY, 'dev', name), join(devDirectory, name));
  }
  await runExpo('cli', ['prebuild', '--no-install'], devDirectory);

  for (const path of [
    'android/app/src/main/AndroidManifest.xml',
    'ios/Nowlane/Info.plist',
    'ios/Nowlane/Nowlane.entitlements',
  ]) {
    expect(readFileSync(join(devDirectory, path), 'utf8')).toBe(
      readFileSync(join(projectDirectory, path), 'utf8'),
    );
  }
});

describe('iOS', () => {
  function readText(path) {
    return readFileSync(join(projectDirectory, 'ios', path), 'utf8');
  }

  function readPlist(path) {
    return plist.parse(readText(path));
  }

  test('asks only for location, in the words of the app', () => {
    const info = readPlist('Nowlane/Info.plist');
    const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Nowlane .* reminder/),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/^Nowlane .* remind/),
      // A build phase of the development client removes this from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
  });

  test('has the entitlements, and one app group for the app and both extensions', () => {
    expect(readPlist('Nowlane/Nowlane.entitlements')).toEqual({
      ...APP_GROUP_ENTITLEMENT,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.applesignin': ['Default'],
      // expo-notifications always adds this.
      'aps-environment': 'development',
    });
    for (const target of ['ExpoWidgetsTarget', 'expo-sharing-extension']) {
      expect(readPlist(`${target}/${target}.entitlements`)).toEqual(APP_GROUP_ENTITLEMENT);
    }
  });

  test('has a widget target with both widgets and the Live Activity, and a share target', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const targetNames = IOSConfig.Target.getNativeTargets(project).map(([, { name }]) =>
      IOSConfig.XcodeUtils.unquote(name),
    );
    expect(targetNames.sort()).toEqual(['ExpoWidgetsTarget', 'Nowlane', 'expo-sharing-extension']);
    for (const name of ['TodayWidget', 'QuickAddWidget', 'WidgetLiveActivity']) {
      expect(readText('ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
    }
    expect(readPlist('Nowlane/Info.plist').NSSupportsLiveActivities).toBe(true);
    const { NSExtensionAttributes } = readPlist('expo-sharing-extension/Info.plist').NSExtension;
    expect(NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  test('declares the link scheme and the app icon actions', () => {
    const { CFBundleURLTypes, UIApplicationShortcutItems } = readPlist('Nowlane/Info.plist');
    expect(CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('nowlane');
    expect(
      UIApplicationShortcutItems.map((item) => [
        item.UIApplicationShortcutItemTitle,
        item.UIApplicationShortcutItemUserInfo.url,
      ]),
    ).toEqual(SHORTCUTS);
  });
});

describe('Android', () => {
  const mainDirectory = join(projectDirectory, 'android/app/src/main');
  let manifest;

  function readXml(path) {
    return XML.readXMLAsync({ path: join(mainDirectory, path) });
  }

  function listAttributeValues(elements = [], name = 'name') {
    return elements.map(({ $ }) => $[`android:${name}`]);
  }

  beforeAll(async () => {
    manifest = await readXml('AndroidManifest.xml');
  });

  test('requests only permissions that the app uses, also through its native modules', async () => {
    const { modules } = JSON.parse(
      await runExpo('autolinking', ['resolve', '-p', 'android', '--json']),
    );
    const { dependencies } = JSON.parse(
      await runExpo('autolinking', ['react-native-config', '-p', 'android', '--json']),
    );
    const libraryManifests = await Promise.all(
      [
        ...modules.flatMap(({ projects = [] }) => projects),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android),
      ]
        .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
        .filter(existsSync)
        .map((path) => XML.readXMLAsync({ path })),
    );
    const elements = [manifest, ...libraryManifests].flatMap(
      (document) => document.manifest['uses-permission'] ?? [],
    );
    const blockedNames = listAttributeValues(
      elements.filter(({ $ }) => $['tools:node'] === 'remove'),
    );
    const names = [...new Set(listAttributeValues(elements))]
      .filter((name) => !blockedNames.includes(name))
      .map((name) => name.replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('excludes the token from backups and raises the storage limit', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    expect(readFileSync(join(projectDirectory, 'android/gradle.properties'), 'utf8')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  test('registers both widgets with their fonts, and updates Today periodically', async () => {
    const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    expect(listAttributeValues(receiver)).toEqual([
      '.widget.TodayWidget',
      '.widget.QuickAddWidget',
    ]);
    const provider = await readXml('res/xml/widgetprovider_todaywidget.xml');
    expect(provider['appwidget-provider'].$['android:updatePeriodMillis']).toBe('1800000');
    expect(existsSync(join(mainDirectory, 'assets/fonts/Manrope_700Bold.ttf'))).toBe(true);
  });

  test('replaces the public widget image provider with one that serves only the launcher', async () => {
    const libraryManifest = await XML.readXMLAsync({
      path: join(
        ROOT_DIRECTORY,
        'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml',
      ),
    });
    const { $: library, application } = libraryManifest.manifest;
    const [{ $: libraryProvider }, ...otherLibraryProviders] = application[0].provider;
    expect(otherLibraryProviders).toEqual([]);

    const { provider } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    expect(provider.map(({ $ }) => $)).toEqual([
      { 'android:name': library.package + libraryProvider['android:name'], 'tools:node': 'remove' },
      { ...libraryProvider, 'android:name': 'app.nowlane.widget.LauncherImageProvider' },
    ]);
    expect(
      readFileSync(
        join(mainDirectory, 'java/app/nowlane/widget/LauncherImageProvider.java'),
        'utf8',
      ),
    ).toMatch(/^package app\.nowlane\.widget;.*class LauncherImageProvider /s);
    expect(
      manifest.manifest.queries[0].intent.flatMap(({ category }) => listAttributeValues(category)),
    ).toContain('android.intent.category.HOME');
  });

  test('receives links and shared text', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    function listFilterData(actionName) {
      return activity['intent-filter']
        .filter(({ action }) =>
          listAttributeValues(action).includes(`android.intent.action.${actionName}`),
        )
        .flatMap(({ data }) => data);
    }
    expect(activity.$['android:launchMode']).toBe('singleTask');
    expect(listAttributeValues(listFilterData('VIEW'), 'scheme')).toContain('nowlane');
    expect(listAttributeValues(listFilterData('SEND'), 'mimeType')).toEqual(['text/plain']);
  });

  test('resets the intent of a recreated activity before the libraries read it', () => {
    expect(readFileSync(join(mainDirectory, 'java/app/nowlane/MainActivity.kt'), 'utf8')).toMatch(
      /fun onCreate\(savedInstanceState: .*savedInstanceState != null.*setIntent\(.*super\.onCreate\(/s,
    );
  });

  test('declares the app icon actions', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    expect(listAttributeValues(activity['meta-data'], 'resource')).toEqual(['@xml/shortcuts']);
    const { shortcut: shortcuts } = (await readXml('res/xml/shortcuts.xml')).shortcuts;
    const { string: strings } = (await readXml('res/values/strings.xml')).resources;
    expect(
      shortcuts.map(({ $, intent }) => [
        strings.find((item) => `@string/${item.$.name}` === $['android:shortcutShortLabel'])._,
        ...listAttributeValues(intent, 'data'),
      ]),
    ).toEqual(SHORTCUTS);
    for (const icon of listAttributeValues(shortcuts, 'icon')) {
      expect((await readXml(`res/${icon.slice(1)}.xml`)).vector.path).toHaveLength(2);
    }
  });

  test('has an adaptive icon with a monochrome layer', async () => {
    const icon = (await readXml('res/mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon'];
    expect(Object.keys(icon)).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
  });
});
