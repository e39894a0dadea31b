import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;

// Android's dialogs and text handles take the theme's accent, which is teal by default.
// The date picker's own plugin would also fix its dialogs to a bright theme.
const withAndroidAccent: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: 'accent', value: light });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: 'accent', value: dark });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/accent',
    });
    return mod;
  });
};

export default withAndroidAccent;
