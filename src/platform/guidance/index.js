import Speech from '@mhpdev/react-native-speech';
import {Vibration} from 'react-native';
import {createSpeech} from './speech.js';
import {createVibrate} from './vibrate.js';

export const createGuidanceAdapters = () => ({
  speech: createSpeech(Speech),
  vibrate: createVibrate(Vibration),
});
