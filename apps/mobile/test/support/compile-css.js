const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** The CSS that Tailwind makes of the app's classes, for `web` or `ios`. */
module.exports = (platform) =>
  execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css', '--no-autoprefixer'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: 'pipe',
    },
  );
