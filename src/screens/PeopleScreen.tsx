import { PeopleBrowser } from "@/components/people/PeopleBrowser"
import { Screen } from "@/components/ui/Screen"

export function PeopleScreen() {
  return (
    <Screen>
      <PeopleBrowser />
    </Screen>
  )
}
