// Registers the app's own connection type, in the way that the library provides for it.
const CLASSIC_PACKAGE = [
  'RNBluetoothClassicPackage.DEFAULT_BUILDER',
  'withConnectionFactory("stream", app.tribrach.field.links.StreamConnection::new)',
  'build()',
].join('.');

module.exports = {
  dependencies: {
    'react-native-bluetooth-classic': {platforms: {android: {packageInstance: CLASSIC_PACKAGE}}},
  },
};
