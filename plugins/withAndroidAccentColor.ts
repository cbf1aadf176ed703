import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/** Replaces the default teal of Android's date and time dialogs and text selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  const configWithLight = withAndroidColors(config, (mod) => {
    Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: colors.light });
    return mod;
  });
  const configWithDark = withAndroidColorsNight(configWithLight, (mod) => {
    Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: colors.dark });
    return mod;
  });
  return withAndroidStyles(configWithDark, (mod) => {
    Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return mod;
  });
};

export default withAndroidAccentColor;
