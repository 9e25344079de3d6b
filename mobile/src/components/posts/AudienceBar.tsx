import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useTargetChoices } from '@/hooks/posts/useTargetChoices';
import type { Composer } from '@/stores/posts/composerStore';

import { Audience } from './Audience';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

function dismissKeyboard(): void {
  void KeyboardController.dismiss();
}

interface AudienceBarProps {
  composer: Composer;
  onOpenPicker(): void;
}

/** Above the keyboard: the audience, and the field controls. */
function KeyboardBar({ composer, onOpenPicker }: AudienceBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const targetGroupIds = useStore(composer.state, ({ content }) => content.targetGroupIds);
  const hasSeveralFields = useStore(composer.state, ({ content }) => content.kind === 'meditation');
  return (
    <View style={[styles.bar, styles.keyboardBar]}>
      <View style={styles.audience}>
        <Audience targetGroupIds={targetGroupIds} onChange={onOpenPicker} />
      </View>
      {hasSeveralFields && (
        <>
          <IconButton
            icon="chevron-up"
            label={t('composer.previousField')}
            onPress={() => KeyboardController.setFocusTo('prev')}
          />
          <IconButton
            icon="chevron-down"
            label={t('composer.nextField')}
            onPress={() => KeyboardController.setFocusTo('next')}
          />
        </>
      )}
      <Button label={t('common.done')} variant="text" size="small" onPress={dismissKeyboard} />
    </View>
  );
}

/** Who will see the post. It is on screen at all times while the user writes. */
export function AudienceBar({ composer, onOpenPicker }: AudienceBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const choices = useTargetChoices(composer);
  const isEditing = useStore(composer.state, ({ editedPost }) => editedPost !== null);
  const targetGroupIds = useStore(composer.state, ({ content }) => content.targetGroupIds);
  if (isKeyboardVisible) return <KeyboardBar composer={composer} onOpenPicker={onOpenPicker} />;

  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        <Caption weight="semibold">
          {t(isEditing && choices.length > 1 ? 'composer.audienceLocked' : 'composer.shareWith')}
        </Caption>
        {choices.length > 1 && <Audience targetGroupIds={targetGroupIds} onChange={onOpenPicker} />}
      </View>
      <ChipRow>
        {choices.map(({ groupId, label, isPersonal, isSelected, toggle }) => (
          <Chip
            key={groupId}
            role="checkbox"
            label={label}
            icon={(isPersonal && 'lock-closed') || (isSelected && 'checkmark') || undefined}
            isSelected={isSelected}
            onPress={toggle}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingVertical: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border },
  keyboardBar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  audience: { flex: 1, flexDirection: 'row' },
  summary: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
}));
