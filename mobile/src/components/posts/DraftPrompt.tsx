import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPostTexts, getPostTopic } from '@streamside/domain/posts/postContent';

import { SIZE, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';
import { useDraftPrompt } from '@/hooks/posts/useDraftPrompt';
import { formatRelativeTime } from '@/i18n/dateText';
import { formatPostSubject } from '@/i18n/postText';
import type { Composer } from '@/stores/posts/composerStore';

import { Audience } from './Audience';
import { TopicTile } from './TopicTile';
import { Button } from '../ui/Button';
import { DividedRows } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function DraftPrompt({ composer }: { composer: Composer }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isOpen, drafts, resumeDraft, confirmDiscard, dismiss } = useDraftPrompt(composer);

  return (
    <Sheet isOpen={isOpen} title={t('composer.drafts.title')} onClose={dismiss}>
      <DividedRows>
        {drafts.map((draft) => (
          <View key={draft.id}>
            <ListRow
              title={`${formatPostSubject(draft, locale)} · ${formatRelativeTime(draft.createdAt)}`}
              subtitle={
                getPostTexts(draft).join(' · ') || t('photos.count', { count: draft.photos.length })
              }
              leading={<TopicTile topic={getPostTopic(draft)} />}
              controls={
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="textSecondary"
                  label={t('composer.drafts.discard')}
                  onPress={() => confirmDiscard(draft)}
                />
              }
              onPress={() => resumeDraft(draft)}
            />
            <View style={styles.audience}>
              <Audience targetGroupIds={draft.targetGroupIds} />
            </View>
          </View>
        ))}
      </DividedRows>
      <Button
        label={t('composer.drafts.startNew')}
        variant="outline"
        onPress={dismiss}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  audience: {
    marginTop: -SPACING.sm,
    paddingLeft: SIZE.tile + SPACING.md,
    paddingBottom: SPACING.md,
  },
  button: { marginTop: SPACING.md },
});
