export const link = {
  title: 'Instrument',
  type: 'Instrument type',
  kind: {gnss: 'GNSS', ts: 'Total station'},
  transport: {classic: 'Bluetooth', ble: 'Bluetooth LE', tcp: 'Wi-Fi (TCP)'},
  status: {connecting: 'Connecting', connected: 'Connected', reconnecting: 'Reconnecting'},
  connect: 'Connect',
  disconnect: 'Disconnect',
  paired: 'Paired devices',
  pair: 'Pair a new device',
  pairHint: 'In Android’s settings',
  nonePaired: 'Nothing is paired yet. Switch the instrument on and pair it here.',
  otherWays: 'Other connections',
  scan: 'Scan for Bluetooth LE',
  scanning: 'Scanning…',
  scanHint: 'No pairing needed',
  noneNearby: 'None found. Switch the instrument on and scan again.',
  tcpHint: 'By address and port',
  tcpHelp: 'Join the instrument’s Wi-Fi network first. Its manual gives the address and port.',
  host: 'Host',
  port: 'Port',
  badHost: 'Enter only a name or an address, such as 192.168.42.1',
  reconnectingHelp:
    'Tribrach connects by itself once the instrument is on and in range, and Bluetooth or Wi-Fi is on.',
  notConnected: 'The instrument is not connected. Connect it and try again.',
  lost: 'The link to the instrument was lost. Try again once it is back.',
  failed: {
    classic:
      '{{name}} did not answer. Check that it is on, in range and not connected to another device.',
    ble: '{{name}} did not answer, or offers no serial service. Check that it is on and in range.',
    tcp: 'Nothing answers at {{name}}. Check the address, and that this device is on the instrument’s network.',
  },
  noBackground:
    'Android did not let Tribrach run in the background. Keep the screen on while you work.',
  notification: {
    title: 'Tribrach is linked to an instrument',
    text: 'The link and corrections stay on while the screen is off.',
  },
};

export const bluetooth = {
  denied: {
    title: 'Bluetooth permission needed',
    message:
      'Tribrach needs the Nearby devices permission to list your paired instruments and talk to them.',
  },
  blocked: {
    title: 'Bluetooth permission denied',
    message:
      'Tribrach cannot reach your instruments without it. In Settings, open Permissions and allow Nearby devices.',
  },
  off: {title: 'Bluetooth is off', message: 'Turn it on to see your paired instruments.'},
  unavailable: {
    title: 'This device has no Bluetooth',
    message: 'You can still connect an instrument over Wi-Fi.',
  },
  requestAccess: 'Allow Bluetooth',
  openAppSettings: 'Open settings',
  turnOn: 'Turn on Bluetooth',
  needsLocation:
    'This version of Android scans for Bluetooth LE only with the Location permission, and with Location on. Allow both in Settings.',
};

export const gnss = {
  fix: 'Fix',
  age: 'Correction age',
  horizontal: 'H precision (m)',
  vertical: 'V precision (m)',
  satellites: 'Satellites',
  pdop: 'PDOP',
  hdop: 'HDOP',
  notConnected: 'No receiver is connected. Connect one and measure again.',
  silent: 'The receiver is sending no positions. Check that it is on.',
  noFix: 'The receiver has no position yet. Move to open sky and wait for a fix.',
  linkLost: 'The link to the receiver was lost. Nothing was stored.',
  wentSilent: 'The receiver stopped sending positions. Nothing was stored.',
  fixLost: 'The receiver lost its position. Nothing was stored.',
  moved:
    'The position moved {{distance}} m while measuring. Nothing was stored. Hold the pole still and measure again.',
  warning: {
    silent:
      'No positions are arriving. Turn on the receiver’s NMEA output (GGA and GST), or choose its set-up commands in the profile below.',
    noFix: 'The receiver has no position yet. Move to open sky.',
    noHeight:
      'The receiver leaves its altitude or geoid separation empty, so points get no height. Turn both on in its NMEA settings.',
    noPrecision: 'The receiver sends no GST, so its precision is unknown and passes no tolerance.',
    coarse: 'The receiver rounds positions to 2 cm or more. Turn on its high-precision NMEA.',
  },
};

