import { onlineManager } from '@tanstack/react-query';
import { strToU8 } from 'fflate';

import { formatJson } from '@streamside/domain/journal/formatJson';
import {
  listArchivePhotos,
  selectPeriod,
  type ArchivePhoto,
  type ExportFormat,
  type JournalExport,
  type Omission,
} from '@streamside/domain/journal/journalExport';
import { ALL_TIME, type Period } from '@streamside/domain/journal/period';
import type { Photo } from '@streamside/domain/photos/photo';
import type { PhotoVariant } from '@streamside/domain/photos/photoKeys';

import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { MediaNotFoundError } from '@/platform/mediaStore';
import { formatHtml, type PhotoBytesByKey } from '@/services/journal/formatHtml';
import { formatMarkdown } from '@/services/journal/formatMarkdown';
import { createZipWriter } from '@/services/journal/zipWriter';
import { readPhotoBytes } from '@/services/photos/stagedPhotos';
import type { Session } from '@/stores/session';

import { collectJournal } from './collectJournal';

const FILE_TYPES = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  markdown: { extension: 'md', mimeType: 'text/markdown' },
  json: { extension: 'json', mimeType: 'application/json' },
  zip: { extension: 'zip', mimeType: 'application/zip' },
} satisfies Record<ExportFormat, object>;

// A ZIP file's offsets are 32 bits, and fflate writes no ZIP64. The rest is left for the texts.
const MAX_ARCHIVE_PHOTO_BYTES = 4_000_000_000;

// A PDF's thumbnails are all in memory at once, inside one HTML string.
const MAX_PDF_PHOTO_BYTES = 25_000_000;

export interface PhotoProgress {
  /** From 1 to `count`. */
  index: number;
  count: number;
}

interface ExportOptions {
  /** Applies only to a PDF. */
  period?: Period;
  onProgress?(progress: PhotoProgress): void;
  /** Once aborted, no further photo is downloaded. */
  signal?: AbortSignal;
}

interface ExportFile {
  uri: string;
  mimeType: string;
  /** The file states them too. */
  omissions: Omission[];
}

/** Null for a photo that a retry would not bring; a download that merely failed rejects. */
async function findPhotoBytes(
  session: Session,
  photo: Photo,
  variant: PhotoVariant,
): Promise<Uint8Array | null> {
  try {
    return await readPhotoBytes(session, photo, variant);
  } catch (error) {
    if (error instanceof MediaNotFoundError || !onlineManager.isOnline()) return null;
    throw error;
  }
}

interface PhotoReader {
  variant: PhotoVariant;
  /** Past this total, no further photo is read. */
  maxByteCount: number;
  handlePhoto(photo: ArchivePhoto, bytes: Uint8Array): unknown;
}

/** Reads the journal's photos one at a time. Resolves to its omissions, with `photos` if one is missing. */
async function readPhotos(
  session: Session,
  journal: JournalExport,
  { variant, maxByteCount, handlePhoto }: PhotoReader,
  { onProgress, signal }: ExportOptions,
): Promise<Omission[]> {
  const photos = listArchivePhotos(journal);
  let readCount = 0;
  let byteCount = 0;
  for (const [index, archivePhoto] of photos.entries()) {
    if (signal?.aborted || byteCount > maxByteCount) break;
    onProgress?.({ index: index + 1, count: photos.length });
    const bytes = await findPhotoBytes(session, archivePhoto.photo, variant);
    if (!bytes) continue;
    await handlePhoto(archivePhoto, bytes);
    readCount += 1;
    byteCount += bytes.length;
  }
  return readCount < photos.length ? [...journal.omissions, 'photos'] : journal.omissions;
}

async function writePdf(
  session: Session,
  journal: JournalExport,
  path: string,
  options: ExportOptions,
): Promise<Omit<ExportFile, 'mimeType'>> {
  const { fileStore, pdfPrinter } = session.dependencies;
  const photos: PhotoBytesByKey = new Map();
  const reader: PhotoReader = {
    variant: 'thumbnail',
    maxByteCount: MAX_PDF_PHOTO_BYTES,
    handlePhoto: ({ photo }, bytes) => photos.set(photo.key, bytes),
  };
  const omissions = await readPhotos(session, journal, reader, options);
  const printedUri = await pdfPrinter.printToFile(formatHtml({ ...journal, omissions }, photos));
  // The printer's file has a random name, and lies outside what sign-out erases.
  const uri = await fileStore.writeBytes('cache', path, await fileStore.readBytes(printedUri));
  await fileStore.deleteTemporaryFile(printedUri);
  return { uri, omissions };
}

async function writeArchive(
  session: Session,
  journal: JournalExport,
  path: string,
  options: ExportOptions,
): Promise<Omit<ExportFile, 'mimeType'>> {
  const zip = await createZipWriter(session.dependencies.fileStore, path);
  const photoPathsByKey: Record<string, string> = {};
  const reader: PhotoReader = {
    variant: 'full',
    maxByteCount: MAX_ARCHIVE_PHOTO_BYTES,
    handlePhoto({ photo, path: photoPath }, bytes) {
      photoPathsByKey[photo.key] = photoPath;
      return zip.addBytes(photoPath, bytes);
    },
  };
  const omissions = await readPhotos(session, journal, reader, options);
  const archivedJournal = { ...journal, photoPathsByKey, omissions };
  await zip.addText('journal.md', formatMarkdown(archivedJournal));
  await zip.addText('journal.json', formatJson(archivedJournal));
  return { uri: await zip.finish(), omissions };
}

/** Writes everything that the user wrote to a file, which replaces the previous export. */
export async function createExportFile(
  session: Session,
  format: ExportFormat,
  options: ExportOptions = {},
): Promise<ExportFile> {
  const { fileStore } = session.dependencies;
  const { extension, mimeType } = FILE_TYPES[format];
  const directory = `${session.userId}/export`;
  const path = `${directory}/streamside-${getDeviceLocalDate()}.${extension}`;
  const journal = await collectJournal(session);
  await fileStore.deletePath('cache', directory);

  if (format === 'pdf') {
    const printedJournal = selectPeriod(journal, options.period ?? ALL_TIME);
    return { ...(await writePdf(session, printedJournal, path, options)), mimeType };
  }
  if (format === 'zip')
    return { ...(await writeArchive(session, journal, path, options)), mimeType };
  const text = format === 'json' ? formatJson(journal) : formatMarkdown(journal);
  const uri = await fileStore.writeBytes('cache', path, strToU8(text));
  return { uri, mimeType, omissions: journal.omissions };
}
