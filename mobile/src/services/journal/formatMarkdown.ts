import type { Comment } from '@streamside/domain/comments/comment';
import { isBlank } from '@streamside/domain/fields';
import { escapeMarkdownBlock, escapeMarkdownLine } from '@streamside/domain/journal/escapeMarkdown';
import {
  groupCommentsByPost,
  type CommentedPost,
  type JournalExport,
} from '@streamside/domain/journal/journalExport';
import type { SermonNote } from '@streamside/domain/journal/sermonNote';
import { MEDITATION_PARTS, type Post } from '@streamside/domain/posts/post';
import { getPostTopic } from '@streamside/domain/posts/postContent';
import type { ReadingDay } from '@streamside/domain/schedules/reading';
import type { HighlightRun } from '@streamside/domain/scripture/highlight';

import { formatDate } from '@/i18n/dateText';
import { i18n } from '@/i18n/i18n';
import { formatPassageRefs } from '@/i18n/scheduleText';

import { formatAudience, formatDay, formatPassage, getOwnCommentLabel } from './exportLabels';

/** Empty strings are dropped, here and in `joinLabels`. */
function joinBlocks(blocks: string[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

function joinLabels(labels: string[]): string {
  return escapeMarkdownLine(labels.filter(Boolean).join(' · '));
}

function formatLabeledText(label: string, text: string): string {
  return joinBlocks([`**${label}**`, escapeMarkdownBlock(text)]);
}

function formatAnswer({ answeredAt, answerNote }: Post): string {
  if (answeredAt === null) return '';
  const label = joinLabels([i18n.t('journal.answered'), formatDate(answeredAt, 'fullDate')]);
  return formatLabeledText(label, answerNote);
}

function formatPost(post: Post, journal: JournalExport): string {
  const topic = i18n.t(`posts.topics.${getPostTopic(post)}`);
  const count = post.photos.length;
  const photoCount = count > 0 ? i18n.t('photos.count', { count }) : '';
  const photoPaths = post.photos.flatMap(({ key }) => journal.photoPathsByKey[key] ?? []);
  return joinBlocks([
    `### ${joinLabels([formatDay(post.localDate), formatPassage(post.passageRef) || topic])}`,
    `*${joinLabels([topic, formatAudience(post, journal), photoCount])}*`,
    ...MEDITATION_PARTS.filter((part) => !isBlank(post[part])).map((part) =>
      formatLabeledText(i18n.t(`posts.parts.${part}`), post[part]),
    ),
    escapeMarkdownBlock(post.body),
    ...photoPaths.map((path) => `![](${path})`),
    formatAnswer(post),
  ]);
}

function formatNote(note: SermonNote): string {
  const serviceType = i18n.t(`notes.serviceTypes.${note.serviceType}`);
  return joinBlocks([
    `### ${joinLabels([formatDay(note.serviceDate), note.title])}`,
    `*${joinLabels([serviceType, formatPassage(note.passageRef), note.preacher])}*`,
    escapeMarkdownBlock(note.body),
  ]);
}

function formatComment({ createdAt, body }: Comment, label: string): string {
  const time = [formatDate(createdAt, 'weekdayFullDate'), formatDate(createdAt, 'time')];
  return joinBlocks([`#### ${joinLabels([label, ...time])}`, escapeMarkdownBlock(body)]);
}

function formatEntry(post: Post, comments: Comment[], journal: JournalExport): string {
  const label = getOwnCommentLabel(post);
  return joinBlocks([
    formatPost(post, journal),
    ...comments.map((comment) => formatComment(comment, label)),
  ]);
}

function describeCommentedPost(post: CommentedPost | undefined): string {
  if (!post) return i18n.t('journal.export.document.unavailablePost');
  const name = post.authorName ?? i18n.t('common.deletedUser');
  return i18n.t('journal.export.document.postBy', { name, date: formatDay(post.localDate) });
}

function formatCommentedPost(post: CommentedPost | undefined, comments: Comment[]): string {
  const label = i18n.t('journal.export.document.comment');
  return joinBlocks([
    `### ${escapeMarkdownLine(describeCommentedPost(post))}`,
    ...comments.map((comment) => formatComment(comment, label)),
  ]);
}

function formatHighlight({ passageRef, color, createdAt }: HighlightRun): string {
  const colorName = i18n.t(`reader.highlights.colors.${color}`);
  return `- ${joinLabels([formatPassage(passageRef), colorName, formatDate(createdAt, 'fullDate')])}`;
}

function formatReading({ date, passageRefs, title, question }: ReadingDay): string {
  return joinBlocks([
    `### ${joinLabels([formatDay(date), formatPassageRefs(passageRefs), title])}`,
    escapeMarkdownBlock(question),
  ]);
}

function formatSection(title: string, entries: string[]): string {
  return entries.length > 0 ? joinBlocks([`## ${title}`, ...entries]) : '';
}

/** One document in the app's current language. */
export function formatMarkdown(journal: JournalExport): string {
  const formatPosts = (posts: Post[]) => posts.map((post) => formatPost(post, journal));
  const { commentsByOwnPostId, commentsByOtherPostId } = groupCommentsByPost(journal);
  const entries = journal.posts.map((post) =>
    formatEntry(post, commentsByOwnPostId.get(post.id) ?? [], journal),
  );
  const commentedPosts = [...commentsByOtherPostId].map(([postId, comments]) =>
    formatCommentedPost(journal.commentedPostsById[postId], comments),
  );
  const date = formatDate(journal.exportedAt, 'fullDate');
  const document = joinBlocks([
    `# ${i18n.t('journal.export.document.title')}`,
    i18n.t('journal.export.document.exportedOn', { date }),
    ...journal.omissions.map((omission) => `> ${i18n.t(`journal.export.omissions.${omission}`)}`),
    formatSection(i18n.t('journal.export.sections.posts'), entries),
    formatSection(i18n.t('journal.export.sections.drafts'), formatPosts(journal.drafts)),
    formatSection(
      i18n.t('journal.export.sections.unsavedEdits'),
      formatPosts(journal.unsavedEdits),
    ),
    formatSection(i18n.t('journal.export.sections.notes'), journal.notes.map(formatNote)),
    formatSection(i18n.t('reader.highlights.title'), journal.highlights.map(formatHighlight)),
    formatSection(i18n.t('schedules.mine'), journal.readings.map(formatReading)),
    formatSection(i18n.t('journal.export.sections.comments'), commentedPosts),
  ]);
  return `${document}\n`;
}
