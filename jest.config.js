const fs = require("node:fs")
const path = require("node:path")
const androidPreset = require("jest-expo/android/jest-preset")
const iosPreset = require("jest-expo/ios/jest-preset")

// Name prefixes of the packages that ship JSX, Flow or ES modules only.
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@notifee",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "@streamparser",
  "expo",
  "kdbush",
  "lucide-react-native",
  "react-native",
  "standard-navigation",
  "supercluster",
  "uniwind",
]

const BABEL_TRANSFORMER = "<rootDir>/test/setup/babelTransformer.js"

/** Restricts Jest's file crawl, which would otherwise walk node_modules on every run. */
function listRoots(...directories) {
  return directories.map(name => path.join(__dirname, name)).filter(root => fs.existsSync(root))
}

function createNativeProject(platform, preset, testPattern) {
  return {
    // A fixed id names the transform cache, so that all checkouts share it.
    id: `namepeg-${platform}`,
    displayName: platform,
    roots: listRoots("src", "dev", "modules", "test"),
    testMatch: [testPattern],
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/setup/emptyModule.ts",
      ...preset.moduleNameMapper,
    },
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
      "@shopify/flash-list/jestSetup",
      "<rootDir>/test/setup/mockLibraries.ts",
      "<rootDir>/test/setup/mockLayout.ts",
      "<rootDir>/test/setup/mockThemeVariables.ts",
      "<rootDir>/test/setup/mockZustand.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup/registerHooks.ts"],
    testEnvironment: "<rootDir>/test/setup/TimeZoneEnvironment.js",
    testEnvironmentOptions: preset.testEnvironmentOptions,
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": [BABEL_TRANSFORMER, { platform }],
      "\\.mjs$": [BABEL_TRANSFORMER, { platform }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  }
}

/** @type {import("jest").Config} */
module.exports = {
  // The first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  // A worker keeps each whole-app test file's modules in memory.
  workerIdleMemoryLimit: "1.5GB",
  projects: [
    // Unit tests run in the iOS project because each project has its own transform cache.
    createNativeProject("ios", iosPreset, "**/*.test.{ts,tsx}"),
    createNativeProject("android", androidPreset, "**/test/app/**/*.test.{ts,tsx}"),
    {
      displayName: "node",
      roots: listRoots("plugins"),
      testMatch: ["**/plugins/**/*.test.{js,ts}"],
      transform: { "\\.[jt]s$": [BABEL_TRANSFORMER, { platform: "ios" }] },
    },
  ],
}
