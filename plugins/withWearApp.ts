import { withDangerousMod, withSettingsGradle, type ConfigPlugin } from "expo/config-plugins"
import fs from "node:fs/promises"
import path from "node:path"

const WEAR_PROJECT_LINES = `include ':wear'
project(':wear').projectDir = new File(rootDir, '../wear')
`

const withWearProject: ConfigPlugin = config =>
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

/** Copies the phone's icon to android/wear-resources, a source directory of wear/build.gradle. */
const withWearIcon: ConfigPlugin = config =>
  withDangerousMod(config, [
    "android",
    async modConfig => {
      const iconPath = modConfig.android?.adaptiveIcon?.foregroundImage
      if (!iconPath) throw new Error("withWearApp needs android.adaptiveIcon.foregroundImage")
      const { projectRoot, platformProjectRoot } = modConfig.modRequest
      const outputDirectory = path.join(platformProjectRoot, "wear-resources", "drawable-nodpi")
      await fs.mkdir(outputDirectory, { recursive: true })
      await fs.copyFile(
        path.resolve(projectRoot, iconPath),
        path.join(outputDirectory, "ic_launcher_foreground.png")
      )
      return modConfig
    },
  ])

/**
 * Adds wear/ to the generated Gradle build as `:wear`. The sources stay in place, and
 * wear/build.gradle reads the package name, version and signing key from `:app`.
 */
const withWearApp: ConfigPlugin = config => withWearIcon(withWearProject(config))

export default withWearApp
