import {boolean, mixed, number, object, string} from 'yup';
import {HOST_PATTERN} from '../instruments/ntrip/request.js';
import {message, optionalText, requiredText, typedNumber} from './validation.js';

const address = {
  host: requiredText(253).matches(HOST_PATTERN, {
    message: message('link.badHost'),
    excludeEmptyString: true,
  }),
  port: typedNumber({min: 1, max: 65535, whole: true}),
};

export const networkDeviceSchema = object(address);

export const casterSchema = object({
  ...address,
  mountpoint: requiredText(100).transform((name) => name.replace(/^\//, '')),
  username: optionalText(128).matches(/^[^:]*$/, {message: message('corrections.colon')}),
  password: string()
    .default('')
    .max(128, message('form.tooLong', {max: 128})),
  version: number(),
  tls: boolean(),
});

export const receiverProfileSchema = object({
  name: requiredText(64),
  antennaOffsetM: mixed().when('atTip', ([atTip]) =>
    atTip ? mixed().strip() : typedNumber({min: -1, max: 1}),
  ),
  elevationMaskDeg: typedNumber({min: 0, max: 60, whole: true}),
  customCommands: optionalText(2000).matches(/^[ -~\r\n]*$/, {
    message: message('receiver.asciiOnly'),
  }),
});
