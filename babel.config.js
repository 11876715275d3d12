module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', {include: ['FIRMPOST_API_URL']}],
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
};
