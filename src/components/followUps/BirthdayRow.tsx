import Cake from "lucide-react-native/icons/cake"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ListRow } from "@/components/ui/ListRow"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useOpenPerson } from "@/hooks/useOpenPerson"
import type { Birthday } from "@/lib/followUps/agenda"

export function BirthdayRow({ birthday }: { birthday: Birthday }) {
  const { t } = useTranslation()
  const { formatBirthday } = useDateFormat()
  const openPerson = useOpenPerson()
  const { person, month, day, daysAhead } = birthday
  return (
    // The offset lays the row's own divider over the one of its `CardSegment`.
    <View className="-mt-px">
      <ListRow
        icon={Cake}
        hue="pink"
        label={person.name}
        value={daysAhead === 0 ? t("dates.today") : formatBirthday(month, day)}
        onPress={() => openPerson(person.id)}
      />
    </View>
  )
}
