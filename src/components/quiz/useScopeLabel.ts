import { useTranslation } from "react-i18next"

import { selectPlaceGroup } from "@/lib/places/groups"
import { maskText } from "@/lib/quiz/mask"
import { useRecordStore } from "@/lib/records/store"

import type { Quiz } from "./useQuizSession"

/** What `quiz` asks about. A folder or place such as "Teo's café" is masked on Teo's card. */
export function useScopeLabel({ session: { scope }, entry }: Quiz) {
  const { t } = useTranslation()
  const userLabel = useRecordStore(records => {
    if (scope.type === "folder") return records.folders.get(scope.folderId)?.name
    return scope.type === "place"
      ? selectPlaceGroup(records, scope.placeKey)?.place?.label
      : undefined
  })
  if (userLabel) return entry ? maskText(userLabel, entry.person.name) : userLabel
  if (scope.type === "due" || scope.type === "all") return t(`quiz.scope.${scope.type}`)
  return t("quiz.scope.people")
}
