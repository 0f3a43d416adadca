import * as fs from '@dr.pogodin/react-native-fs';
import * as picker from '@react-native-documents/picker';
import Share from 'react-native-share';
import {createFiles} from '../files/files.js';
import {createDocumentPicker} from './documentPicker.js';
import {createDocumentSender} from './documentSender.js';

export const createDocumentAdapters = () => ({
  pickDocument: createDocumentPicker({picker, disk: createFiles(fs, '')}),
  ...createDocumentSender({picker, Share, cache: createFiles(fs, fs.CachesDirectoryPath)}),
});
