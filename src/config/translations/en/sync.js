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
  notYours: 'Only its owner or a lead can change it.',
  readOnly: 'You are not a member of this project, so it is read-only.',
  tooLarge:
    'This record is too large to store. Go online to send its earlier changes, then try again.',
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
  sendingFirst: 'Sending your work first',
};

export const syncWork = {
  allSent: 'All your project work is on the server',
  clashes: 'Same name',
  clashesHint:
    'Both points are kept. A point’s surveyor or a lead can rename it. A name prefix in Settings prevents this.',
  conflicts: 'Conflicts',
  conflictsHint: 'Someone else changed these too. Open one to choose a version.',
  discard: 'Discard my change',
  discardMessage: 'The record goes back to the server’s version.',
  discardTitle: 'Discard your change?',
  export: 'Export job',
  exportCsv: 'Points as CSV',
  exportMessage: 'The file holds the job as it is on this device, unsent work included.',
  exportOne: 'Export {{name}}',
  exportTitle: 'Export this job',
  exportWhole: 'Whole job, with observations',
  newProject: 'New project, not on the server yet',
  paused: 'Sync is paused. It needs a signed-in, certified account.',
  records_one: '{{count, number}} record',
  records_other: '{{count, number}} records',
  rejected: 'Rejected',
  rejectedHint: 'The server refused these. They stay on this device.',
  removed:
    'You are no longer a member of this project. You can export your work. It is sent if a lead invites you back.',
  rename: 'Rename',
  renameOne: 'Rename {{name}}',
  retryAll: 'Retry all',
  syncNow: 'Sync now',
  unsent_one: '{{count, number}} record is not sent yet',
  unsent_other: '{{count, number}} records are not sent yet',
  waiting: 'Unsent',
  waitingHint: 'Safe on this device, and sent as soon as the server can take them.',
};

export const recordKind = {
  acceptedFindings: 'Accepted issue',
  alignments: 'Alignment',
  codeLists: 'Code list',
  drawings: 'Drawing',
  files: 'File',
  frames: 'Coordinate settings',
  geoidFiles: 'Geoid',
  jobs: 'Job',
  other: 'Record',
  pointHistory: 'Point history',
  points: 'Point',
  rawObservations: 'Raw observation',
  referenceSets: 'Reference data',
  setups: 'Setup',
  stakeRecords: 'Stake record',
};

export const conflict = {
  about: {
    jobs: 'The job’s coordinate settings were changed in two places. All its points follow the version that you keep.',
    points:
      'This point was changed in two places. The version that you do not keep stays in its history.',
    setups:
      'This setup was changed in two places. All points measured from it follow the version that you keep.',
  },
  changedAgain: 'Their version has changed again. Compare the two once more.',
  changedBy: 'Also changed by: {{who}}',
  checks: 'Backsight checks',
  crs: 'Coordinate system',
  deleted: 'Deleted',
  deletedBy: 'Deleted by: {{who}}',
  geoid: 'Geoid',
  hPrecision: 'H precision',
  instrumentHeight: 'Instrument height',
  keepMine: 'Keep mine',
  keepTheirs: 'Keep theirs',
  mine: 'Mine',
  observations: 'Sessions',
  pairs: 'Localization pairs',
  poleHeight: 'Pole height',
  present: 'Not deleted',
  scale: 'Scale',
  settled: 'Conflict settled',
  sights: 'Sights',
  solution: 'Solution',
  state: 'State',
  station: 'Station',
  theirs: 'Theirs',
  title: 'Conflict',
  vPrecision: 'V precision',
  value: 'Version',
  when: 'When',
  who: 'Who',
};

export const pointHistory = {
  cause: {conflict: 'Not kept in a conflict', edit: 'Earlier version'},
  current: 'Current version',
  hint: 'When you restore a version, the current one stays in this history.',
  none: 'No earlier versions. When this point is edited, the old version is kept here.',
};
