import { EditPersonForm } from "@/components/person/EditPersonForm"
import { PersonGate } from "@/components/person/PersonGate"
import { Screen } from "@/components/ui/Screen"
import type { ScreenProps } from "@/navigation/routes"

export function EditPersonScreen({ route: { params } }: ScreenProps<"EditPerson">) {
  return (
    <Screen>
      <PersonGate personId={params.personId}>
        {({ person }) => <EditPersonForm person={person} focusedField={params.focusedField} />}
      </PersonGate>
    </Screen>
  )
}
