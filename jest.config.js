const TRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "@shopify/flash-list",
  "@?expo.*",
  "mqtt",
  "uuid",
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

// Time stands still until a test advances it. Promises and I/O run as usual.
const fakeTimers = {
  enableGlobally: true,
  now: Date.parse("2026-03-10T09:00:00Z"),
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
};

/** Component tests (`*.test.tsx`) run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    roots: ["<rootDir>/src", "<rootDir>/test"],
    setupFilesAfterEnv: [
      "<rootDir>/test/setupNativeModules.js",
      "<rootDir>/test/setupConsole.js",
    ],
    fakeTimers,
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
      setupFilesAfterEnv: ["<rootDir>/test/setupConsole.js"],
      fakeTimers,
      testMatch: ["<rootDir>/{src,test}/**/*.test.ts"],
      roots: ["<rootDir>/src", "<rootDir>/test"],
      transform,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
