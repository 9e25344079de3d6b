import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

/** The tab role maps to no iOS trait, so a hint names it for VoiceOver. */
export function TabButton(props: TouchableProps): ReactElement {
  const { t } = useTranslation();
  const hint = Platform.OS === 'ios' ? t('common.tabHint') : undefined;
  return <Touchable role="tab" accessibilityHint={hint} {...props} />;
}
