import * as fs from '@dr.pogodin/react-native-fs';
import * as picker from '@react-native-documents/picker';
import Share from 'react-native-share';
import {createDocumentPicker} from './documentPicker.js';
import {createDocumentSender} from './documentSender.js';

export const createDocumentAdapters = () => ({
  pickDocument: createDocumentPicker({picker, fs}),
  ...createDocumentSender({picker, fs, Share}),
});
