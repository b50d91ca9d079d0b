import { useNavigation } from "@react-navigation/native"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import { useTranslation } from "react-i18next"

import { AgendaList } from "@/components/followUps/AgendaList"
import { NotificationsDeniedBanner } from "@/components/reminders/NotificationsDeniedBanner"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"
import { useNow } from "@/hooks/useNow"
import { buildAgenda, selectOpenFollowUps } from "@/lib/followUps/agenda"
import { useRecordStore } from "@/lib/records/store"

export function FollowUpsScreen() {
  const { t } = useTranslation()
  const isComplete = useRecordStore(records => records.isComplete)
  return (
    <Screen>
      <TabHeader title={t("tabs.FollowUps")} />
      <NotificationsDeniedBanner className="px-4 pb-2" />
      {isComplete ? <Agenda /> : <LoadingState />}
    </Screen>
  )
}

function Agenda() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useNow()
  const followUps = useRecordStore(selectOpenFollowUps)
  const people = useRecordStore(records => records.people)
  const items = buildAgenda(followUps, people, now)

  if (items.length > 0) return <AgendaList items={items} />
  return (
    <EmptyState
      icon={CalendarCheck}
      hue="green"
      title={t("followUps.empty.title")}
      message={t("followUps.empty.message")}
    >
      <Button
        label={t("followUps.empty.action")}
        onPress={() => navigation.navigate("Tabs", { screen: "People" })}
      />
    </EmptyState>
  )
}
