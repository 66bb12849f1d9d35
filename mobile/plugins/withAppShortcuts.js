const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require('expo/config-plugins');

const ANDROID_NAMESPACE = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
const META_DATA_NAME = 'android.app.shortcuts';
const ICON_BACKGROUND_PATH = 'M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0';

function getResourceName({ id }) {
  return `shortcut_${id}`;
}

function buildAttributes(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [`android:${name}`, value]),
  );
}

function buildIcon({ androidIconPath: pathData }, { backgroundColor, strokeColor }) {
  const size = { width: '48dp', height: '48dp', viewportWidth: 48, viewportHeight: 48 };
  const paths = [
    { pathData: ICON_BACKGROUND_PATH, fillColor: backgroundColor },
    { pathData, strokeColor, strokeWidth: 2.4, strokeLineCap: 'round', strokeLineJoin: 'round' },
  ];
  return {
    vector: {
      $: { ...ANDROID_NAMESPACE, ...buildAttributes(size) },
      path: paths.map((path) => ({ $: buildAttributes(path) })),
    },
  };
}

function buildShortcut(shortcut, packageName) {
  const resourceName = getResourceName(shortcut);
  return {
    $: buildAttributes({
      shortcutId: shortcut.id,
      icon: `@drawable/${resourceName}`,
      shortcutShortLabel: `@string/${resourceName}`,
    }),
    intent: {
      $: buildAttributes({
        action: 'android.intent.action.VIEW',
        data: shortcut.url,
        targetPackage: packageName,
        targetClass: `${packageName}.MainActivity`,
      }),
    },
  };
}

function withShortcutFiles(config, { shortcuts, androidIconColors }) {
  async function writeResources(modConfig) {
    const directory = await AndroidConfig.Paths.getResourceFolderAsync(
      modConfig.modRequest.projectRoot,
    );
    const elements = shortcuts.map((shortcut) => buildShortcut(shortcut, config.android.package));
    await XML.writeXMLAsync({
      path: join(directory, 'xml/shortcuts.xml'),
      xml: { shortcuts: { $: ANDROID_NAMESPACE, shortcut: elements } },
    });
    for (const shortcut of shortcuts) {
      await XML.writeXMLAsync({
        path: join(directory, `drawable/${getResourceName(shortcut)}.xml`),
        xml: buildIcon(shortcut, androidIconColors),
      });
    }
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeResources]);
}

function withShortcutLabels(config, { shortcuts }) {
  return withStringsXml(config, (modConfig) => {
    const items = shortcuts.map((shortcut) =>
      AndroidConfig.Resources.buildResourceItem({
        name: getResourceName(shortcut),
        value: shortcut.title,
      }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

function withShortcutMetaData(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA_NAME),
      { $: buildAttributes({ name: META_DATA_NAME, resource: '@xml/shortcuts' }) },
    ];
    return modConfig;
  });
}

/**
 * Declares the actions of a long press on the app icon; each opens `url`. Android gets static
 * shortcuts, because expo-quick-actions reads its launch action once per process, which a widget
 * update or a background sync may already have started.
 */
module.exports = function withAppShortcuts(config, options) {
  const iosActions = options.shortcuts.map(({ id, title, iosSymbol, url }) => ({
    id,
    title,
    icon: `symbol:${iosSymbol}`,
    params: { url },
  }));
  return withPlugins(config, [
    ['expo-quick-actions', { iosActions }],
    [withShortcutFiles, options],
    [withShortcutLabels, options],
    withShortcutMetaData,
  ]);
};
