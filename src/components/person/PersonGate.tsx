import { useNavigation } from "@react-navigation/native"
import UserX from "lucide-react-native/icons/user-x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { LoadingState } from "@/components/ui/LoadingState"
import { selectEntry, type PersonEntry } from "@/lib/people/entries"
import { useRecordStore } from "@/lib/records/store"

type PersonGateProps = { personId: string; children: (entry: PersonEntry) => ReactNode }

/** Renders `children` for a person that exists, and otherwise the loading or missing state. */
export function PersonGate({ personId, children }: PersonGateProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const entry = useRecordStore(records => selectEntry(records, personId))
  const isComplete = useRecordStore(state => state.isComplete)

  if (entry) return children(entry)
  if (!isComplete) return <LoadingState />
  return (
    <EmptyState icon={UserX} hue="purple" title={t("person.missing")}>
      <Button label={t("common.back")} onPress={() => navigation.goBack()} />
    </EmptyState>
  )
}
