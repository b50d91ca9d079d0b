import { useState } from "react"
import { useTranslation } from "react-i18next"

import { showDialog } from "@/components/ui/overlay/showDialog"
import { showToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { requestPosition } from "@/lib/places/requestPosition"
import type { Coordinates } from "@/services/locationProvider"

/** For a "my location" button. `locateUser` calls `onLocated`, or explains why it cannot. */
export function useLocateUser(onLocated: (coordinates: Coordinates) => void) {
  const { t } = useTranslation()
  const services = useServices()
  const [isLocating, setIsLocating] = useState(false)

  async function offerSettings() {
    const isConfirmed = await showDialog({
      title: t("map.locationDenied.title"),
      message: t("map.locationDenied.message"),
      confirmLabel: t("common.openSettings"),
      cancelLabel: t("common.notNow"),
    })
    if (isConfirmed) await services.host.openSettings()
  }

  async function locateUser() {
    setIsLocating(true)
    const result = await requestPosition(services)
    setIsLocating(false)
    if (result === "denied") await offerSettings()
    else if (result === "failed") showToast({ message: t("map.locationFailed"), isError: true })
    else onLocated({ lat: result.lat, lng: result.lng })
  }

  return { isLocating, locateUser }
}
