import { isBlank } from '../fields';
import type { Post } from '../posts/post';

const NAME_SEPARATOR = ': ';

export interface MeetingEntry {
  name: string;
  text: string;
}

/** What a meeting's prayer list holds. It is stored as the body of one prayer request. */
export interface MeetingList {
  title: string;
  entries: MeetingEntry[];
}

function toSingleLine(text: string): string {
  return text.replace(/\s*\n\s*/g, ' ').trim();
}

/** The name as a line spells it. It never contains the separator, so that the line can be parsed. */
function formatEntryName(name: string): string {
  return toSingleLine(name).replace(/:\s+/g, ':');
}

/** The title, then a "name: text" line for each entry with text. Empty when there is none. */
export function formatMeetingList({ title, entries }: MeetingList): string {
  const lines = entries
    .filter(({ text }) => !isBlank(text))
    .map(({ name, text }) =>
      [formatEntryName(name), toSingleLine(text)].filter(Boolean).join(NAME_SEPARATOR),
    );
  return lines.length > 0 ? [title, ...lines].join('\n') : '';
}

/** The inverse of `formatMeetingList`. A line without a name becomes an entry with an empty one. */
export function parseMeetingList(body: string): MeetingList {
  const [title = '', ...lines] = body.split('\n').filter((line) => !isBlank(line));
  const entries = lines.map((line) => {
    const index = line.indexOf(NAME_SEPARATOR);
    if (index < 0) return { name: '', text: line };
    return { name: line.slice(0, index), text: line.slice(index + NAME_SEPARATOR.length) };
  });
  return { title, entries };
}

/** Numbers the second and later occurrences of a name, since a line is found by its name. */
export function createUniqueNames(names: string[]): string[] {
  const counts = new Map<string, number>();
  return names.map(formatEntryName).map((name) => {
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return count === 1 ? name : `${name} (${count})`;
  });
}

/** Starts the id of a post that was written as a meeting's list, so that any device can resume it. */
export const MEETING_ID_PREFIX = 'meeting-';

/** The first of `drafts` that is a meeting's list for this group alone. */
export function findMeetingDraft(drafts: Post[], groupId: string): Post | undefined {
  return drafts.find(
    ({ id, category, photos, targetGroupIds }) =>
      id.startsWith(MEETING_ID_PREFIX) &&
      category === 'prayer' &&
      photos.length === 0 &&
      targetGroupIds.join() === groupId,
  );
}
