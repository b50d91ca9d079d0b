const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

const config = getDefaultConfig(__dirname)
// @hookform/resolvers/yup has no `exports`. Its `main` is CommonJS, which would bundle
// react-hook-form a second time, so `module` comes first, as it does in the browser build.
config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"]
// Evaluates each module at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/global.css",
  dtsFile: "./uniwind-env.d.ts",
  polyfills: { rem: 16 },
})
