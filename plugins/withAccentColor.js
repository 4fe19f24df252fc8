const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

const defineColor = (value) => (config) => ({
  ...config,
  modResults: Colors.assignColorValue(config.modResults, { name: 'colorAccent', value }),
});

const applyColorToTheme = (config) => ({
  ...config,
  modResults: Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  }),
});

// Android's date and time dialogs take the theme's accent, which is teal unless it is set.
module.exports = function withAccentColor(appConfig, { light, dark }) {
  let config = withAndroidColors(appConfig, defineColor(light));
  config = withAndroidColorsNight(config, defineColor(dark));
  return withAndroidStyles(config, applyColorToTheme);
};
