// Babel configuration for Metro and Jest.

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['SAWA_API_URL'] }],
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
