import { useNavigation } from "@react-navigation/native"
import Archive from "lucide-react-native/icons/archive"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useServices"
import { updateBackupHistory } from "@/lib/backup/backupHistory"
import { getBackupSuggestion } from "@/lib/backup/suggestion"
import { useRecordStore } from "@/lib/records/store"

import { useBackupHistory } from "./useBackupHistory"

export function BackupSuggestion() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const services = useServices()
  const history = useBackupHistory()
  const records = useRecordStore()
  const now = useNow()
  const suggestion = history && records.isComplete && getBackupSuggestion(records, history, now)
  if (!suggestion) return null

  return (
    <View className="mb-3">
      <Banner
        icon={Archive}
        hue="green"
        message={
          suggestion.reason === "newPeople"
            ? t("backup.suggestion.newPeople", { count: suggestion.count })
            : t("backup.suggestion.oldChanges")
        }
        action={{ label: t("backup.title"), onPress: () => navigation.navigate("Backup") }}
        dismissLabel={t("backup.suggestion.dismiss")}
        onDismiss={() => updateBackupHistory(services, { dismissedAt: services.clock.getNow() })}
      />
    </View>
  )
}
