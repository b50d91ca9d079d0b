import Repeat from "lucide-react-native/icons/repeat"
import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { ActionTile } from "@/components/person/ActionTile"
import { reportFailure, showToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { addEncounter, removeEncounter } from "@/lib/encounters/actions"
import { startPlaceDetection } from "@/lib/places/detectPlace"
import type { Person } from "@/lib/records/types"

const DOUBLE_TAP_INTERVAL_MS = 1000

export function MetAgainTile({ person }: { person: Person }) {
  const { t } = useTranslation()
  const services = useServices()
  const lastPressMs = useRef(-Infinity)

  async function recordEncounter() {
    const encounter = await addEncounter(services, person.id, startPlaceDetection(services))
    services.haptics.play("success")
    showToast({
      message: t("encounters.recorded", { name: person.name }),
      onUndo: () => removeEncounter(services, encounter.id),
    })
  }

  function handlePress() {
    const pressMs = services.clock.getMonotonicMs()
    if (pressMs - lastPressMs.current < DOUBLE_TAP_INTERVAL_MS) return
    lastPressMs.current = pressMs
    void reportFailure(recordEncounter())
  }

  return <ActionTile icon={Repeat} label={t("encounters.metAgain")} onPress={handlePress} />
}
