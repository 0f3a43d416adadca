import {mixed} from 'yup';
import {message} from './validation.js';

/** The rule for a form field that holds a `GeoidPicker`'s value. */
export const geoidChoice = () =>
  mixed().test(
    'file',
    message('geoids.chooseFile'),
    ({geoidKind, geoidFileId}) => geoidKind !== 'user' || geoidFileId != null,
  );
