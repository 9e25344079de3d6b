import { i18n, translateCached } from './i18n';
import { en, ko } from './resources';

function listTexts(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

const getPlaceholders = (text: string) => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();

describe('i18n', () => {
  it.each(['<b>A & B</b>', '{{count}}', '$t(common.back)', '$&'])('inserts %s as typed', (name) => {
    const { i18n } = jest.requireActual('./i18n');
    expect(i18n.t('posts.moreGroups', { name, count: 2 })).toBe(`${name} +2`);
  });

  it('gives a cached text in the current language', async () => {
    await i18n.changeLanguage('ko');
    expect(translateCached('common.back')).toBe(ko.common.back);

    await i18n.changeLanguage('en');

    expect(translateCached('common.back')).toBe(en.common.back);
  });

  it('chooses plural forms without Intl.PluralRules, as on Hermes', () => {
    const { PluralRules } = Intl;
    delete Intl.PluralRules;
    let texts: string[];
    jest.isolateModules(() => {
      const { i18n } = jest.requireActual('./i18n');
      texts = [1, 2].map((count) => i18n.t('activity.longestDays', { count }));
    });
    Object.assign(Intl, { PluralRules });

    expect(texts).toEqual(['Longest streak: 1 day', 'Longest streak: 2 days']);
  });

  it('uses no placeholder in Korean that the English text does not get', () => {
    const englishTexts = new Map(listTexts(en));
    const mismatchedKeys = listTexts(ko)
      .filter(([key, text]) =>
        getPlaceholders(text).some(
          (name) => name !== 'count' && !getPlaceholders(englishTexts.get(key)).includes(name),
        ),
      )
      .map(([key]) => key);
    expect(mismatchedKeys).toEqual([]);
  });
});

it('isolates a right-to-left name from the sentence around it', () => {
  expect(i18n.t('notifications.actor', { name: 'שרה' })).toBe('\u2068שרה\u2069');
});

it('asks for an interpretation in Korean by its meaning', () => {
  expect(i18n.t('composer.prompts.interpretation', { lng: 'ko' })).toBe('이 말씀은 어떤 뜻일까요?');
});
