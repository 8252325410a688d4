import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): ResourceMod {
  return (config) => {
    AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

const addColorToAppTheme: ResourceMod = (config) => {
  AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
};

/** Colours the date and time dialogs and the text selection handles, which are teal by default. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, createColorMod(colors.light));
  config = withAndroidColorsNight(config, createColorMod(colors.dark));
  return withAndroidStyles(config, addColorToAppTheme);
};

export default withAndroidAccentColor;
