import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { device } from './src/native';
import { createServices } from './src/services/createServices';

// babel.config.cjs validates and inlines the setting when the bundle is built.
const baseUrl = process.env.WRENWAY_API_URL;
const services = createServices({ baseUrl, device });

const ReleaseApp = () => createElement(App, { device, services });

AppRegistry.registerComponent(name, () => ReleaseApp);
