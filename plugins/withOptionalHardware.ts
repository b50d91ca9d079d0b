import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins"

const OPTIONAL_FEATURES = [
  "android.hardware.camera",
  "android.hardware.camera.autofocus",
  "android.hardware.location",
  "android.hardware.microphone",
]

/**
 * Google Play infers required hardware from permissions, and would hide the app from a tablet with
 * no rear camera.
 */
const withOptionalHardware: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const { manifest } = modConfig.modResults
    const otherFeatures = (manifest["uses-feature"] ?? []).filter(
      feature => !OPTIONAL_FEATURES.includes(feature.$["android:name"])
    )
    manifest["uses-feature"] = [
      ...otherFeatures,
      ...OPTIONAL_FEATURES.map(name => ({
        $: { "android:name": name, "android:required": "false" as const },
      })),
    ]
    return modConfig
  })

export default withOptionalHardware
