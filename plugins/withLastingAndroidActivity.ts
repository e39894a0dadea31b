import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const HANDLED = ['fontScale', 'locale', 'layoutDirection'];

// Android answers any change that the activity doesn't claim by recreating it, which would throw an
// open form away. React Native lays out for these by itself.
const withLastingAndroidActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const claimed = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...claimed, ...HANDLED])].join('|');
    return mod;
  });

export default withLastingAndroidActivity;
