import * as fs from '@dr.pogodin/react-native-fs';
import {createFiles} from './files.js';

export const createFileAdapters = () => ({files: createFiles(fs)});
