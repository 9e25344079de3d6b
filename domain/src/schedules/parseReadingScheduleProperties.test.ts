import fc from 'fast-check';

import { parseReadingSchedule } from './parseReadingSchedule';
import { localDateSchema } from '../fields';
import { parsePassageRef } from '../scripture/passage';
import { findPassageError } from '../scripture/passageValidation';

const SEED = 20270101;
const parseText = (text: string) =>
  parseReadingSchedule(text, { referenceDate: '2027-01-01', locale: 'ko' });

const tokenArbitrary = fc.constantFrom(
  ...'1 2 31 99 2027 0 : - ~ / . , ; ( [ 월 일 수 장 절 요 몬 John Jan Monday day 찬송 •'.split(
    ' ',
  ),
  ' ',
  '\t',
  '\n',
);

it('never throws, and returns only valid days', () => {
  const property = fc.property(
    fc.string({ unit: tokenArbitrary, maxLength: 60, size: 'max' }),
    (text) => {
      for (const { date, passageRefs } of parseText(text).days) {
        expect(localDateSchema.safeParse(date).success).toBe(true);
        expect(passageRefs.filter((ref) => findPassageError(parsePassageRef(ref), 'ko'))).toEqual(
          [],
        );
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 1500 });
});

it('takes CPU time linear in the length of the text', () => {
  function measureCpuTime(unit: string, length: number) {
    const text = unit.repeat(length / unit.length);
    const startUsage = process.cpuUsage();
    parseText(text);
    return process.cpuUsage(startUsage).user;
  }
  // At 16 times the length, a quadratic parser would take 256 times as long.
  const property = fc.property(
    fc.string({ unit: tokenArbitrary, minLength: 1, maxLength: 4 }),
    (unit) => {
      expect(measureCpuTime(unit, 48_000)).toBeLessThan(
        80 * Math.max(measureCpuTime(unit, 3000), 5000),
      );
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 15 });
});
