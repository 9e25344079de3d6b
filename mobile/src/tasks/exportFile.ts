import { onlineManager } from '@tanstack/react-query';
import { strToU8 } from 'fflate';

import { formatJson } from '@streamside/domain/journal/formatJson';
import {
  listArchivePhotos,
  type ExportFormat,
  type JournalExport,
  type Omission,
} from '@streamside/domain/journal/journalExport';
import type { Photo } from '@streamside/domain/photos/photo';

import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { MediaNotFoundError } from '@/platform/mediaStore';
import { formatMarkdown } from '@/services/journal/formatMarkdown';
import { createZipWriter } from '@/services/journal/zipWriter';
import { readPhotoBytes } from '@/services/photos/stagedPhotos';
import type { Session } from '@/stores/session';

import { collectJournal } from './collectJournal';

const FILE_TYPES = {
  markdown: { extension: 'md', mimeType: 'text/markdown' },
  json: { extension: 'json', mimeType: 'application/json' },
  zip: { extension: 'zip', mimeType: 'application/zip' },
} satisfies Record<ExportFormat, object>;

// A ZIP file's offsets are 32 bits, and fflate writes no ZIP64. The rest is left for the texts.
const MAX_ARCHIVE_PHOTO_BYTES = 4_000_000_000;

export interface PhotoProgress {
  /** From 1 to `count`. */
  index: number;
  count: number;
}

interface ArchiveOptions {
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
async function findPhotoBytes(session: Session, photo: Photo): Promise<Uint8Array | null> {
  try {
    return await readPhotoBytes(session, photo);
  } catch (error) {
    if (error instanceof MediaNotFoundError || !onlineManager.isOnline()) return null;
    throw error;
  }
}

async function writeArchive(
  session: Session,
  journal: JournalExport,
  path: string,
  { onProgress, signal }: ArchiveOptions,
): Promise<Omit<ExportFile, 'mimeType'>> {
  const zip = await createZipWriter(session.dependencies.fileStore, path);
  const photos = listArchivePhotos(journal);
  const photoPathsByKey: Record<string, string> = {};
  let byteCount = 0;
  for (const [index, { photo, path: photoPath }] of photos.entries()) {
    if (signal?.aborted || byteCount > MAX_ARCHIVE_PHOTO_BYTES) break;
    onProgress?.({ index: index + 1, count: photos.length });
    const bytes = await findPhotoBytes(session, photo);
    if (!bytes) continue;
    await zip.addBytes(photoPath, bytes);
    photoPathsByKey[photo.key] = photoPath;
    byteCount += bytes.length;
  }

  const omissions = [...journal.omissions];
  if (Object.keys(photoPathsByKey).length < photos.length) omissions.push('photos');
  const archivedJournal = { ...journal, photoPathsByKey, omissions };
  await zip.addText('journal.md', formatMarkdown(archivedJournal));
  await zip.addText('journal.json', formatJson(archivedJournal));
  return { uri: await zip.finish(), omissions };
}

/** Writes everything that the user wrote to a file, which replaces the previous export. */
export async function createExportFile(
  session: Session,
  format: ExportFormat,
  options: ArchiveOptions = {},
): Promise<ExportFile> {
  const { fileStore } = session.dependencies;
  const { extension, mimeType } = FILE_TYPES[format];
  const directory = `${session.userId}/export`;
  const path = `${directory}/streamside-${getDeviceLocalDate()}.${extension}`;
  const journal = await collectJournal(session);
  await fileStore.deletePath('cache', directory);

  if (format === 'zip')
    return { ...(await writeArchive(session, journal, path, options)), mimeType };
  const text = format === 'json' ? formatJson(journal) : formatMarkdown(journal);
  const uri = await fileStore.writeBytes('cache', path, strToU8(text));
  return { uri, mimeType, omissions: journal.omissions };
}
