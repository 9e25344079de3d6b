import { z } from 'zod';

import { createCompositeId } from '../collections';
import type { Locale } from '../fields';
import { BOOKS, type BookId } from './books';
import { getFallbackLocale, translationSchema } from './scriptureText';

const bookEntrySchema = z.object({ checksum: z.string(), byteCount: z.number() });

/** A document of `scriptureManifests`, whose id is the locale: what an operator has imported. */
export const translationManifestSchema = z.object({
  translation: translationSchema,
  booksById: z.record(z.string(), bookEntrySchema),
});
export type TranslationManifest = z.infer<typeof translationManifestSchema>;

/** A document of `scriptureBooks`, so that a download costs one read a book. */
export const scriptureBookSchema = z.object({
  /** The book's chapters. A phone writes it to a file without parsing it. */
  chaptersJson: z.string(),
});

export function getBookDocumentId(locale: Locale, bookId: BookId): string {
  return createCompositeId(locale, bookId);
}

export function findManifest(
  manifests: TranslationManifest[] | undefined,
  locale: Locale,
): TranslationManifest | undefined {
  return manifests?.find(({ translation }) => translation.locale === locale);
}

/** The locale whose text a reader of `locale` gets: the other one, if only that is imported. */
export function resolveTextLocale(
  manifests: TranslationManifest[] | undefined,
  locale: Locale,
): Locale {
  const manifest =
    findManifest(manifests, locale) ?? findManifest(manifests, getFallbackLocale(locale));
  return manifest?.translation.locale ?? locale;
}

/** In canonical order. */
export function listBookIds({ booksById }: TranslationManifest): BookId[] {
  return BOOKS.map(({ id }) => id).filter((bookId) => bookId in booksById);
}

/** The books of `manifest` that `downloaded` lacks, or holds from another import. */
export function listPendingBookIds(
  manifest: TranslationManifest,
  downloaded: TranslationManifest,
): BookId[] {
  return listBookIds(manifest).filter(
    (bookId) => manifest.booksById[bookId]?.checksum !== downloaded.booksById[bookId]?.checksum,
  );
}

export function sumByteCounts(
  manifest: TranslationManifest,
  bookIds: BookId[] = listBookIds(manifest),
): number {
  return bookIds.reduce((sum, bookId) => sum + (manifest.booksById[bookId]?.byteCount ?? 0), 0);
}
