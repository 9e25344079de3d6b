import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { runBackgroundCheck } from '@/tasks/backgroundCheck';

import { createBrowserDependencies } from './browser/browserDependencies';
import { BrowserFrame } from './browser/BrowserFrame';
import { applySwitchStyle } from './browser/switchStyle';
import { createDeviceDependencies } from './deviceDependencies';

if (Platform.OS === 'web') {
  const dependencies = createBrowserDependencies();
  applySwitchStyle();
  registerRootComponent(() =>
    createElement(BrowserFrame, null, createElement(App, { dependencies })),
  );
} else {
  const dependencies = createDeviceDependencies();
  defineBackgroundTask(() => runBackgroundCheck(dependencies));
  registerRootComponent(() => createElement(App, { dependencies }));
}
