const APPLICATION_ID = "app.hoistbook";
const BRAND_COLOR = "#0077B6";

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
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
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      monochromeImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
    },
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-apple-authentication",
    [
      "expo-camera",
      {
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
    "expo-localization",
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
  extra: {
    apiBaseUrl: process.env.HOISTBOOK_API_URL,
    privacyUrl: process.env.HOISTBOOK_PRIVACY_URL,
    termsUrl: process.env.HOISTBOOK_TERMS_URL,
  },
};
