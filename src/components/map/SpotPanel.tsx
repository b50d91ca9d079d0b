import { useIsFocused } from "@react-navigation/native"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PeopleList } from "@/components/people/PeopleList"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useBackButton } from "@/hooks/useBackButton"
import type { PersonEntry } from "@/lib/people/entries"

type SpotPanelProps = { title: string; entries: PersonEntry[]; onClose: () => void }

/** Lists the people who share one spot, over the map. */
export function SpotPanel({ title, entries, onClose }: SpotPanelProps) {
  const { t } = useTranslation()
  useBackButton(useIsFocused(), onClose)

  return (
    <View className="absolute inset-0 bg-background">
      <View className="flex-row items-center gap-3 pb-2.5 pl-5 pr-4">
        <View className="flex-1">
          <Text role="heading" variant="name" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption">{t("common.personCount", { count: entries.length })}</Text>
        </View>
        <IconButton icon={X} label={t("map.backToMap")} onPress={onClose} />
      </View>
      <PeopleList sections={[{ title: null, entries }]} />
    </View>
  )
}
