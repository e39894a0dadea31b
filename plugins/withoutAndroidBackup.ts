import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

// Each domain is copied on its own, and expo-sqlite keeps the journal in `file`, not `database`.
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const NOTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

// From Android 12, `allowBackup: false` still lets a transfer to a new device copy the app's files.
const withoutAndroidBackup: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(
          mod.modRequest.platformProjectRoot,
          'app/src/main/res/xml/data_extraction_rules.xml',
        ),
        xml: { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } },
      });
      return mod;
    },
  ]);
};

export default withoutAndroidBackup;
