import { PersonGate } from "@/components/person/PersonGate"
import { PictureViewer } from "@/components/pictures/PictureViewer"
import { Screen } from "@/components/ui/Screen"
import type { ScreenProps } from "@/navigation/routes"

export function PictureScreen({ route }: ScreenProps<"Picture">) {
  const { personId, field } = route.params
  return (
    <Screen isFullWidth>
      <PersonGate personId={personId}>
        {({ person }) => <PictureViewer person={person} field={field} />}
      </PersonGate>
    </Screen>
  )
}
