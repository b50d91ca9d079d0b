const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject })
  })
  return resolvers
}

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, "..")]
// expo-sqlite runs SQLite as WebAssembly in the browser.
config.resolver.assetExts.push("wasm")
// Evaluates each module at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// Uniwind resolves these paths from the working directory, which is the repository root.
module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/global.css",
  dtsFile: "./uniwind-env.d.ts",
  polyfills: { rem: 16 },
})
