import type { ReactElement } from 'react';

import type { Post } from '@streamside/domain/posts/post';

import { useSession } from '@/hooks/core/appContexts';

import { EntryList, type EntryListProps } from './EntryList';
import { JournalRow } from './JournalRow';

type PostEntryListProps = Omit<EntryListProps<Post>, 'mirror' | 'getLocalDate' | 'renderEntry'>;

const getPostDate = (post: Post): string => post.localDate;
const renderPost = (post: Post): ReactElement => <JournalRow post={post} />;

export function PostEntryList(props: PostEntryListProps): ReactElement {
  const { mirror } = useSession().posts;
  return (
    <EntryList {...props} mirror={mirror} getLocalDate={getPostDate} renderEntry={renderPost} />
  );
}
