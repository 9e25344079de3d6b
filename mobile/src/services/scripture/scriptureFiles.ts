import { z } from 'zod';

import type { Locale } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import {
  scriptureChapterSchema,
  type ScriptureChapter,
} from '@streamside/domain/scripture/scriptureText';
import {
  translationManifestSchema,
  type TranslationManifest,
} from '@streamside/domain/scripture/translationManifest';

import type { FileStore } from '@/platform/fileStore';
import { parseRecord } from '@/platform/keyValueStorage';

// Scripture is kept in files, so that it never competes with the user's records for AsyncStorage.
// A download belongs to the device. The chapters that a user opened are erased at sign-out.

const chaptersSchema = z.array(scriptureChapterSchema);

const getDownloadDirectory = (locale: Locale): string => `scripture/${locale}`;
const getBookPath = (locale: Locale, bookId: BookId): string =>
  `${getDownloadDirectory(locale)}/${bookId}.json`;
const getManifestPath = (locale: Locale): string => `${getDownloadDirectory(locale)}/manifest.json`;
const getChapterPath = (userId: string, chapterId: string): string =>
  `${userId}/scripture/${chapterId}.json`;

/** Every read here resolves to undefined for a file that is absent or damaged. */
export async function readBookFile(
  fileStore: FileStore,
  locale: Locale,
  bookId: BookId,
): Promise<ScriptureChapter[] | undefined> {
  return parseRecord(
    await fileStore.readText('document', getBookPath(locale, bookId)),
    chaptersSchema,
  );
}

export function writeBookFile(
  fileStore: FileStore,
  locale: Locale,
  bookId: BookId,
  chaptersJson: string,
): Promise<void> {
  return fileStore.writeText('document', getBookPath(locale, bookId), chaptersJson);
}

/** The manifest of the books that are downloaded so far. */
export async function readManifestFile(
  fileStore: FileStore,
  locale: Locale,
): Promise<TranslationManifest | undefined> {
  return parseRecord(
    await fileStore.readText('document', getManifestPath(locale)),
    translationManifestSchema,
  );
}

export function writeManifestFile(
  fileStore: FileStore,
  manifest: TranslationManifest,
): Promise<void> {
  return fileStore.writeText(
    'document',
    getManifestPath(manifest.translation.locale),
    JSON.stringify(manifest),
  );
}

export function deleteDownloadFiles(fileStore: FileStore, locale: Locale): Promise<void> {
  return fileStore.deletePath('document', getDownloadDirectory(locale));
}

export async function readChapterFile(
  fileStore: FileStore,
  userId: string,
  chapterId: string,
): Promise<ScriptureChapter | undefined> {
  return parseRecord(
    await fileStore.readText('cache', getChapterPath(userId, chapterId)),
    scriptureChapterSchema,
  );
}

export function writeChapterFile(
  fileStore: FileStore,
  userId: string,
  chapterId: string,
  chapter: ScriptureChapter,
): Promise<void> {
  return fileStore.writeText('cache', getChapterPath(userId, chapterId), JSON.stringify(chapter));
}
