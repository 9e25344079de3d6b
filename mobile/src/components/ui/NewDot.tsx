import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

/** Marks something that the user has not seen. */
export function NewDot(): ReactElement {
  const { t } = useTranslation();
  return <View role="img" aria-label={t('common.new')} style={useStyles().dot} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
