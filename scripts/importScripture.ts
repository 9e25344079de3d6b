// `npm run scripture:import`: loads a translation and refreshes the daily passages.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { localeSchema } from '@streamside/domain/fields';
import type { Translation } from '@streamside/domain/scripture/scriptureText';

import { connectFirestore } from './connectFirestore';
import { listMissingVerses, type BookChapter } from './scripture/chapters';
import { formatList, readTranslation } from './scripture/readTranslation';
import { writeBooks } from './scripture/writeBooks';
import { writeDailyPassages } from '../functions/src/scripture/writeDailyPassages';

const USAGE = `Usage: npm run scripture:import -- [options] FILE

  FILE                     Text with one verse a line: "창1:1 …" or "Gen 1:1 …"
  --locale en|ko           The language of the text (required)
  --translation-name NAME  Shown under every passage (required)
  --attribution TEXT       The rights holder, shown after the name
  --encoding NAME          The encoding of FILE, such as euc-kr. The default is utf-8.
  --project ID             A Firebase project. The default is the emulator of "npm run dev".
  --dry-run                Validate FILE and write nothing`;

const OPTIONS = {
  locale: { type: 'string' },
  'translation-name': { type: 'string', default: '' },
  attribution: { type: 'string', default: '' },
  encoding: { type: 'string', default: 'utf-8' },
  project: { type: 'string', default: 'demo-streamside' },
  'dry-run': { type: 'boolean', default: false },
  help: { type: 'boolean', default: false },
} as const;

function createTranslation(localeText: string | undefined, name: string, attribution: string) {
  const locale = localeSchema.safeParse(localeText).data;
  if (!locale) throw new Error(`--locale (${localeText}) must be en or ko.\n\n${USAGE}`);
  if (name.trim() === '') throw new Error(`--translation-name is required.\n\n${USAGE}`);
  return { locale, name: name.trim(), attribution: attribution.trim() } satisfies Translation;
}

function summarizeChapters(chapters: BookChapter[]): string {
  const bookCount = new Set(chapters.map(({ bookId }) => bookId)).size;
  const verseCount = chapters.reduce((sum, { verses }) => sum + verses.length, 0);
  return `books: ${bookCount}, chapters: ${chapters.length}, verses: ${verseCount}`;
}

async function importScripture(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  const [fileArgument, extraArgument] = positionals;
  if (!fileArgument || extraArgument) {
    throw new Error(`Expected one FILE, received ${positionals.length}.\n\n${USAGE}`);
  }
  const translation = createTranslation(
    values.locale,
    values['translation-name'],
    values.attribution,
  );

  // npm runs a script in the project's root; INIT_CWD is where the operator typed the command.
  const filePath = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const { chapters, titleLines } = await readTranslation(filePath, translation, values.encoding);
  const missingVerses = listMissingVerses(chapters);
  if (titleLines.length > 0) console.warn(`Skipped as a title:${formatList(titleLines)}`);
  if (missingVerses.length > 0) console.warn(`Omitted verses: ${missingVerses.join(', ')}`);
  if (values['dry-run']) return console.log(`The file is valid (${summarizeChapters(chapters)})`);

  const firestore = await connectFirestore(values.project);
  await writeBooks(firestore, translation, chapters, (bookId) => console.log(`  ${bookId}`));
  console.log('Refreshing the daily passages');
  await writeDailyPassages(firestore, Date.now());
  console.log(`Imported ${translation.name} (${summarizeChapters(chapters)})`);
}

importScripture().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
