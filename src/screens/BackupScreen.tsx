import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function BackupScreen() {
  return (
    <Screen>
      <StackHeader title="Backup" />
    </Screen>
  )
}
