import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { Agenda } from "@/components/followUps/Agenda"
import { openNewFollowUp } from "@/components/followUps/openNewFollowUp"
import { NotificationsDeniedBanner } from "@/components/reminders/NotificationsDeniedBanner"
import { IconButton } from "@/components/ui/IconButton"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"
import { useRecordStore } from "@/lib/records/store"

export function FollowUpsScreen() {
  const { t } = useTranslation()
  const isComplete = useRecordStore(records => records.isComplete)
  const hasPeople = useRecordStore(records => records.people.size > 0)
  return (
    <Screen>
      <TabHeader title={t("tabs.FollowUps")}>
        {hasPeople && (
          <IconButton icon={Plus} label={t("followUps.newTitle")} onPress={openNewFollowUp} />
        )}
      </TabHeader>
      <NotificationsDeniedBanner className="px-4 pb-2" />
      {isComplete ? <Agenda /> : <LoadingState />}
    </Screen>
  )
}
