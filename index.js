import 'react-native-get-random-values';
import 'text-encoding-polyfill';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import App from './App.jsx';
import app from './app.json';
import {createAndroidPlatform} from './src/platform/index.js';

const platform = createAndroidPlatform();

const Root = () => <App platform={platform} />;

AppRegistry.registerComponent(app.name, () => Root);
