import { convertPassageRef, overlapsAnyPassage } from './readingPassages';

it.each([
  ['2Cor.13.11-2Cor.13.14', 'en', 'ko', '2Cor.13.11-2Cor.13.13'],
  ['2Cor.13.11-2Cor.13.13', 'ko', 'en', '2Cor.13.11-2Cor.13.14'],
  ['Mark.2.1-Mark.2.12', 'ko', 'en', 'Mark.2.1-Mark.2.12'],
])('converts %s from %s to %s', (passageRef, sourceLocale, targetLocale, expectedRef) => {
  expect(convertPassageRef(passageRef, sourceLocale, targetLocale)).toBe(expectedRef);
});

it.each([
  ['Gen.2.5', true],
  ['Gen.1.1-Gen.2.4', true],
  ['Gen.2.10-Gen.2.17', false],
  ['Mark.2.4-Mark.2.9', false],
  [null, false],
])('finds that %s overlaps Genesis 2:4–9: %s', (passageRef, expectedResult) => {
  expect(overlapsAnyPassage(passageRef, ['Gen.2.4-Gen.2.9'])).toBe(expectedResult);
});
