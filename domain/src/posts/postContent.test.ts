import { createEmptyContent, findPreviewPart } from './postContent';

it.each([
  [{ observation: 'Seen', interpretation: 'Meant', application: 'Done' }, 'application'],
  [{ observation: 'Seen', interpretation: 'Meant' }, 'observation'],
  [{ rhema: 'Be still' }, undefined],
])('previews %j with the part %s', (parts, expectedPart) => {
  expect(findPreviewPart({ ...createEmptyContent('meditation', []), ...parts })).toBe(expectedPart);
});
