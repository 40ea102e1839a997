const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins");

const ATTRIBUTE_NAME = "colorAccent";

function assignAccentColor(config, value) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
    name: ATTRIBUTE_NAME,
    value,
  });
  return config;
}

function assignThemeAttribute(config) {
  const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
  config.modResults = assignStylesValue(config.modResults, {
    add: true,
    parent: getAppThemeGroup(),
    name: ATTRIBUTE_NAME,
    value: `@color/${ATTRIBUTE_NAME}`,
  });
  return config;
}

/**
 * Colours Android's date and time dialogs and text selection handles. The date picker's
 * own plugin can do the dialogs, but gives them a light parent theme in dark mode too.
 * @type {import("expo/config-plugins").ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, (mod) => assignAccentColor(mod, light));
  config = withAndroidColorsNight(config, (mod) =>
    assignAccentColor(mod, dark),
  );
  return withAndroidStyles(config, assignThemeAttribute);
};
