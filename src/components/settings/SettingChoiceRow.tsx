import type { IconComponent } from "@/components/ui/Icon"
import { ListRow } from "@/components/ui/ListRow"
import { showMenu } from "@/components/ui/overlay/showMenu"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import type { Settings } from "@/lib/settings/schema"
import { updateSettings, useSettingsStore } from "@/lib/settings/store"
import type { Hue } from "@/lib/theme/hues"

type SettingChoiceRowProps<Name extends keyof Settings> = {
  name: Name
  label: string
  icon: IconComponent
  hue: Hue
  options: { value: Settings[Name]; label: string; icon?: IconComponent }[]
}

/** Shows a setting's value, and opens a sheet of its `options`. */
export function SettingChoiceRow<Name extends keyof Settings>({
  name,
  label,
  icon,
  hue,
  options,
}: SettingChoiceRowProps<Name>) {
  const services = useServices()
  const currentValue = useSettingsStore(settings => settings[name])

  function showOptions() {
    const items = options.map(({ value, ...option }) => ({
      ...option,
      hue,
      isChecked: value === currentValue,
      onPress: () => reportFailure(updateSettings(services, { [name]: value })),
    }))
    showMenu({ title: label, items })
  }

  return (
    <ListRow
      icon={icon}
      hue={hue}
      label={label}
      value={options.find(option => option.value === currentValue)?.label}
      onPress={showOptions}
    />
  )
}
