const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_SOURCE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromHistory || savedInstanceState != null) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }`;

/**
 * Android recreates an activity with the intent that first started it, which would open an old
 * link or shared text again. A new intent still arrives, through `onNewIntent`.
 */
module.exports = function withStaleIntentReset(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'stale-intent-reset',
      src: modConfig.modResults.contents,
      newSrc: RESET_SOURCE,
      // expo-linking and expo-sharing read the intent during this call.
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
