// Compiles the app's classes as Metro does for a phone, so that tests see real native styles.
const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const APP = path.join(__dirname, '../..');

module.exports = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css', '--no-autoprefixer'],
    {
      cwd: APP,
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
  mkdirSync(path.join(APP, '.cache'), { recursive: true });
  writeFileSync(path.join(APP, '.cache/native-styles.json'), JSON.stringify(styles));
};
