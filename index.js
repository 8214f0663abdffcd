import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPlatformServices } from './src/platform/createPlatformServices';

const services = createPlatformServices();

function PhoneApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
