/** Keeps drafts and their files out of cloud backups and device-to-device transfers. */
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const ANDROID_EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const ANDROID_RULES = `<data-extraction-rules>
  <cloud-backup>${ANDROID_EXCLUSIONS}</cloud-backup>
  <device-transfer>${ANDROID_EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

const IOS_ANCHOR = 'let delegate = ReactNativeDelegate()';
const IOS_EXCLUSION = `var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)

    `;

function withAndroidRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, 'data_extraction_rules.xml'), ANDROID_RULES);
      return modConfig;
    },
  ]);
}

// From Android 12, allowBackup="false" no longer prevents a device-to-device transfer.
function withAndroidRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

// AsyncStorage excludes its own directory. expo-file-system has no option for the documents.
function withIosExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(IOS_ANCHOR)) {
      throw new Error(`AppDelegate.swift has no line "${IOS_ANCHOR}"; update IOS_ANCHOR.`);
    }
    if (!contents.includes(IOS_EXCLUSION)) {
      modConfig.modResults.contents = contents.replace(IOS_ANCHOR, IOS_EXCLUSION + IOS_ANCHOR);
    }
    return modConfig;
  });
}

module.exports = function withoutBackup(config) {
  return withPlugins(config, [withAndroidRulesFile, withAndroidRulesAttribute, withIosExclusion]);
};
