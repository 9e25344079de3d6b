import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { Group } from '@streamside/domain/groups/group';
import {
  createUniqueNames,
  formatMeetingList,
  parseMeetingList,
  type MeetingEntry,
  type MeetingList,
} from '@streamside/domain/prayers/meetingList';

import { getProfileQuery } from '@/services/profiles/profileDocument';
import type { Composer } from '@/stores/posts/composerStore';

import { useSession } from '../core/appContexts';
import { useVisibleUserIds } from '../moderation/useVisibility';

// Each line reads a profile, so a large group is shown in parts.
const MEMBER_PAGE_SIZE = 20;

interface Entry extends MeetingEntry {
  /** Typed into a line for someone else, where it stays even if its name matches a member's. */
  isGuest?: boolean;
}

export interface MeetingLine extends MeetingEntry {
  key: string;
  /** Undefined for someone who is not a listed member, whose name can be edited. */
  userId?: string;
  update(changes: Partial<MeetingEntry>): void;
}

interface MeetingLines {
  title: string;
  lines: MeetingLine[];
  addLine(): void;
  /** Undefined once every member has a line. */
  showMoreMembers?(): void;
}

function useMemberNames(userIds: string[]): { userId: string; name: string }[] {
  const session = useSession();
  const profiles = useQueries({
    queries: userIds.map((id) => getProfileQuery(session, id)),
  }).flatMap(({ data }) => data ?? []);
  const names = createUniqueNames(profiles.map(({ displayName }) => displayName));
  return profiles.map(({ id }, index) => ({ userId: id, name: names[index] ?? '' }));
}

/** Edits the composer's body as a line for each member of `group`, then lines for anyone else. */
export function useMeetingLines(
  composer: Composer,
  group: Group,
  defaultTitle: string,
): MeetingLines {
  const body = useStore(composer.state, ({ content }) => content.body);
  const [editedList, setEditedList] = useState<MeetingList & { entries: Entry[] }>();
  // The body also changes when another device saves the draft.
  const isEditedListCurrent = editedList && formatMeetingList(editedList) === body;
  const list = isEditedListCurrent ? editedList : parseMeetingList(body);
  const entries: Entry[] = list.entries;
  const title = list.title || defaultTitle;

  const [memberCount, setMemberCount] = useState(MEMBER_PAGE_SIZE);
  const memberIds = useVisibleUserIds(group.memberIds);
  const members = useMemberNames(memberIds.slice(0, memberCount));

  function setEntry(index: number, entry: Entry): void {
    const nextList = {
      title,
      entries: [...entries.slice(0, index), entry, ...entries.slice(index + 1)],
    };
    const nextBody = formatMeetingList(nextList);
    setEditedList(nextList);
    if (nextBody !== body) composer.updateContent({ body: nextBody });
  }

  const memberIndexes = new Set<number>();
  const memberLines = members.map(({ userId, name }): MeetingLine => {
    const foundIndex = entries.findIndex((entry) => !entry.isGuest && entry.name === name);
    const index = foundIndex < 0 ? entries.length : foundIndex;
    const entry = entries[index] ?? { name, text: '' };
    memberIndexes.add(index);
    return {
      ...entry,
      key: userId,
      userId,
      update: (changes) => setEntry(index, { ...entry, ...changes }),
    };
  });
  const guestLines = entries.flatMap((entry, index): MeetingLine[] => {
    if (memberIndexes.has(index)) return [];
    return [
      {
        ...entry,
        key: `guest ${index}`,
        update: (changes) => setEntry(index, { ...entry, ...changes, isGuest: true }),
      },
    ];
  });

  return {
    title,
    lines: [...memberLines, ...guestLines],
    addLine: () => setEntry(entries.length, { name: '', text: '', isGuest: true }),
    showMoreMembers:
      memberIds.length > memberCount
        ? () => setMemberCount(memberCount + MEMBER_PAGE_SIZE)
        : undefined,
  };
}
