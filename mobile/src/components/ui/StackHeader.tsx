import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useFittedTextStyle } from '@/hooks/core/useTextScale';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** A small line under the title. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
}

export function StackHeader({
  title,
  subtitle,
  trailing,
  isModal = false,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fittedStyle = useFittedTextStyle('subheading', 0.054);
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={[styles.leading, { width: trailingWidth }]}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          size={26}
          label={t(isModal ? 'common.close' : 'common.back')}
          onPress={navigation.goBack}
        />
      </View>
      <View style={styles.titles}>
        {title && (
          <AppText
            role="heading"
            variant="subheading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.6}
            style={fittedStyle}
          >
            {title}
          </AppText>
        )}
        {subtitle}
      </View>
      <View
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        style={styles.trailing}
      >
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  // As wide as the trailing side, which centers the title, but it gives way to a long title first.
  leading: { flexShrink: 100, minWidth: SIZE.touchTarget },
  titles: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  trailing: { minWidth: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
