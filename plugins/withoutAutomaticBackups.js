const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

// Keeps patient records out of iCloud, Google's backup and phone-to-phone transfers, where no passphrase guards them.

// expo-sqlite's folder, and that of src/services/device/previews.ts. A folder's flag covers whatever is put in it.
// It is set at every launch, before JavaScript can write a record.
const EXCLUDE_FOLDERS_SWIFT = `    for name in ["SQLite", "drawings"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
        try folder.setResourceValues(values)
      } catch {
        NSLog("Could not exclude %@ from backups: %@", name, error.localizedDescription)
      }
    }`;

// From Android 12, allowBackup="false" stops cloud backups but not transfers. These rules stop both.
const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const excludeAll = section => [
  `  <${section}>`,
  ...DOMAINS.map(domain => `    <exclude domain="${domain}" path="." />`),
  `  </${section}>`,
];
const RULES_XML = [
  '<?xml version="1.0" encoding="utf-8"?>',
  '<data-extraction-rules>',
  ...['cloud-backup', 'device-transfer'].flatMap(excludeAll),
  '</data-extraction-rules>\n',
].join('\n');

const withExcludedFolders = config =>
  withAppDelegate(config, mod => {
    // This throws when the anchor is missing, so a changed template fails the build.
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-records-from-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

const withRulesInManifest = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

const withRulesFile = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${RULES_NAME}.xml`), RULES_XML);
      return mod;
    },
  ]);

module.exports = config => withPlugins(config, [withExcludedFolders, withRulesInManifest, withRulesFile]);
