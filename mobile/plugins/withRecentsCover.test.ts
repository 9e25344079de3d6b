import withRecentsCover from './withRecentsCover';

async function applyPlugin(contents: string) {
  const config = withRecentsCover({ name: 'Streamside', slug: 'streamside' });
  const { modResults } = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

it('blanks the app switcher’s picture on every Android version', async () => {
  expect(await applyPlugin('    super.onCreate(null)')).toMatch(
    /^ {4}super\.onCreate\(null\)\n {4}if .* setRecentsScreenshotEnabled\(false\) else .*FLAG_SECURE\)$/,
  );
});
