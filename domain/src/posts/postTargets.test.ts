import { toggleTarget } from './postTargets';

describe('toggleTarget', () => {
  it.each([
    ['a group replaces the personal space', ['personal_me'], 'a', ['a']],
    ['a second group is added', ['a'], 'b', ['a', 'b']],
    ['the personal space replaces every group', ['a', 'b'], 'personal_me', ['personal_me']],
    ['removing the last group leaves the personal space', ['a'], 'a', ['personal_me']],
  ])('%s', (_description, targetGroupIds, groupId, expectedIds) => {
    expect(toggleTarget(targetGroupIds, groupId, 'me')).toEqual(expectedIds);
  });
});
