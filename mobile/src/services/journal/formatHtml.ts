import { Bytes } from 'firebase/firestore';

import type { Comment } from '@streamside/domain/comments/comment';
import { parseLocalDate } from '@streamside/domain/dates/localDate';
import { getMonth, parseMonth } from '@streamside/domain/dates/month';
import { isBlank } from '@streamside/domain/fields';
import { groupCommentsByPost, type JournalExport } from '@streamside/domain/journal/journalExport';
import {
  getItemDate,
  isSermonNote,
  listJournalItems,
  type JournalItem,
} from '@streamside/domain/journal/journalSearch';
import { createSectionRows, type SectionRow } from '@streamside/domain/journal/sections';
import type { SermonNote } from '@streamside/domain/journal/sermonNote';
import { MEDITATION_PARTS, type Post } from '@streamside/domain/posts/post';

import { formatDate } from '@/i18n/dateText';
import { getCurrentLocale, i18n } from '@/i18n/i18n';
import { formatPostSubject } from '@/i18n/postText';

import { formatAudience, formatDay, formatPassage, getOwnCommentLabel } from './exportLabels';

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

const STYLES = `
@page { margin: 56pt; }
body { margin: 0; color: #1D1A17; font: 11pt/1.65 -apple-system, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', sans-serif; word-break: keep-all; overflow-wrap: anywhere; }
header { padding: 160pt 0 0; text-align: center; page-break-after: always; }
h1, blockquote { font-family: Georgia, 'Noto Serif CJK KR', serif; }
h1 { margin: 0 0 8pt; font-size: 28pt; font-weight: normal; }
h2 { margin: 28pt 0 0; font-size: 18pt; }
h3 { margin: 0; font-size: 13pt; }
h4 { margin: 10pt 0 0; color: #5B54B8; font-size: 9pt; }
h2, h3, h4, .details { page-break-after: avoid; }
article { margin-top: 14pt; padding-top: 14pt; border-top: 0.5pt solid #CFC6BA; }
p, blockquote { margin: 4pt 0 0; white-space: pre-wrap; }
blockquote { margin-top: 10pt; padding-left: 12pt; border-left: 2pt solid #5B54B8; font-size: 13pt; }
img { max-width: 48%; max-height: 260pt; margin: 10pt 4pt 0 0; border-radius: 6pt; page-break-inside: avoid; }
.details { margin: 0; color: #6B6259; font-size: 9pt; }
`;

/** JPEG files by photo key. */
export type PhotoBytesByKey = Map<string, Uint8Array>;

/** The only way that text enters the document, so that none of it can become markup. */
function formatElement(tag: string, text: string, className?: string): string {
  if (isBlank(text)) return '';
  const content = text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? '');
  return `<${tag}${className ? ` class="${className}"` : ''}>${content}</${tag}>`;
}

function formatDetails(labels: string[]): string {
  return formatElement('p', labels.filter(Boolean).join(' · '), 'details');
}

function formatLabeledText(label: string, text: string): string {
  return formatElement('h4', label) + formatElement('p', text);
}

// iOS prints no image from a file URI.
function formatImage(bytes: Uint8Array | undefined): string {
  return bytes
    ? `<img src="data:image/jpeg;base64,${Bytes.fromUint8Array(bytes).toBase64()}">`
    : '';
}

function formatPost(
  post: Post,
  notes: Comment[],
  journal: JournalExport,
  photos: PhotoBytesByKey,
): string[] {
  const parts = MEDITATION_PARTS.filter((part) => part !== 'rhema' && !isBlank(post[part]));
  const noteLabel = getOwnCommentLabel(post);
  return [
    formatElement('h3', formatDay(post.localDate)),
    formatDetails([formatPostSubject(post, getCurrentLocale()), formatAudience(post, journal)]),
    formatElement('blockquote', post.rhema),
    ...parts.map((part) => formatLabeledText(i18n.t(`posts.parts.${part}`), post[part])),
    formatElement('p', post.body),
    ...post.photos.map(({ key }) => formatImage(photos.get(key))),
    post.answeredAt === null
      ? ''
      : formatLabeledText(
          `${i18n.t('journal.answered')} · ${formatDate(post.answeredAt, 'fullDate')}`,
          post.answerNote,
        ),
    ...notes.map(({ createdAt, body }) =>
      formatLabeledText(`${noteLabel} · ${formatDate(createdAt, 'fullDate')}`, body),
    ),
  ];
}

function formatNote(note: SermonNote): string[] {
  return [
    formatElement('h3', formatDay(note.serviceDate)),
    formatDetails([
      i18n.t(`notes.serviceTypes.${note.serviceType}`),
      formatPassage(note.passageRef),
      note.preacher,
    ]),
    formatElement('blockquote', note.title),
    formatElement('p', note.body),
  ];
}

function formatCover(items: JournalItem[], { omissions }: JournalExport): string {
  const dates = items.map(getItemDate);
  const range = [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])].map((date) =>
    formatDate(parseLocalDate(date), 'fullDate'),
  );
  const lines = [
    formatElement('h1', i18n.t('journal.export.document.title')),
    formatElement('p', range.join(' – ')),
    ...omissions.map((omission) => formatDetails([i18n.t(`journal.export.omissions.${omission}`)])),
  ];
  return `<header>${lines.join('')}</header>`;
}

/** The posts and sermon notes as one book to print, oldest first, in the app's current language. */
export function formatHtml(journal: JournalExport, photos: PhotoBytesByKey): string {
  const { commentsByOwnPostId } = groupCommentsByPost(journal);
  const items = listJournalItems(journal.posts, journal.notes, []).reverse();

  function formatRow(row: SectionRow<JournalItem>): string {
    if (row.type === 'heading')
      return formatElement('h2', formatDate(parseMonth(row.section), 'monthYear'));
    const { item } = row;
    const blocks = isSermonNote(item)
      ? formatNote(item)
      : formatPost(item, commentsByOwnPostId.get(item.id) ?? [], journal, photos);
    return `<article>${blocks.join('')}</article>`;
  }

  const rows = createSectionRows(items, (item) => getMonth(getItemDate(item)));
  const head = `<meta charset="utf-8"><style>${STYLES}</style>`;
  const body = formatCover(items, journal) + rows.map(formatRow).join('\n');
  return `<!DOCTYPE html><html lang="${getCurrentLocale()}"><head>${head}</head><body>${body}</body></html>`;
}
