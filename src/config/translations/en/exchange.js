export const documents = {
  tooLarge: 'This file is larger than {{limit}} MB. Split it, or remove what is not needed.',
};

export const fileKind = {
  dwg: 'This is a DWG drawing. Save it as DXF in your CAD program, and open that file.',
  empty: 'This file is empty.',
  unknown: 'Tribrach cannot read this kind of file. Save it as CSV, DXF or LandXML.',
  workbook: 'This is an Excel workbook or a ZIP archive. Save the sheet as CSV, or unpack it.',
  corrections: 'This file comes from a correction service, and holds no points.',
};

export const gridFinder = {
  agrees: 'agrees with the file’s latitude and longitude',
  away: '{{distance}} away',
  far: 'As given, this data lies {{distance}} from the site',
  keep: 'Keep it as given',
  keepDetail: 'The data really is that far away',
  millimetres: 'millimetres',
  none: 'No other grid, axis order or unit brings it near. Check that it is the right file.',
  offGrid: 'As given, this data lies outside the grid',
  one: 'One other reading brings it near, and has been chosen.',
  readings: 'Readings that fit',
  several:
    'Several readings bring it near, and the nearest may not be the right one. Ask whoever made the file.',
  swapped: 'north and east swapped',
  twins: 'These coordinates fit more than one system',
};

export const column = {
  name: 'Name',
  n: 'Northing',
  e: 'Easting',
  elev: 'Elevation',
  code: 'Code',
  lat: 'Latitude',
  lon: 'Longitude',
  h: 'Ellipsoidal height',
  station: 'Station',
  offset: 'Offset',
  solution: 'Solution',
  hPrec: 'H precision',
  vPrec: 'V precision',
  epochs: 'Epochs',
  poleHeight: 'Pole height',
  time: 'Time',
  note: 'Note',
};

export const pointFile = {
  chooseColumn: 'Choose the column that holds the $t(column.{{role}}).',
  earthCentred:
    'This file seems to hold Earth-centred X, Y and Z. Export it on a grid, or as latitude and longitude.',
  readings:
    'This file seems to hold angles, distances or offsets. Export its coordinates or, if it has them, choose their columns.',
  noCoordinates: 'No row of this file holds a pair of coordinates.',
  noPoints: 'This file holds no point that can be imported.',
  tooMany: 'This file has more than {{limit, number}} rows. Split it into smaller files.',
};

export const badRow = {
  missing: '$t(column.{{role}}) is empty',
  notANumber: '$t(column.{{role}}) is not a clear number: “{{value}}”',
  otherTable: 'It belongs to a table with other columns',
  outOfRange: '$t(column.{{role}}) is out of range: {{value}}',
  shifted: 'It has too many cells. A comma or space inside a number or name may have split it',
  summary: '“{{value}}” is a summary row, not a point',
  tooLong: '$t(column.{{role}}) is too long: “{{value}}…”',
  line: 'Line {{line}}',
  showAll: 'Show all',
  title_one: '{{count, number}} line will be left out',
  title_other: '{{count, number}} lines will be left out',
};

export const importing = {
  offGrid:
    '{{name}} falls outside the coordinate system. Check the columns, the system and the unit.',
  notFixed: 'Some points, such as {{name}}, were measured without a fix. Their notes say so.',
  title: 'Import',
  points: 'Import points',
  chooseFile: 'Choose a file',
  opens: 'Files that Tribrach opens',
  kinds: {
    points: 'Point lists',
    drawings: 'Drawings',
    roads: 'Roads',
    raw: 'Raw data',
  },
  formats: {
    points: 'CSV or text, on a grid or as latitude and longitude',
    drawings: 'DXF, up to 20 MB',
    roads: 'LandXML, or a table of intersection points',
    raw: 'GSI, SDR33, GTS-7, RW5, Nikon RAW, NMEA logs and Tribrach’s raw export',
  },
  preview: 'First points of the file',
  crs: 'Coordinate system of the file',
  columns: 'Columns',
  column: 'Column {{number}}',
  noColumn: 'None',
  coordinates: 'Kind of coordinates',
  grid: 'Grid',
  geographic: 'Latitude, longitude',
  unit: 'Unit',
  encoding: 'Text encoding',
  encodings: {
    'EUC-KR': 'Korean (CP949)',
    'windows-1250': 'Central European',
    'windows-1251': 'Cyrillic',
    'windows-1252': 'Western European',
  },
  asControl: 'These are control points',
  action_one: 'Import {{count, number}} point',
  action_other: 'Import {{count, number}} points',
  working: 'Importing',
  added_one: '{{count, number}} point imported',
  added_other: '{{count, number}} points imported',
  renamed_one: '{{count, number}} renamed',
  renamed_other: '{{count, number}} renamed',
  replaced_one: '{{count, number}} overwritten',
  replaced_other: '{{count, number}} overwritten',
  skipped_one: '{{count, number}} skipped',
  skipped_other: '{{count, number}} skipped',
  needsLocalization: 'This job needs a localization before it can place latitudes and longitudes.',
  recent: 'Recent imports',
  undoOne: 'Undo the import of {{name}}',
  undoQuestion: 'Undo this import?',
  undoMessage: 'The points that {{name}} added are deleted, and those it overwrote come back.',
  undoing: 'Undoing the import',
  undone: 'Import undone',
  kept_one: '{{count, number}} point was kept, because it has been measured or corrected since.',
  kept_other:
    '{{count, number}} points were kept, because they have been measured or corrected since.',
  setupDepends:
    'The station setup {{name}} rests on these points, and its shots would lose their place. Change or delete that setup first.',
  angles: 'A plain number is',
  decimalDegrees: 'Decimal degrees',
  coordinatesOnly:
    'Read this way, the file gives only coordinates, without its readings and setups.',
};

