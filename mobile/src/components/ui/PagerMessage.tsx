import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { PageSequence } from '@/hooks/core/usePageSequence';

import { EmptyState } from './EmptyState';
import { SwipePager } from './SwipePager';

type PagerMessageProps = ComponentProps<typeof EmptyState> & { pages: PageSequence };

/** A page that holds only a message: the closing page, or an item that is gone. */
export function PagerMessage({ pages, ...message }: PagerMessageProps): ReactElement {
  return (
    <SwipePager pageIndex={pages.pageIndex} onPrevious={pages.showPrevious} onNext={pages.showNext}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...message} />
      </ScrollView>
    </SwipePager>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
