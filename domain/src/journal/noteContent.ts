import { noteContentSchema, type NoteContent, type ServiceType } from './sermonNote';
import { parseLocalDate } from '../dates/localDate';
import { isBlank } from '../fields';
import { LIMITS } from '../limits';

/** The size that firestore.rules allows for `localDates`. */
const MAX_LOCAL_DATE_COUNT = 366;

export const NOTE_TEXT_LIMITS = {
  title: LIMITS.noteTitleLength,
  preacher: LIMITS.notePreacherLength,
  body: LIMITS.noteBodyLength,
};
export type NoteTextField = keyof typeof NOTE_TEXT_LIMITS;
const NOTE_TEXT_FIELDS = Object.keys(NOTE_TEXT_LIMITS) as NoteTextField[];

const [SUNDAY, WEDNESDAY, FRIDAY] = [0, 3, 5];

/** The service most likely held on `localDate` at `hour` (0 to 23). */
export function suggestServiceType(localDate: string, hour: number): ServiceType {
  const weekday = parseLocalDate(localDate).getDay();
  if (hour >= 4 && hour < 7) return 'dawn';
  if (weekday === SUNDAY) return hour < 13 ? 'sundayMorning' : 'sundayAfternoon';
  if (hour >= 7 && hour < 9) return 'dawn';
  if (weekday === WEDNESDAY) return 'wednesday';
  return weekday === FRIDAY ? 'fridayPrayer' : 'other';
}

export function createEmptyNote(serviceDate: string, serviceType: ServiceType): NoteContent {
  return {
    serviceDate,
    serviceType,
    title: '',
    preacher: '',
    passageRef: null,
    passageLocale: null,
    body: '',
  };
}

/** The date and the service type are prefilled, so they alone do not make a note. */
export function hasNoteContent(content: NoteContent): boolean {
  return content.passageRef !== null || NOTE_TEXT_FIELDS.some((field) => !isBlank(content[field]));
}

export function trimNoteTexts(content: NoteContent): NoteContent {
  const trimmedContent = noteContentSchema.parse(content);
  for (const field of NOTE_TEXT_FIELDS) trimmedContent[field] = content[field].trim();
  return trimmedContent;
}

export function isSameNoteContent(first: NoteContent, second: NoteContent): boolean {
  return noteContentSchema.keyof().options.every((field) => first[field] === second[field]);
}

/** The first text field that the server would refuse for its length. */
export function findOverlongField(content: NoteContent): NoteTextField | undefined {
  return NOTE_TEXT_FIELDS.find((field) => content[field].trim().length > NOTE_TEXT_LIMITS[field]);
}

/** Ascending, without duplicates, and limited to the latest MAX_LOCAL_DATE_COUNT. */
export function addLocalDate(localDates: string[], localDate: string): string[] {
  return [...new Set([...localDates, localDate])].sort().slice(-MAX_LOCAL_DATE_COUNT);
}
