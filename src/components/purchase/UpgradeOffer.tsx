import BadgeCheck from "lucide-react-native/icons/badge-check"
import InfinityIcon from "lucide-react-native/icons/infinity"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { Text } from "@/components/ui/Text"
import { FREE_PERSON_LIMIT } from "@/lib/purchase/freeLimit"

import { UnlimitedPicture } from "./UnlimitedPicture"

const BENEFITS = [
  { key: "people", icon: Users, hue: "blue" },
  { key: "payment", icon: BadgeCheck, hue: "green" },
  { key: "privacy", icon: ShieldCheck, hue: "purple" },
] as const

export function UpgradeOffer() {
  const { t } = useTranslation()
  return (
    <ScreenScrollView>
      <View className="grow justify-center">
        <UnlimitedPicture icon={InfinityIcon} hue="blue" />
        <View className="items-center gap-1.5 pb-4">
          <Text role="heading" variant="heading" className="text-center">
            {t("purchase.offer.title")}
          </Text>
          <Text className="max-w-80 text-center text-muted-foreground">
            {t("purchase.offer.message", { limit: FREE_PERSON_LIMIT })}
          </Text>
        </View>
        <ListSection>
          {BENEFITS.map(({ key, icon, hue }) => (
            <ListRow
              key={key}
              icon={icon}
              hue={hue}
              label={t(`purchase.benefits.${key}.title`)}
              description={t(`purchase.benefits.${key}.description`)}
            />
          ))}
        </ListSection>
      </View>
    </ScreenScrollView>
  )
}
