import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { useOpenPerson } from "@/hooks/useOpenPerson"
import { listMostMissed } from "@/lib/quiz/progress"
import type { QuizScope } from "@/lib/quiz/scope"
import { useRecordStore } from "@/lib/records/store"

/** Shows names, so it belongs only where no card is being asked. It shows no cue beside a name. */
export function MostMissedList({ onStart }: { onStart: (scope: QuizScope) => void }) {
  const { t } = useTranslation()
  const openPerson = useOpenPerson()
  const mostMissed = listMostMissed(useRecordStore())
  if (mostMissed.length === 0) return null

  return (
    <View className="gap-3">
      <ListSection title={t("quiz.progress.mostMissed")}>
        {mostMissed.map(({ person, missedCount }) => (
          <ListRow
            key={person.id}
            label={person.name}
            value={t("quiz.progress.missCount", { count: missedCount })}
            onPress={() => openPerson(person.id)}
          />
        ))}
      </ListSection>
      <Button
        label={t("quiz.progress.practise")}
        onPress={() =>
          onStart({ type: "people", personIds: mostMissed.map(({ person }) => person.id) })
        }
      />
    </View>
  )
}
