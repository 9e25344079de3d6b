import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createIsolatedFirestore } from '../tests/support/adminFirestore';
import { registerCleanup } from '../tests/support/cleanup';

const KOREAN_ARGS = ['--locale', 'ko', '--translation-name', '예시역', '--attribution', '예시회'];

async function setUpImport() {
  const firestore = createIsolatedFirestore();
  const directory = await mkdtemp(join(tmpdir(), 'streamside-import-'));
  registerCleanup(() => rm(directory, { recursive: true }));

  async function runImport(fileText: string, args = KOREAN_ARGS) {
    const filePath = join(directory, 'verses.txt');
    await writeFile(filePath, fileText);
    const scriptArgs = ['scripts/importScripture.ts', ...args, '--project', firestore.projectId];
    return promisify(execFile)(process.execPath, ['--import', 'tsx', ...scriptArgs, filePath], {
      env: process.env,
    });
  }

  async function readChapters() {
    const { docs } = await firestore.collection('scriptureChapters').get();
    return Object.fromEntries(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  }
  return { firestore, runImport, readChapters };
}

it('stores each chapter with its credit and prints a summary', async () => {
  const { runImport, readChapters } = await setUpImport();

  const { stdout } = await runImport('창1:2 둘째 줄\n창1:1 첫째 줄\n창2:1 셋째 줄');

  expect(stdout).toContain('Imported 예시역 (books: 1, chapters: 2, verses: 3)');
  expect((await readChapters()).ko_Gen_1).toEqual({
    translation: { locale: 'ko', name: '예시역', attribution: '예시회' },
    bookId: 'Gen',
    chapter: 1,
    checksum: expect.any(String),
    verses: [
      { verse: 1, text: '첫째 줄' },
      { verse: 2, text: '둘째 줄' },
    ],
  });
});

it('replaces a chapter when it is run again, and keeps the rest of its book', async () => {
  const { firestore, runImport } = await setUpImport();
  await runImport('창1:1 첫째 줄\n창2:1 둘째 줄');

  await runImport('창1:1 고친 줄');

  const book = await firestore.doc('scriptureBooks/ko_Gen').get();
  expect(JSON.parse(book.get('chaptersJson')).map(({ verses }) => verses)).toEqual([
    [{ verse: 1, text: '고친 줄' }],
    [{ verse: 1, text: '둘째 줄' }],
  ]);
});

it.each([
  ['a bad last line', '창1:1 첫째 줄\n창2:1 둘째 줄\n깨진 줄', 'line 3: expected'],
  ['text in the other language', 'Gen 1:1 A line', 'locale (ko) is not the language'],
])('writes nothing for a file with %s', async (_fault, fileText, expectedMessage) => {
  const { runImport, readChapters } = await setUpImport();

  await expect(runImport(fileText)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
  expect(await readChapters()).toEqual({});
});
