import ts from 'typescript';

import indexFile from './firestore.indexes.json';
import { findMissingIndex, type IndexFile } from '../tests/support/indexCoverage';
import { listQueryShapes } from '../tests/support/queryShapes';

const SOURCE_DIRECTORIES = ['domain/src', 'functions/src', 'mobile/src', 'scripts'];
// dataChecks.ts derives its queries from the index file.
const EXCLUDED_FILES = ['**/*.test.*', 'scripts/operator/dataChecks.ts'];

const shapes = listQueryShapes(
  ts.createProgram(ts.sys.readDirectory('.', ['.ts', '.tsx'], EXCLUDED_FILES, SOURCE_DIRECTORIES), {
    noLib: true,
    noResolve: true,
    jsx: ts.JsxEmit.Preserve,
    paths: {
      '@/*': [`${process.cwd()}/mobile/src/*`],
      '@streamside/domain/*': [`${process.cwd()}/domain/src/*`],
    },
  }),
);

function listMissingIndexes(file: IndexFile) {
  const lines = shapes.flatMap(({ location, clauses }) => {
    const missingIndex = findMissingIndex(clauses, file);
    return missingIndex ? `${location} needs ${missingIndex}` : [];
  });
  return [...new Set(lines)];
}

it('has an index for every query of the app, the functions and the scripts', () => {
  expect(listMissingIndexes(indexFile)).toEqual([]);
});

it('finds a missing collection-group index', () => {
  const fieldOverrides = indexFile.fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup !== 'reactions',
  );

  expect(listMissingIndexes({ ...indexFile, fieldOverrides })).toContainEqual(
    expect.stringContaining('COLLECTION_GROUP reactions: userId EQUALITY'),
  );
});

it.each([
  [
    'a filter that another function plans',
    'posts: status EQUALITY, targetGroupIds CONTAINS, publishedAt DESCENDING',
  ],
  ['a collection from a configuration', 'sermonNotes: ownerId EQUALITY, updatedAt ASCENDING'],
  [
    'a filter added to another query',
    'notifications: recipientId EQUALITY, isHidden EQUALITY, readAt EQUALITY',
  ],
])('finds the missing composite index of %s', (_description, expectedIndex) => {
  expect(listMissingIndexes({ ...indexFile, indexes: [] })).toContainEqual(
    expect.stringContaining(expectedIndex),
  );
});
