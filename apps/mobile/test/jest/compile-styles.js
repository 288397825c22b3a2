// Compiles the app's classes as Metro does for a phone, so that tests see real native styles.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const compileCss = require('../support/compile-css');

const APP = path.join(__dirname, '../..');

module.exports = () => {
  const styles = cssToReactNativeRuntime(compileCss('ios'), {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
  mkdirSync(path.join(APP, '.cache'), { recursive: true });
  writeFileSync(path.join(APP, '.cache/native-styles.json'), JSON.stringify(styles));
};
