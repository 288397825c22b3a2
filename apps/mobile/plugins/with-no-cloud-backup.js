const { withAndroidManifest, withAppDelegate, AndroidConfig } = require('expo/config-plugins');

const LAUNCH =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUDE_DOCUMENTS = `// Messages, moods and the journal stay out of iCloud and computer backups.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

    `;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:allowBackup'] = 'false';
    return mod;
  });
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
    if (!contents.includes(LAUNCH)) {
      throw new Error('AppDelegate.swift has changed shape: update with-no-cloud-backup.js.');
    }
    mod.modResults.contents = contents.replace(LAUNCH, EXCLUDE_DOCUMENTS + LAUNCH);
    return mod;
  });
};
