const { withSettingsGradle } = require("expo/config-plugins")

const WEAR_PROJECT_LINES = `include ':wear'
project(':wear').projectDir = new File(rootDir, '../wear')
`

/**
 * Adds wear/ to the generated Gradle build as `:wear`. The sources stay in place, and
 * wear/build.gradle reads the package name, version and signing key from `:app`.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withWearApp = config =>
  withSettingsGradle(config, settingsConfig => {
    const settings = settingsConfig.modResults
    if (settings.language !== "groovy") {
      throw new Error(`withWearApp expects a Groovy settings.gradle, got "${settings.language}"`)
    }
    if (!settings.contents.includes(WEAR_PROJECT_LINES)) {
      settings.contents += `\n${WEAR_PROJECT_LINES}`
    }
    return settingsConfig
  })

module.exports = withWearApp
