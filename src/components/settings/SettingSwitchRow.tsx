import type { IconComponent } from "@/components/ui/Icon"
import { ListRow } from "@/components/ui/ListRow"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { updateSettings, useSettingsStore } from "@/lib/settings/store"
import type { Hue } from "@/lib/theme/hues"

type SettingSwitchRowProps = {
  name: "hideOnLockScreen" | "shareWithWatchWhenLocked" | "aiHookEnabled"
  label: string
  description?: string
  icon: IconComponent
  hue: Hue
}

export function SettingSwitchRow({ name, ...rowProps }: SettingSwitchRowProps) {
  const services = useServices()
  const isChecked = useSettingsStore(settings => settings[name])
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isChecked}
      onPress={() => void reportFailure(updateSettings(services, { [name]: !isChecked }))}
    />
  )
}
