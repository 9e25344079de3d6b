import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { runBackgroundCheck } from '@/stores/alerts/backgroundCheck';

import { createBrowserDependencies } from './browser/browserDependencies';
import { BrowserFrame } from './browser/BrowserFrame';
import { applySwitchStyle } from './browser/switchStyle';
import { createPhoneDependencies } from './phoneDependencies';

if (Platform.OS === 'web') {
  const dependencies = createBrowserDependencies();
  applySwitchStyle();
  registerRootComponent(() =>
    createElement(BrowserFrame, null, createElement(App, { dependencies })),
  );
} else {
  const dependencies = createPhoneDependencies();
  defineBackgroundTask(() => runBackgroundCheck(dependencies));
  registerRootComponent(() => createElement(App, { dependencies }));
}
