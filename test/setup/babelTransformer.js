const { createHash } = require("node:crypto")
const fs = require("node:fs")
const path = require("node:path")
const { transform } = require("jest-expo/jest-preset")

const [babelJestPath, babelOptions] = transform["\\.[jt]sx?$"]
const babelJest = require(babelJestPath)

const ROOT_DIRECTORY = path.resolve(__dirname, "../..")

function hashValues(...values) {
  return createHash("sha1").update(values.join("\0")).digest("hex")
}

const TOOLCHAIN_HASH = hashValues(
  fs.readFileSync(__filename),
  fs.readFileSync(require.resolve("@babel/core/package.json")),
  fs.readFileSync(require.resolve("babel-plugin-react-compiler/package.json")),
  fs.readFileSync(require.resolve("expo/package.json")),
  fs.readFileSync(require.resolve("jest-expo/package.json")),
  fs.readFileSync(require.resolve("react-native-worklets/package.json"))
)

function isAppSource(filePath) {
  const [topDirectory] = path.relative(ROOT_DIRECTORY, filePath).split(path.sep)
  return ["src", "dev"].includes(topDirectory) && !/\.test\.tsx?$/.test(filePath)
}

/** Transforms as Metro does for `platform`: Hermes syntax, and React Compiler on app source. */
exports.createTransformer = ({ platform }) => {
  const caller = { ...babelOptions.caller, platform, engine: "hermes" }
  const defaultTransformer = babelJest.createTransformer({ ...babelOptions, caller })
  const appTransformer = babelJest.createTransformer({
    ...babelOptions,
    caller: { ...caller, supportsReactCompiler: true },
  })

  return {
    process(source, filePath, options) {
      const transformer = isAppSource(filePath) ? appTransformer : defaultTransformer
      return transformer.process(source, filePath, options)
    },
    // babel-jest's key covers the checkout's path and Jest's command-line flags, so a new flag
    // would transform all of React Native again.
    getCacheKey(source, filePath) {
      return hashValues(TOOLCHAIN_HASH, platform, path.relative(ROOT_DIRECTORY, filePath), source)
    },
  }
}
