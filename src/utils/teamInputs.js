// What the account and project forms accept. The Cloud Functions check by the same rules.
import {string} from 'yup';
import {crsById} from '../survey/crs/catalogue.js';
import {message, optionalText, REQUIRED, requiredText} from './validation.js';

export const ROLES = ['member', 'lead'];

/** Members and pending invites of one project, together. */
export const MAX_TEAM_SIZE = 100;

export const MIN_PASSWORD_LENGTH = 8;

export const emailInput = requiredText(254).email(message('account.invalidEmail'));

export const passwordInput = string().required(REQUIRED);

export const newPasswordInput = passwordInput.min(
  MIN_PASSWORD_LENGTH,
  message('account.shortPassword', {min: MIN_PASSWORD_LENGTH}),
);

export const displayNameInput = requiredText(60);

export const projectNameInput = requiredText(80);

export const crsIdInput = requiredText(256).test(
  'known',
  REQUIRED,
  (id) => !id || Boolean(crsById(id)),
);

export const roleInput = string().required(REQUIRED).oneOf(ROLES);

// A closing digit would run into the point's number.
export const namePrefixInput = optionalText(8).matches(/^([^\s,;"']*[^\s,;"'\d])?$/, {
  message: message('settings.prefixInvalid'),
});
