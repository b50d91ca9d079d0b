import Constants from "expo-constants"
import { randomUUID } from "expo-crypto"
import { deviceType, DeviceType } from "expo-device"
import { getCalendars, getLocales } from "expo-localization"
import * as SplashScreen from "expo-splash-screen"
import { Linking } from "react-native"

import type { Host } from "@/services/host"

export function createHost(): Host {
  void SplashScreen.preventAutoHideAsync()
  return {
    deviceType: deviceType === DeviceType.TABLET ? "tablet" : "phone",
    appVersion: Constants.expoConfig?.version ?? "",
    createUuid: () => randomUUID(),
    getLanguageCodes: () => getLocales().flatMap(locale => locale.languageCode ?? []),
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: () => SplashScreen.hide(),
  }
}
