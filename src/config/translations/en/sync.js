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
  damaged: 'This file arrived damaged. Ask the person who shared it to share it again.',
  gone: 'This file is no longer on this device. Add it again.',
  notUploaded: 'This file is not on the server yet. The person who shared it needs to go online.',
  tooLarge: 'A shared file can be at most {{megabytes}} MB.',
  offline: 'This file is not on this device yet. Go online to download it.',
};

export const sync = {
  alreadyMoved: 'This job is already in a project.',
  backOnline: 'Back online',
  needsYou_one: '{{count}} item needs your decision',
  needsYou_other: '{{count}} items need your decision',
  offline: 'Offline. Your work is kept on this device.',
  refused: 'The server refused this record. Update the app, then try again.',
  review: 'Review',
  state: {
    conflict: 'conflict',
    local: 'local',
    pending: 'pending',
    rejected: 'rejected',
    synced: 'synced',
  },
  unreachable: 'The server cannot be reached. Your work is kept on this device.',
  downloading: 'Downloading {{name}}',
  downloadCount: '{{done}} of {{total}} records',
  teammate: 'A teammate',
  you: 'You',
};
