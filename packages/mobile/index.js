// The production entry: injects the native services into the app.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createApplication } from './src/application';
import { API_URL } from './src/config/apiUrl';
import { createNativeDeviceServices } from './src/services/device/nativeDeviceServices';
import { createSocketPushService } from './src/services/push/socketPushService';

const application = createApplication({
  apiUrl: API_URL,
  device: createNativeDeviceServices(),
  createPushService: createSocketPushService,
});

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { application })
);
