import BookUser from "lucide-react-native/icons/book-user"
import CloudOff from "lucide-react-native/icons/cloud-off"
import KeyRound from "lucide-react-native/icons/key-round"
import Lock from "lucide-react-native/icons/lock"
import MapIcon from "lucide-react-native/icons/map"
import MapPin from "lucide-react-native/icons/map-pin"
import Mic from "lucide-react-native/icons/mic"
import Share from "lucide-react-native/icons/share"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import ShoppingBag from "lucide-react-native/icons/shopping-bag"
import Trash from "lucide-react-native/icons/trash"
import Watch from "lucide-react-native/icons/watch"
import { useTranslation } from "react-i18next"

import { PrivacyTopics, type PrivacyTopic } from "@/components/settings/PrivacyTopics"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { Screen } from "@/components/ui/Screen"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { StackHeader } from "@/components/ui/StackHeader"
import { Text } from "@/components/ui/Text"

const LOCAL_TOPICS: PrivacyTopic[] = [
  { key: "notebook", icon: BookUser },
  { key: "voice", icon: Mic },
  { key: "cloudBackup", icon: CloudOff },
]

const OUTGOING_TOPICS: PrivacyTopic[] = [
  { key: "geocoder", icon: MapPin },
  { key: "maps", icon: MapIcon },
  { key: "purchase", icon: ShoppingBag },
  { key: "watch", icon: Watch },
  { key: "exports", icon: Share },
]

const CONTROL_TOPICS: PrivacyTopic[] = [
  { key: "permissions", icon: KeyRound },
  { key: "lock", icon: Lock },
  { key: "deletion", icon: Trash },
]

export function PrivacyScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <StackHeader title={t("privacy.title")} />
      <ScreenScrollView>
        <Card className="gap-1.5 bg-purple-surface p-4">
          <Icon icon={ShieldCheck} color="purple-label" size={28} />
          <Text variant="heading">{t("privacy.summaryTitle")}</Text>
          <Text className="text-purple-label">{t("privacy.summary")}</Text>
        </Card>
        <PrivacyTopics title={t("privacy.local")} hue="green" topics={LOCAL_TOPICS} />
        <PrivacyTopics title={t("privacy.outgoing")} hue="orange" topics={OUTGOING_TOPICS} />
        <PrivacyTopics title={t("privacy.controls")} hue="purple" topics={CONTROL_TOPICS} />
      </ScreenScrollView>
    </Screen>
  )
}
