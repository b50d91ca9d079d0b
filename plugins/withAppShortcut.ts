import { type ConfigPlugin, IOSConfig, withXcodeProject } from "expo/config-plugins"

const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } =
  IOSConfig.XcodeUtils

const GROUP_NAME = "AppShortcut"
/** Relative to ios/. The Xcode project references the files and does not copy them. */
const SOURCE_DIRECTORY = "../plugins/app-shortcut"
const CATALOG_NAME = "AppShortcuts.xcstrings"

/**
 * Adds the App Shortcut (Siri, Spotlight, the action button) to the app target. The system does not
 * find an AppShortcutsProvider that is in a pod.
 */
const withAppShortcut: ConfigPlugin = config =>
  withXcodeProject(config, modConfig => {
    const project = modConfig.modResults
    ensureGroupRecursively(project, GROUP_NAME)
    addBuildSourceFileToGroup({
      project,
      groupName: GROUP_NAME,
      filepath: `${SOURCE_DIRECTORY}/CaptureShortcutsProvider.swift`,
    })
    addResourceFileToGroup({
      project,
      groupName: GROUP_NAME,
      filepath: `${SOURCE_DIRECTORY}/${CATALOG_NAME}`,
      isBuildFile: true,
    })

    // The project parser types a string catalog as "unknown", which Xcode would not compile.
    project.hasFile(`${SOURCE_DIRECTORY}/${CATALOG_NAME}`).explicitFileType = "text.json.xcstrings"
    for (const language of Object.keys(modConfig.locales ?? {})) project.addKnownRegion(language)
    return modConfig
  })

export default withAppShortcut
