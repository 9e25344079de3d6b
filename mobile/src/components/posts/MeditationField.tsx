import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { isBlank } from '@streamside/domain/fields';
import { LIMITS } from '@streamside/domain/limits';
import { MEDITATION_PARTS, type MeditationPart } from '@streamside/domain/posts/post';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import type { Composer } from '@/stores/posts/composerStore';

import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';

interface MeditationFieldProps {
  composer: Composer;
  part: MeditationPart;
  onFocus(): void;
}

export function MeditationField({ composer, part, onFocus }: MeditationFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useStore(composer.state, ({ content }) => content[part]);
  const [isFocused, setIsFocused] = useState(false);
  const isDone = !isFocused && !isBlank(text);
  const label = t(`posts.parts.${part}`);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus();
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.step, (isFocused || isDone) && styles.activeStep]}>
        {isDone ? (
          <Icon name="checkmark" size={15} color="onAccent" />
        ) : (
          <AppText
            weight="semibold"
            color={isFocused ? 'onAccent' : 'textSecondary'}
            allowFontScaling={false}
            style={styles.stepNumber}
          >
            {MEDITATION_PARTS.indexOf(part) + 1}
          </AppText>
        )}
      </View>
      <View style={styles.field}>
        <AppText variant="label">{label}</AppText>
        <AppTextInput
          aria-label={label}
          variant={part === 'rhema' && text !== '' ? 'scripture' : 'body'}
          multiline
          scrollEnabled={false}
          placeholder={t(`composer.prompts.${part}`)}
          value={text}
          onChangeText={(nextText) => composer.updateContent({ [part]: nextText })}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focusedInput]}
        />
        <FieldMessage text={text} maxLength={LIMITS.postTextLength} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  step: {
    width: 26,
    height: 26,
    marginTop: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  activeStep: { backgroundColor: colors.accent },
  stepNumber: { fontSize: 13, lineHeight: 18 },
  field: { flex: 1 },
  input: {
    minHeight: SIZE.touchTarget,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  focusedInput: {
    paddingBottom: SPACING.md - 1,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
}));
