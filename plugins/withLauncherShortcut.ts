import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins"

const METADATA_NAME = "android.app.shortcuts"

type ActivityWithMetadata = AndroidConfig.Manifest.ManifestActivity & {
  "meta-data"?: AndroidConfig.Manifest.ManifestMetaData[]
}

/**
 * Registers the shortcut of modules/quick-capture. Android reads shortcuts from the launcher
 * activity only, and the app's manifest declares that activity.
 */
const withLauncherShortcut: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const activity: ActivityWithMetadata = AndroidConfig.Manifest.getMainActivityOrThrow(
      modConfig.modResults
    )
    const otherMetadata = (activity["meta-data"] ?? []).filter(
      item => item.$["android:name"] !== METADATA_NAME
    )
    activity["meta-data"] = [
      ...otherMetadata,
      { $: { "android:name": METADATA_NAME, "android:resource": "@xml/quick_capture_shortcuts" } },
    ]
    return modConfig
  })

export default withLauncherShortcut
