import { test } from './support/appFixture';
import { getSeedUserId } from '../../dev/seed/community';
import { MEMBER_NAMES } from '../../dev/seed/members';

test('own profile', async ({ app }) => {
  const { t } = app;
  await app.open();
  await app.pressButton(t('common.myProfile'));
  await app.waitForText(t('profiles.ownPostsNote'));
  await app.capture('profile-own');
  await app.pressButton(t('profiles.edit'));
  await app.capture('profile-edit');
});

test('following @main', async ({ app }) => {
  const { t, community } = app;
  const name = MEMBER_NAMES.grace[community.locale];
  await app.open(getSeedUserId(community, 'minjun'));
  await app.pressTab(t('feed.following'));
  await app.findControl('button', t('profiles.followLabel', { name })).scrollIntoViewIfNeeded();
  await app.capture('following-suggestions');

  await app.pressButton(t('common.openProfile', { name }));
  await app.waitForText(t('profiles.posts'));
  await app.capture('profile');
});
