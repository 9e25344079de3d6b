import { test, type AppDriver } from './support/appFixture';
import { NOTE_TEXTS } from '../../dev/seed/noteTexts';

const POST_SEARCHES = { en: 'the', ko: '마음' };
const MONTH_HEADING_PATTERN = /^(\w+ \d{4}|\d{4}년 \d+월)/;
const NOTE_SEARCHES = { en: 'shepherd', ko: '목자' };

async function openJournal(app: AppDriver, userId?: string) {
  await app.open(userId);
  await app.pressTab(app.t('common.tabs.Journal'));
}

test('entries @main', async ({ app }) => {
  const { t, community } = app;
  await openJournal(app);
  await app.waitForText(t('journal.memory.year'));
  await app.capture('journal');

  await app.page.getByRole('button', { name: MONTH_HEADING_PATTERN }).first().click();
  await app.pressButton(t('journal.previousYear'));
  await app.capture('journal-months');
  await app.page
    .getByRole('button', { name: MONTH_HEADING_PATTERN, disabled: false })
    .filter({ hasNotText: /\d{4}/ })
    .first()
    .click();
  await app.capture('journal-earlier-month');

  await app.pressButton(t('journal.search'));
  await app.capture('journal-search-empty');
  await app.enterText(t('journal.search'), POST_SEARCHES[community.locale]);
  await app.capture('journal-search');
  await app.enterText(t('journal.search'), 'Obadiah 1');
  await app.capture('journal-no-results');

  await app.pressButton(t('journal.closeSearch'));
  await app.pressButton(t('journal.menu'));
  await app.pressButton(t('journal.export.title'));
  await app.capture('export');
  await app.findControl('radio', t('entry.period.custom')).click();
  await app.capture('export-period');
  await app.findControl('radio', /^JSON/).click();
  await app.setOffline(true);
  await app.pressButton(t('journal.export.action'));
  await app.waitForText(t('journal.export.partial.title'));
  await app.capture('export-offline', { isLoading: true });
});

test('sermon notes @main', async ({ app }) => {
  const { t, community } = app;
  const [title] = NOTE_TEXTS[0][community.locale];
  await openJournal(app);
  await app.pressTab(t('notes.title'));
  await app.waitForText(title);
  await app.capture('notes');

  await app.enterText(t('notes.search'), NOTE_SEARCHES[community.locale]);
  await app.capture('notes-search');

  await app.pressButton(new RegExp(title));
  await app.capture('note-editor');
  await app.pressButton(t('scripture.read'));
  await app.capture('note-editor-passage');

  await app.pressButton(t('common.back'));
  await app.pressButton(t('notes.newNote'));
  await app.capture('note-editor-new');
});

test('empty journal', async ({ app }) => {
  const { t } = app;
  await openJournal(app, await app.createUser());
  await app.waitForText(t('journal.empty.all.title'));
  await app.capture('journal-empty');

  await app.pressTab(t('notes.title'));
  await app.waitForText(t('notes.empty.title'));
  await app.capture('notes-empty');

  await app.setOffline(true);
  const [title, preacher, body] = NOTE_TEXTS[0][app.community.locale];
  await app.pressButton(t('notes.newNote'));
  await app.enterText(t('notes.fields.title'), title);
  await app.enterText(t('notes.fields.body'), body);
  await app.enterText(t('notes.fields.preacher'), preacher.repeat(8));
  await app.capture('note-editor-too-long');

  await app.enterText(t('notes.fields.preacher'), preacher);
  await app.pressButton(t('common.back'));
  await app.waitForText(t('notes.backup.waiting'));
  await app.capture('notes-offline');
});
