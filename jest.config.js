const TRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "@shopify/flash-list",
  "@?expo.*",
  "mqtt",
];

const transform = {
  "\\.[jt]sx?$": [
    "babel-jest",
    {
      presets: ["babel-preset-expo"],
      caller: { name: "metro", bundler: "metro" },
    },
  ],
};

/** Component tests (`*.test.tsx`) run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    roots: ["<rootDir>/src", "<rootDir>/test"],
    setupFilesAfterEnv: ["<rootDir>/test/setupNativeModules.js"],
    transform,
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSPILED_PACKAGES.join("|")})/)`,
    ],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,test}/**/*.test.ts"],
      roots: ["<rootDir>/src", "<rootDir>/test"],
      transform,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
