import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

// These replace the library's defaults, which expose English labels to screen readers.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.dismissHint')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

export function SheetBackground({
  pointerEvents,
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents={pointerEvents} style={style} />;
}

export function SheetHandle(props: BottomSheetHandleProps): ReactElement {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} accessible={false} />
    </View>
  );
}
