// Adds to app.json the values that are computed or read from the environment (see .env.example).
import type { ConfigContext, ExpoConfig } from "expo/config"

import englishLocale from "./assets/locales/en.json"
import { version } from "./package.json"

const FONT_STYLE_BY_WEIGHT = {
  400: "Regular",
  500: "Medium",
  600: "SemiBold",
  700: "Bold",
  800: "ExtraBold",
}

/** Maps "1.2.3" to 10203. Minor and patch stop at 99, so a later version has a larger number. */
function getBuildNumber(packageVersion: string): number {
  const match = /^(\d+)\.(\d{1,2})\.(\d{1,2})$/.exec(packageVersion)
  if (!match) {
    throw new Error(
      `version "${packageVersion}" must be major.minor.patch, with minor and patch below 100`
    )
  }
  return Number(match[1]) * 10_000 + Number(match[2]) * 100 + Number(match[3])
}

function getFontPluginProps() {
  const fontDefinitions = Object.entries(FONT_STYLE_BY_WEIGHT).map(([weight, style]) => ({
    path: `./node_modules/@expo-google-fonts/figtree/${weight}${style}/Figtree_${weight}${style}.ttf`,
    weight: Number(weight),
  }))
  return {
    // iOS reads the family name and the weight from each file.
    ios: { fonts: fontDefinitions.map(definition => definition.path) },
    android: { fonts: [{ fontFamily: "Figtree", fontDefinitions }] },
  }
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const buildNumber = getBuildNumber(version)
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY

  return {
    ...config,
    version,
    ios: {
      ...config.ios,
      buildNumber: String(buildNumber),
      appleTeamId: process.env.APPLE_TEAM_ID || undefined,
      // Library plugins keep a usage description that is already set here.
      infoPlist: { ...config.ios?.infoPlist, ...englishLocale.ios },
    },
    android: { ...config.android, versionCode: buildNumber },
    plugins: [
      ["expo-font", getFontPluginProps()],
      ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
      ...(config.plugins ?? []),
    ],
    extra: {
      ...config.extra,
      hasGoogleMapsKey: {
        ios: Boolean(iosGoogleMapsApiKey),
        android: Boolean(androidGoogleMapsApiKey),
      },
    },
  }
}
