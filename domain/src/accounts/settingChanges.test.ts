import { createTimedPatch, selectNewerFields } from './settingChanges';

const STORED = { locale: 'ko', changeTimes: { locale: 2000 } };

it('applies a change made after the stored one was seen, whatever the clock says', () => {
  const patch = createTimedPatch({ locale: 'en' }, STORED, 1000);

  expect(selectNewerFields(patch, STORED).locale).toBe('en');
});

it('applies a patch without times only to fields that have none', () => {
  const update = selectNewerFields({ locale: 'en', themeMode: 'dark' }, STORED);

  expect({ ...STORED, ...update }).toMatchObject({ locale: 'ko', themeMode: 'dark' });
});