export const reference = {
  unreadable: 'This reference data cannot be read. Update the app, or upload it again.',
  points: 'Reference points',
  drawing: 'Drawing',
  upload: 'Upload DXF or CSV',
  action_one: 'Share {{count, number}} point',
  action_other: 'Share {{count, number}} points',
  added_one: '{{count, number}} point added to the project',
  added_other: '{{count, number}} points added to the project',
  empty: 'No reference data yet',
  emptyMessage:
    'Control points and drawings here reach every member, and work offline in every job of the project.',
  rename: 'Rename',
  removeQuestion: 'Remove {{name}}?',
  removeMessage:
    'It goes from every job of the project, for every member. Points already staked stay.',
  removed: 'Removed {{name}}',
  wrongKind:
    'Reference data is a DXF drawing or a list of points. Import this file inside a job instead.',
};

export const axisOrder = {
  label: 'Axis order',
  northFirst: 'North, east',
  eastFirst: 'East, north',
  hint: 'A surveyor’s X is north. In a file from CAD or GIS, X is east.',
  question: 'Are north and east the right way round?',
  example: '{{name}}\nNorthing {{n}}\nEasting {{e}}',
  right: 'Yes, import',
};

export const duplicateNames = {
  title_one: '{{count, number}} name is already in use',
  title_other: '{{count, number}} names are already in use',
  message: 'Renaming keeps both points, the new one as {{name}}_2.',
  partly_one: 'You may overwrite {{count, number}} of them; the rest would be renamed.',
  partly_other: 'You may overwrite {{count, number}} of them; the rest would be renamed.',
  rename: 'Rename all',
  skip: 'Skip all',
  overwrite: 'Overwrite all',
};

export const nmeaImport = {
  noPositions: 'This log holds no position. The receiver had no fix, or sent no GGA.',
  moved: 'These positions lie up to {{metres}} m apart, so their mean may be no real place.',
  store: 'Store as',
  each: 'A point per epoch',
  mean: 'One mean point',
  fixedOnly: 'Fixed epochs only',
  pole: 'Pole and names',
  poleDetail:
    'The heights above are the antenna’s. Pole {{pole}} m and offset {{offset}} m will be taken off.',
  poleHeight: 'Pole height (m)',
  antennaOffset: 'Antenna offset (m)',
  prefix: 'Start of each name',
};

export const archive = {
  badLine: 'This record is damaged',
  cutShort: 'This file was cut short, so some of its records are missing. Ask for it again.',
  damaged: 'This raw export is damaged, and nothing was imported. Export it again.',
  newer: 'A newer Tribrach wrote this file. Update the app to import it.',
  geoidMissing:
    'The file’s job used the geoid {{name}}. Add that geoid first, so that the elevations stay the same.',
  otherFrame: 'This file comes from a job with another coordinate system, geoid or localization.',
  destination: 'Where the points go',
  asNewJob: 'As a new job',
  asNewJobDetail: 'With the file’s settings, so every coordinate stays the same',
  intoJob: 'Into this job',
  intoJobDetail: 'Coordinates are worked out again with this job’s settings',
  restored: 'Job restored',
  restoredAs: '{{name}} is now in the list of jobs.',
};

export const exporting = {
  title: 'Export',
  formatLabel: 'Format',
  format: {
    csv: 'CSV',
    dxf: 'DXF',
    tribrach: 'Raw observations',
    gsi: 'Leica GSI-16',
    sdr: 'Sokkia SDR33',
    kml: 'KML',
    geojson: 'GeoJSON',
  },
  use: {
    csv: 'For Excel and survey software',
    dxf: 'For CAD: points, names and elevations on layers',
    tribrach: 'Everything that was observed; imports back to the same points',
    gsi: 'For loading a Leica total station',
    sdr: 'For loading a Sokkia or Topcon total station',
    kml: 'For Google Earth',
    geojson: 'For GIS and web maps',
  },
  columns: 'Columns',
  header: 'Header row',
  headerDetail: 'Some CAD programs want none',
  share: 'Share',
  working: 'Making the file',
  saved_one: 'Saved {{count, number}} point',
  saved_other: 'Saved {{count, number}} points',
  empty: 'Nothing to export yet',
  noPoints: 'Measure or import some points first.',
  noElevation_one: '{{count, number}} point has no elevation.',
  noElevation_other: '{{count, number}} points have no elevation.',
  nonePlaced: {
    n: 'No point has coordinates yet. Check the job’s localization and station setups.',
    lat: 'This format needs latitude and longitude. Localize the job first, or choose another format.',
  },
  check: 'Before you send it',
  leftOut_one: '{{count, number}} point has no coordinates for this format, and is left out.',
  leftOut_other: '{{count, number}} points have no coordinates for this format, and are left out.',
  renamed_one: '{{count, number}} name does not fit the instrument, and changes in the file:',
  renamed_other: '{{count, number}} names do not fit the instrument, and change in the file:',
};
