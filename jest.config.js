const { availableParallelism } = require("node:os");

// Expo's own fetch has no native module under Jest, and axios would get empty responses from it.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const ES_MODULE_PACKAGES = ["@shopify/flash-list", "uqr"];

function createProject(platform) {
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [allowlistPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-reanimated/jest/resolver",
    moduleFileExtensions: [...preset.moduleFileExtensions, "mjs"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      allowlistPattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  globalSetup: "<rootDir>/test/global-setup.ts",
  globalTeardown: "<rootDir>/test/global-teardown.ts",
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Each suite loads the whole app, and a worker's heap grows with every one.
  workerIdleMemoryLimit: "1GB",
  // The default of 500 ms is too short for a worker to exit on a busy machine.
  workerGracefulExitTimeout: 10_000,
  testTimeout: 120_000,
};
