const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const LIBRARY_PROVIDER_CLASS = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const PROVIDER_CLASS = 'app.nowlane.widget.LauncherImageProvider';

const PROVIDERS = [
  { $: { 'android:name': LIBRARY_PROVIDER_CLASS, 'tools:node': 'remove' } },
  {
    $: {
      'android:name': PROVIDER_CLASS,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    },
  },
];

/** Without this query, Android 11 and later hide the default launcher from the app. */
const HOME_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

function withProviderSource(config) {
  async function copySource(modConfig) {
    const sourceDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/java');
    await cp(
      require.resolve('./LauncherImageProvider.java'),
      join(sourceDirectory, `${PROVIDER_CLASS.replaceAll('.', '/')}.java`),
    );
    return modConfig;
  }
  return withDangerousMod(config, ['android', copySource]);
}

function withProviderDeclaration(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const providers = application.provider ?? [];
    if (!providers.some(({ $ }) => $['android:name'] === PROVIDER_CLASS)) {
      application.provider = [...providers, ...PROVIDERS];
      manifest.queries[0].intent.push(HOME_INTENT);
    }
    return modConfig;
  });
}

/**
 * Replaces the image provider of react-native-android-widget, which serves the image of a widget,
 * with its task titles, to every app.
 */
module.exports = function withPrivateWidgetImages(config) {
  return withPlugins(config, [withProviderSource, withProviderDeclaration]);
};
