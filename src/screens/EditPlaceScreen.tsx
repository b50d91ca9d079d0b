import { PersonGate } from "@/components/person/PersonGate"
import { EditPlaceForm } from "@/components/places/EditPlaceForm"
import { Screen } from "@/components/ui/Screen"
import type { ScreenProps } from "@/navigation/routes"

export function EditPlaceScreen({ route }: ScreenProps<"EditPlace">) {
  return (
    <Screen>
      <PersonGate personId={route.params.personId}>
        {entry => <EditPlaceForm entry={entry} />}
      </PersonGate>
    </Screen>
  )
}
