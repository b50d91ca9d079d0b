import { useNavigation } from "@react-navigation/native"
import Brain from "lucide-react-native/icons/brain"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import type { PersonEntry } from "@/lib/people/entries"
import type { QuizScope } from "@/lib/quiz/scope"
import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"

import { useKnownProgress } from "./useKnownProgress"

type GroupSummaryProps = {
  entries: PersonEntry[]
  hue: Hue
  quizScope: QuizScope
  caption?: string
  picture?: ReactNode
  /** A button beside Quiz. */
  children?: ReactNode
}

/** The progress of a folder or place, with its Quiz button. A list header with a bottom margin. */
export function GroupSummary({
  entries,
  hue,
  quizScope,
  caption,
  picture,
  children,
}: GroupSummaryProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { fraction, summary } = useKnownProgress(entries)

  return (
    <Card className="mb-3">
      {picture}
      <View className="gap-3 p-3.5">
        <View>
          <Text variant="name">{summary}</Text>
          {!!caption && <Text variant="caption">{caption}</Text>}
        </View>
        <ProgressBar
          label={t("browse.knownProgress")}
          fraction={fraction}
          hue={hue}
          className={HUE_CLASSES[hue].surface}
        />
        <View className="flex-row flex-wrap gap-2">
          <Button
            isCompact
            hue={hue}
            icon={Brain}
            className="grow"
            label={t("browse.quiz")}
            onPress={() => navigation.navigate("QuizSession", { scope: quizScope })}
          />
          {children}
        </View>
      </View>
    </Card>
  )
}
