import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/hooks/core/appContexts';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';

import { CountCard } from '../ui/CountCard';

/** How much of the user's writing is on this device. */
export function WritingCounts(): ReactElement {
  const { t } = useTranslation();

  const counts = {
    posts: useOwnPosts(({ publishedPosts }) => publishedPosts.length),
    notes: useStore(useSession().notes.ownNotes, (notes) => notes.length),
    drafts: useOwnPosts(({ drafts }) => drafts.length),
  };
  const sections = ['posts', 'notes', 'drafts'] as const;
  return (
    <CountCard
      counts={sections.map((section) => ({
        label: t(`journal.export.sections.${section}`),
        count: counts[section],
      }))}
    />
  );
}
