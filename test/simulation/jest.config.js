const { projects } = require("../../jest.config");

module.exports = {
  ...projects.find(({ displayName }) => displayName === "node"),
  displayName: "simulation",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/simulation/*.simulation.ts"],
  testTimeout: 180_000,
};
