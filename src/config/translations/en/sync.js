export const store = {
  badField: 'Nothing was stored, because {{field}} is missing, too long or not valid.',
  cannotWrite:
    'Nothing was stored, and earlier work is safe. Free some space on this device and try again. ({{detail}})',
  closed: 'Nothing was stored, because you are signed out.',
  exists: 'That record is already stored.',
  fixed: 'This kind of record cannot be changed.',
  missing: 'That record is not on this device.',
  newerFormat: 'A newer version of Tribrach stored this. Update the app to go on.',
  notProjectOwner: 'Only the person who created the project can rename it.',
  notYours: 'Only the person who made this, or a lead, can change it.',
  readOnly: 'You are not a member of this project, so it is read-only.',
  tooLarge: 'This record has too many unsent changes. Go online to send them, then try again.',
};

export const sharedFiles = {
  offline: 'This file is not on this device yet. Go online to download it.',
};

export const sync = {
  teammate: 'A teammate',
  you: 'You',
};
