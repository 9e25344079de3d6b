import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createBrowserDependencies } from './browser/browserDependencies';
import { BrowserFrame } from './browser/BrowserFrame';
import { createPhoneDependencies } from './phoneDependencies';

if (Platform.OS === 'web') {
  const dependencies = createBrowserDependencies();
  registerRootComponent(() =>
    createElement(BrowserFrame, null, createElement(App, { dependencies })),
  );
} else {
  const dependencies = createPhoneDependencies();
  registerRootComponent(() => createElement(App, { dependencies }));
}
