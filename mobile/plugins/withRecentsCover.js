const { withMainActivity } = require('expo/config-plugins');

const CALL =
  'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)' +
  ' else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)';
const SUPER_CALL_PATTERN = /^( *)super\.onCreate\(.*\)$/m;

/**
 * Android takes the app switcher's picture before JavaScript can draw the app lock's cover. This
 * makes it show a blank card instead. Before Android 13 the only means is FLAG_SECURE, which also
 * blocks screenshots.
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
