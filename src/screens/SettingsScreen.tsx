import { useNavigation } from "@react-navigation/native"
import Info from "lucide-react-native/icons/info"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useTranslation } from "react-i18next"

import { BackupSettingsRows } from "@/components/backup/BackupSettingsRows"
import { PurchaseCard } from "@/components/purchase/PurchaseCard"
import { RestorePurchaseRow } from "@/components/purchase/RestorePurchaseRow"
import { ReminderSettingsRows } from "@/components/reminders/ReminderSettingsRows"
import { AppearanceRows } from "@/components/settings/AppearanceRows"
import { DeleteAllDataRow } from "@/components/settings/DeleteAllDataRow"
import { PrivacyRows } from "@/components/settings/PrivacyRows"
import { SettingSwitchRow } from "@/components/settings/SettingSwitchRow"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Screen } from "@/components/ui/Screen"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { TabHeader } from "@/components/ui/TabHeader"
import { useServices } from "@/hooks/useServices"

export function SettingsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { host } = useServices()

  return (
    <Screen>
      <TabHeader title={t("tabs.Settings")} />
      <ScreenScrollView>
        <PurchaseCard />
        <ListSection title={t("settings.sections.privacy")}>
          <PrivacyRows />
        </ListSection>
        <ListSection title={t("settings.sections.remembering")}>
          <ReminderSettingsRows />
          <SettingSwitchRow
            name="aiHookEnabled"
            icon={Sparkles}
            hue="orange"
            label={t("settings.aiHooks")}
          />
        </ListSection>
        <ListSection title={t("settings.sections.data")}>
          <BackupSettingsRows />
          <DeleteAllDataRow />
        </ListSection>
        <ListSection title={t("settings.sections.appearance")}>
          <AppearanceRows />
        </ListSection>
        <ListSection title={t("settings.sections.about")}>
          <ListRow
            icon={ShieldCheck}
            label={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <RestorePurchaseRow />
          <ListRow icon={Info} label={t("settings.version")} value={host.appVersion} />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  )
}
