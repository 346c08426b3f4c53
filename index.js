import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDependencies } from './src/services/native/createNativeDependencies';

const dependencies = createNativeDependencies();

function NativeApp() {
  return createElement(App, { dependencies });
}

AppRegistry.registerComponent(appName, () => NativeApp);
