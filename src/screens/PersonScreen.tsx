import { PersonDetail } from "@/components/person/PersonDetail"
import { PersonGate } from "@/components/person/PersonGate"
import { Screen } from "@/components/ui/Screen"
import type { ScreenProps } from "@/navigation/routes"

export function PersonScreen({ route, navigation }: ScreenProps<"Person">) {
  return (
    <Screen>
      <PersonGate personId={route.params.personId}>
        {entry => <PersonDetail entry={entry} onClose={() => navigation.goBack()} />}
      </PersonGate>
    </Screen>
  )
}
