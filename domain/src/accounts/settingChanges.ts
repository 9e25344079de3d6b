import { z } from 'zod';

/** By field name: when the user last changed it, in epoch milliseconds. */
export const changeTimesSchema = z.record(z.string(), z.number()).catch({}).optional();

export type TimedFields = Record<string, unknown> & {
  changeTimes?: z.infer<typeof changeTimesSchema>;
};

/** Each time is later than the one in `current`, so a slow clock never loses to a change it has seen. */
export function createTimedPatch(fields: object, current: TimedFields, now: number): TimedFields {
  const getChangeTime = (name: string): number =>
    Math.max(now, (current.changeTimes?.[name] ?? 0) + 1);
  const changeTimes = Object.fromEntries(
    Object.keys(fields).map((name) => [name, getChangeTime(name)]),
  );
  return { ...fields, changeTimes };
}

/** The update that applies `patch` to `current`, without the fields that were changed later there. */
export function selectNewerFields(patch: TimedFields, current: TimedFields): TimedFields {
  const { changeTimes: patchTimes = {}, ...fields } = patch;
  const changeTimes = { ...current.changeTimes };
  const update: TimedFields = { changeTimes };
  for (const [name, value] of Object.entries(fields)) {
    const changeTime = patchTimes[name] ?? 0;
    if (changeTime < (changeTimes[name] ?? 0)) continue;
    update[name] = value;
    changeTimes[name] = changeTime;
  }
  return update;
}
