import * as Location from "expo-location"

import type { LocationProvider, Position } from "@/services/locationProvider"

import { ensurePermission } from "./ensurePermission"

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }
}

export function createLocationProvider(): LocationProvider {
  return {
    async getPermission() {
      const { status, canAskAgain } = await Location.getForegroundPermissionsAsync()
      // Android reports "denied" once an "Only this time" grant has expired.
      return status === "denied" && canAskAgain ? "undetermined" : status
    },
    requestPermission: () =>
      ensurePermission(
        Location.getForegroundPermissionsAsync,
        Location.requestForegroundPermissionsAsync
      ),
    async getCurrentPosition() {
      const location = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Android would otherwise show a system dialog on every capture and foreground.
        mayShowUserSettingsDialog: false,
      })
      return toPosition(location)
    },
    async getLastKnownPosition(maxAgeMs) {
      const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })
      return location && toPosition(location)
    },
  }
}
