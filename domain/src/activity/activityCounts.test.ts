import { countActivity } from './activityCounts';

const createPost = (id, localDate, fields = {}) => ({
  id,
  localDate,
  kind: 'meditation',
  sourcePostId: null,
  ...fields,
});

describe('countActivity', () => {
  it('counts posts by kind and each attended day once', () => {
    const posts = [createPost('a', '2027-01-09'), createPost('b', '2027-01-09', { kind: 'life' })];
    const { countsByMonth } = countActivity(['2027-01-09'], posts, [
      { localDates: ['2027-01-03'] },
    ]);
    expect(countsByMonth.get('2027-01')).toEqual({
      meditations: 1,
      lifePosts: 1,
      attendanceDays: 2,
    });
  });

  it('counts a post and its shared copy once', () => {
    const posts = [
      createPost('copy', '2027-01-09', { sourcePostId: 'a' }),
      createPost('a', '2027-01-02'),
    ];
    expect(countActivity([], posts, []).countsByMonth.get('2027-01').meditations).toBe(1);
  });

  it('keeps the attendance of a day whose post was deleted', () => {
    expect(countActivity(['2027-01-09'], [], []).recordCountsByDate.has('2027-01-09')).toBe(true);
  });
});
