import Ionicons from '@expo/vector-icons/Ionicons';
import { GowunBatang_400Regular } from '@expo-google-fonts/gowun-batang/400Regular';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { useFonts } from 'expo-font';
import pretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import pretendardSemibold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { useEffect, useState } from 'react';

import { FONTS } from '@/constants/typography';
import type { AppDependencies } from '@/platform/appDependencies';
import { createAppStore, type AppStore } from '@/stores/appStore';

const FONT_SOURCES = {
  ...Ionicons.font,
  [FONTS.regular]: pretendardRegular,
  [FONTS.semibold]: pretendardSemibold,
  [FONTS.bold]: pretendardBold,
  [FONTS.serif]: Literata_400Regular,
  [FONTS.hangulSerif]: GowunBatang_400Regular,
};

/** Null until the fonts and the device's stored state are loaded. Nothing here needs the network. */
export function useAppStartup(dependencies: AppDependencies): AppStore | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [appStore, setAppStore] = useState<AppStore | null>(null);
  const [startupError, setStartupError] = useState<Error | null>(null);

  useEffect(() => {
    const appStorePromise = createAppStore(dependencies);
    appStorePromise.then(setAppStore, setStartupError);
    return () => {
      appStorePromise
        .then((store) => store.dispose())
        .catch(dependencies.errorReporter.reportError);
    };
  }, [dependencies]);

  if (startupError) throw startupError;
  return areFontsLoaded || fontError ? appStore : null;
}
