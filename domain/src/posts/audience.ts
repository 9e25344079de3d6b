import type { Group } from '../groups/group';

// About two lines on the narrowest screen.
const MAX_SUMMARY_LENGTH = 60;

export interface AudienceNames {
  /** The target groups that the viewer belongs to, in the order of `groups`. */
  names: string[];
  /** The first `names` that fit in a summary; at least one, if there is any. */
  summaryNames: string[];
  /** Target groups that the viewer does not belong to, and so cannot name. */
  unknownCount: number;
}

export function getAudienceNames(
  targetGroupIds: string[],
  groups: Pick<Group, 'id' | 'name'>[],
): AudienceNames {
  const names = groups.filter(({ id }) => targetGroupIds.includes(id)).map(({ name }) => name);
  const summaryNames = names.filter(
    (_name, index) =>
      index === 0 || names.slice(0, index + 1).join(', ').length <= MAX_SUMMARY_LENGTH,
  );
  return { names, summaryNames, unknownCount: targetGroupIds.length - names.length };
}
