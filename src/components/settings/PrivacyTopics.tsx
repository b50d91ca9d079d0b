import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import type { IconComponent } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import type { privacy } from "@/lib/i18n/locales/en/settings"
import type { Hue } from "@/lib/theme/hues"

export type PrivacyTopic = { key: keyof typeof privacy.topics; icon: IconComponent }

type PrivacyTopicsProps = { title: string; hue: Hue; topics: PrivacyTopic[] }

/** One section of the privacy page. */
export function PrivacyTopics({ title, hue, topics }: PrivacyTopicsProps) {
  const { t } = useTranslation()
  return (
    <View>
      <SectionHeading title={title} />
      <Card className="gap-5 p-3.5">
        {topics.map(({ key, icon }) => (
          <View key={key} accessible className="flex-row gap-3">
            <IconTile icon={icon} hue={hue} />
            <View className="flex-1 gap-0.5">
              <Text className="font-bold">{t(`privacy.topics.${key}.title`)}</Text>
              <Text variant="secondary">{t(`privacy.topics.${key}.text`)}</Text>
            </View>
          </View>
        ))}
      </Card>
    </View>
  )
}
