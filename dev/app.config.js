const releaseConfig = require("../app.config").baseConfig;

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: releaseConfig.name,
  slug: `${releaseConfig.slug}-dev`,
  scheme: releaseConfig.scheme,
  version: releaseConfig.version,
  platforms: [...releaseConfig.platforms, "web"],
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  ios: {
    bundleIdentifier: `${releaseConfig.ios.bundleIdentifier}.dev`,
    supportsTablet: true,
  },
  android: { package: `${releaseConfig.android.package}.dev` },
  web: { output: "single", favicon: "../assets/favicon.png" },
};
