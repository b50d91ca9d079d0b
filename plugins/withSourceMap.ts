import { type ConfigPlugin, IOSConfig, withXcodeProject } from "expo/config-plugins"

// Not in CONFIGURATION_BUILD_DIR, where the bundle script deletes its intermediate map of this name.
const SOURCE_MAP_PATH = '"$(PROJECT_DIR)/main.jsbundle.map"'

/**
 * Writes a source map in iOS release builds, as Android does by default. Without SOURCEMAP_FILE,
 * Hermes embeds its debug information in the bytecode, which adds about a fifth to its size.
 */
const withSourceMap: ConfigPlugin = config =>
  withXcodeProject(config, modConfig => {
    const targetName = IOSConfig.XcodeUtils.getProjectName(modConfig.modRequest.projectRoot)
    modConfig.modResults.updateBuildProperty(
      "SOURCEMAP_FILE",
      SOURCE_MAP_PATH,
      "Release",
      targetName
    )
    return modConfig
  })

export default withSourceMap
