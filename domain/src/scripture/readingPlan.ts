import readingPlan from './readingPlan.json';

export interface PlanEntry {
  /** Within one chapter, and valid in every locale. */
  passageRef: string;
  /** The verse that stands for the passage on the Feed. */
  keyVerse: number;
}

const ENTRIES_BY_MONTH_DAY: Record<string, PlanEntry> = readingPlan;

/** The plan has an entry for each of the 366 calendar days and repeats every year. */
export function getPlanEntry(localDate: string): PlanEntry {
  const entry = ENTRIES_BY_MONTH_DAY[localDate.slice('yyyy-'.length)];
  if (!entry) throw new Error(`localDate (${localDate}) is not a yyyy-MM-dd date`);
  return entry;
}

export function getPlanPassageRef(localDate: string): string {
  return getPlanEntry(localDate).passageRef;
}
