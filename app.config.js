const APPLICATION_ID = "app.hoistbook";
const BRAND_COLOR = "#0077B6";

/** @type {import("expo/config").ExpoConfig} */
const baseConfig = {
  name: "Hoistbook",
  slug: "hoistbook",
  scheme: "hoistbook",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    // For iPhones only; iPads keep every orientation.
    infoPlist: {
      UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"],
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Added by Expo's template and libraries, for features that the app does not use.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      monochromeImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
    },
  },
  plugins: [
    [
      "./plugins/withAndroidAccentColor",
      { light: BRAND_COLOR, dark: "#5CC4F2" },
    ],
    "@react-native-community/datetimepicker",
    "expo-apple-authentication",
    [
      "expo-camera",
      {
        barcodeScannerEnabled: false,
        cameraPermission:
          "Hoistbook uses the camera to add photos to job cards.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    "expo-font",
    [
      "expo-image-picker",
      {
        photosPermission:
          "Hoistbook uses the photos you choose for job cards and your shop’s logo.",
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sqlite",
    "expo-web-browser",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: "#023E8A" },
      },
    ],
  ],
};

function readRequiredUrl(variableName) {
  const value = process.env[variableName] ?? "";
  if (!/^https?:\/\/\S+$/.test(value) || !URL.canParse(value)) {
    throw new Error(
      `${variableName}="${value}"; expected an HTTP or HTTPS URL, set in the environment or in .env`,
    );
  }
  return value;
}

/**
 * Expo calls this on every build, so a missing URL fails the build.
 * @returns {import("expo/config").ExpoConfig}
 */
function createReleaseConfig() {
  return {
    ...baseConfig,
    extra: {
      apiBaseUrl: readRequiredUrl("HOISTBOOK_API_URL"),
      privacyUrl: readRequiredUrl("HOISTBOOK_PRIVACY_URL"),
      termsUrl: readRequiredUrl("HOISTBOOK_TERMS_URL"),
    },
  };
}

module.exports = createReleaseConfig;
module.exports.baseConfig = baseConfig;
