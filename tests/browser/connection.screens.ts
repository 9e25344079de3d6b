import { test, type AppDriver } from './support/appFixture';
import { SEED_GROUPS } from '../../dev/seed/members';

const stallFirestore = ({ page }: AppDriver) =>
  page.route('**/google.firestore.v1.Firestore/**', () => undefined);

async function openSeededGroup(app: AppDriver) {
  await app.pressTab(new RegExp(`^${app.t('common.tabs.Groups')}`));
  await app.pressButton(new RegExp(`^${SEED_GROUPS.tuesday.name[app.community.locale]}`));
}

test('screens with nothing cached, offline', async ({ app }) => {
  const { t } = app;
  await app.open(await app.createUser());
  await app.waitForText(t('feed.noGroups.title'));
  await app.setOffline(true);

  await app.pressButton(new RegExp(`^${t('notifications.title')}`));
  await app.capture('notifications-offline');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.myProfile'));
  await app.capture('profile-offline');
  await app.pressButton(t('common.back'));
  await app.pressTab(t('common.tabs.Activity'));
  await app.capture('activity-offline');
  await app.pressTab(t('common.tabs.Groups'));
  await app.capture('groups-offline');
  await app.pressButton(t('groups.search.action'));
  await app.enterText(t('groups.search.placeholder'), 'Grace');
  await app.capture('group-search-offline');
});

test('a group while the server does not answer', async ({ app }) => {
  const { t, community } = app;
  await app.open();
  await app.waitForText(SEED_GROUPS.tuesday.name[community.locale]);
  await stallFirestore(app);

  await openSeededGroup(app);
  await app.capture('group-own-posts-first', { isLoading: true });
  await app.pressTab(new RegExp(`^${t('groups.tabs.admin')}`));
  await app.pressButton(new RegExp(t('moderation.reports.title')));
  await app.capture('group-reports-loading', { isLoading: true });
  await app.waitForText(t('common.loadFailed'));
  await app.capture('group-reports-error');
  await app.setOffline(true);
  await app.capture('group-reports-offline');
});

test('a form while the server does not answer', async ({ app }) => {
  const { t, community, page } = app;
  await app.open(await app.createUser());
  await app.pressTab(t('common.tabs.Groups'));
  await app.pressButton(t('groups.create'));
  await app.enterText(t('groups.form.name'), SEED_GROUPS.tuesday.name[community.locale]);
  const routePromise = new Promise((resolve) => page.route('**/createGroup', resolve));

  await app.pressButton(t('groups.form.createSubmit'));
  await app.capture('group-form-busy', { isLoading: true });
  await (await routePromise).abort();
  await page.getByRole('alert').waitFor();
  await app.capture('group-form-error');
  await app.pressButton(t('common.back'));
  await app.capture('discard-changes');
});
