// Usage: node .ci/check-bundles.js <output directory of `expo export --source-maps`>
// Prints the size of each Hermes bundle, and fails if one is too large or has development code.
const fs = require("node:fs")
const path = require("node:path")

const PLATFORMS = ["ios", "android"]
const MAX_BYTE_COUNT = 6_000_000
// Expo writes each source path relative to the repository root, with a leading slash.
const ENTRY_SOURCE = "/index.ts"
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|e2e|test)\//

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, "utf8"))
}

const exportDirectory = process.argv[2]
const { fileMetadata } = readJson(path.join(exportDirectory, "metadata.json"))

for (const platform of PLATFORMS) {
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle)
  const { sources } = readJson(`${bundlePath}.map`)
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}: its path format changed.`)
  }

  const byteCount = fs.statSync(bundlePath).size
  const megabytes = (byteCount / 1e6).toFixed(2)
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode from ${sources.length} modules`)
  if (byteCount > MAX_BYTE_COUNT) {
    console.error(`The ${platform} bundle has ${byteCount} bytes. The limit is ${MAX_BYTE_COUNT}.`)
    process.exitCode = 1
  }

  for (const source of sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))) {
    console.error(`The ${platform} bundle contains development code: ${source}`)
    process.exitCode = 1
  }
}
