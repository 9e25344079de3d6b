import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import type { MeetingLine } from '@/hooks/prayers/useMeetingLines';

import { UserAvatar } from '../profiles/UserAvatar';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { IconTile } from '../ui/IconTile';

const AVATAR_SIZE = 36;

function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}

export function MeetingLineField({ line }: { line: MeetingLine }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId, name, text, update } = line;
  const returnKeyProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
  return (
    <View style={styles.line}>
      {userId ? (
        <UserAvatar userId={userId} size={AVATAR_SIZE} />
      ) : (
        <IconTile icon="person-outline" size={AVATAR_SIZE} />
      )}
      <View style={styles.fields}>
        {userId ? (
          <AppText variant="secondary" weight="semibold">
            {name}
          </AppText>
        ) : (
          <AppTextInput
            aria-label={t('prayers.meeting.name')}
            autoFocus={name === '' && text === ''}
            autoCapitalize="words"
            variant="label"
            placeholder={t('prayers.meeting.name')}
            value={name}
            onChangeText={(nextName) => update({ name: nextName })}
            style={styles.name}
            {...returnKeyProps}
          />
        )}
        <AppTextInput
          aria-label={t('prayers.meeting.lineLabel', {
            name: name || t('prayers.meeting.someoneElse'),
          })}
          multiline
          scrollEnabled={false}
          placeholder={t('prayers.meeting.placeholder')}
          value={text}
          onChangeText={(nextText) => update({ text: nextText })}
          style={styles.text}
          {...returnKeyProps}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  fields: { flex: 1 },
  name: { minHeight: AVATAR_SIZE },
  text: { minHeight: SIZE.touchTarget, paddingTop: 2, paddingBottom: SPACING.md },
}));