export const sky = {
  title: 'Sky plot',
  summary: '{{used}} of {{seen}} satellites are in use, shown filled.',
  empty: 'No satellites listed yet. The receiver has to send GSV.',
  north: 'N',
  east: 'E',
  south: 'S',
  west: 'W',
};

export const receiver = {
  title: 'Receiver profile',
  unconfirmed: 'Enter this receiver’s antenna offset before you measure.',
  offsetIs: 'Antenna offset {{offset}} m',
  reportsTip: 'Reports the pole tip',
  nameHint: 'Stored with each point and printed in reports.',
  reports: 'The receiver reports the position of its',
  antenna: 'Antenna',
  tip: 'Pole tip',
  antennaHint: 'Tribrach subtracts the pole height and the antenna offset.',
  tipHint:
    'For tilt compensation. Set the pole height in the receiver: Tribrach subtracts nothing.',
  offset: 'Antenna offset',
  offsetHint:
    'From the top of the pole to the L1 phase centre. It is often on the receiver’s label. Enter 0 if the receiver already takes it off.',
  setUp: 'Set-up commands',
  setUpHint: 'Sent at each connection.',
  commandSet: {
    none: 'None: it is already set up',
    ublox: 'u-blox ZED-F9P',
    unicore: 'Unicore UM980',
    septentrio: 'Septentrio',
    novatel: 'NovAtel OEM7',
    topcon: 'Topcon and Sokkia (GRIL)',
    hemisphere: 'Hemisphere',
    custom: 'My own commands',
  },
  port: 'Receiver port',
  portHint: 'The port that its Bluetooth or Wi-Fi module is wired to.',
  rate: 'Position rate',
  mask: 'Elevation mask',
  commands: 'Commands',
  commandsHint: 'One to a line.',
  asciiOnly: 'Use only Latin letters, digits and plain punctuation',
  setup: {
    sending: 'Setting up…',
    accepted: 'Set-up accepted',
    refused: 'The receiver refused a set-up command',
    sent: 'Set-up sent, not confirmed',
  },
};

export const corrections = {
  title: 'Corrections',
  status: {
    idle: 'Off',
    waiting: 'Waiting',
    connecting: 'Connecting',
    streaming: 'Streaming',
    retrying: 'Retrying',
    failed: 'Stopped',
  },
  casters: 'Saved casters and presets',
  preset: {
    ngiiFirst: 'NGII VRS, server 1',
    ngiiSecond: 'NGII VRS, server 2',
    ngiiFkp: 'NGII FKP',
    dataCenter: 'GNSS Data Center, single bases',
  },
  username: 'Username',
  colon: 'A username cannot contain a colon',
  mountpoint: 'Mountpoint',
  mountpoints: 'Mountpoints',
  getMountpoints: 'Get mountpoints',
  network: 'Network',
  version: 'Protocol',
  versionHint: 'Most NTRIP 1 casters also answer NTRIP 2.',
  tls: 'Encrypt with TLS',
  tlsHint: 'Only on a port where the caster offers it',
  rate: 'Bytes per second',
  baseline: 'Distance to base',
  retryIn: 'Trying again in {{seconds}} s',
  old: 'Corrections are more than {{max}} s old. Check the mobile signal and the caster.',
  noReceiver: 'Corrections go to the receiver once it is connected.',
  remove: 'Remove {{name}}',
  removeTitle: 'Remove {{name}}?',
  removeMessage: 'Its address and password are deleted from this device.',
};

export const ntrip = {
  unauthorized: 'Check caster credentials',
  noMountpoint: 'The caster has no such mountpoint, or it is offline. Choose one from its list.',
  notCaster: 'That address does not answer as an NTRIP caster. Check the host, port and TLS.',
  refused: 'The caster answered with error {{code}}.',
  unreachable:
    '{{host}} cannot be reached. Check the address, the TLS setting and the mobile signal.',
  dropped: 'The connection to the caster was closed.',
  silent:
    'The caster sends nothing. A network mountpoint first needs a position from the receiver.',
  garbled: 'The caster’s stream is damaged. If this goes on, choose NTRIP 1.',
  tableTooBig: 'The caster’s list is over {{max}} MB. Type the mountpoint instead.',
  emptyTable: 'The caster lists no mountpoints. Type the one that its operator gave you.',
};
