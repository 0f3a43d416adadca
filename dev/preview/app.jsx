import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import {getI18n} from 'react-i18next';
import {AppRegistry} from 'react-native';
import App from '../../App.jsx';
import {createBrowserPlatform} from './platform.js';
import {setOffline} from './standIns/network.js';

document.fonts.add(new FontFace('Ionicons', `url(${iconFontUrl})`));
// For the end-to-end tests.
Object.assign(window, {setOffline, setLanguage: (language) => getI18n().changeLanguage(language)});

const platform = createBrowserPlatform(window.previewSettings);

const Root = () => <App platform={platform} />;

AppRegistry.registerComponent('Tribrach', () => Root);
AppRegistry.runApplication('Tribrach', {rootTag: document.getElementById('root')});
