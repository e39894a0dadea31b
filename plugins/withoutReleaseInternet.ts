import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': {
      $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    },
  },
};

// `blockedPermissions` would also take INTERNET from debug builds, which need it to reach Metro.
const withoutReleaseInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return mod;
    },
  ]);

export default withoutReleaseInternet;
