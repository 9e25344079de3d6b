const { withMainActivity } = require('expo/config-plugins');

const CALL = 'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';
const SUPER_CALL_PATTERN = /^( *)super\.onCreate\(.*\)$/m;

/**
 * Android takes the app switcher's picture before JavaScript can draw the app lock's cover. From
 * Android 13, this makes it show the window's background instead. Screenshots still work.
 */
module.exports = function withRecentsCover(config) {
  return withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    if (!SUPER_CALL_PATTERN.test(contents))
      throw new Error('MainActivity has no super.onCreate call');
    if (!contents.includes(CALL)) {
      activityConfig.modResults.contents = contents.replace(SUPER_CALL_PATTERN, `$&\n$1${CALL}`);
    }
    return activityConfig;
  });
};
