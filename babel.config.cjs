module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // @tarikjabiri/dxf ships this syntax, which React Native's preset does not take.
    '@babel/plugin-transform-class-static-block',
    'module:react-native-dotenv',
    'react-native-worklets/plugin',
  ],
};
