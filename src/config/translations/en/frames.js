export const crs = {
  angleHint: 'Decimal degrees, or degrees-minutes-seconds such as 127-0-10.405',
  belt: {
    west: 'West Belt',
    central: 'Central Belt',
    jeju: 'Jeju',
    east: 'East Belt',
    eastSea: 'East Sea Belt',
  },
  custom: 'Custom transverse Mercator',
  ellipsoid: 'Ellipsoid',
  ellipsoids: {GRS80: 'GRS80', WGS84: 'WGS84', Bessel: 'Bessel (Korean 1985)'},
  falseE: 'False easting',
  falseN: 'False northing',
  k0: 'Scale factor',
  label: 'Coordinate system',
  lat0: 'Latitude of origin',
  lon0: 'Central meridian',
  receiverElsewhere: 'The receiver is far outside this zone. It stands in {{crs}}.',
  series: {
    korea: 'Korea TM {{belt}}',
    utmK: 'Korea UTM-K',
    before2010: 'Korea TM {{belt}} (before 2010)',
    bessel: 'Bessel {{belt}} (old cadastre)',
    utm: 'UTM {{zone}}',
    custom: 'Custom TM {{meridian}}',
    site: 'Site coordinates',
  },
  siteDetail: 'A local grid: total station at once, GNSS after a localization',
  suggested: 'The receiver is here',
  unknown: 'The coordinate system “{{id}}” is not known. Choose one from the list.',
  use: 'Use this system',
};

export const noElev = {
  geoidMissing: 'geoid not installed',
  noGeoid: 'no geoid in this job',
  noHeight: 'no height from the receiver',
  noSetup: 'station setup not solved',
  notGiven: 'no elevation given',
  outsideGeoid: 'outside geoid',
};

export const geoidFile = {
  badHeader: 'The bounds, spacing and size in this grid’s header do not agree. Export it again.',
  irregular: 'These points do not lie on an even grid of latitude and longitude.',
  noValues: 'Every node of this grid is marked as having no data.',
  notDegrees: 'This grid is not in latitude and longitude. Export it in degrees.',
  notNumber: 'Line {{line}} holds “{{word}}” where a number belongs.',
  notThree: 'Line {{line}} should hold three numbers: latitude, longitude and geoid height.',
  notUndulation: '{{value}} cannot be a geoid height in metres. Check that this is a geoid grid.',
  tooManyNodes: 'This grid has over 4 million nodes. Cut it down to your region first.',
  twoValues: 'The node at {{lat}}, {{lon}} is listed twice, with different heights.',
  unknown:
    'This is not a geoid grid. Choose a GRAVSOFT .gri, ISG, ESRI .asc or .gtx file, or a list of latitude, longitude and geoid height.',
  wrongCount:
    'This grid should hold {{expected}} values, but holds {{found}}. The file may be cut short: copy it again.',
};

export const frameWarning = {
  change: 'Change',
  geoidComing: 'No elevations until the geoid has downloaded',
  geoidMissing: 'No elevations: geoid not installed',
  install: 'Install',
  localize: 'Localize',
  localizeMessage:
    'GNSS positions fit site and Bessel coordinates only through a localization. Measure two or more known points there first.',
  localizeTitle: 'Localize this job first',
  needsLocalization: 'GNSS needs a localization in this job',
  outdated: 'Control was edited after localizing',
  outsideControl: 'Outside the localization’s control',
  outsideGeoid: 'No elevation here: outside geoid',
  outsideZone: 'Far outside the job’s zone',
  view: 'View',
};
