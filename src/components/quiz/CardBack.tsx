import { useNavigation } from "@react-navigation/native"
import { range } from "es-toolkit/math/range"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { NameBadge } from "@/components/ui/NameBadge"
import { Text } from "@/components/ui/Text"
import { hasCue } from "@/lib/quiz/cues"
import { formatStreakLabel } from "@/lib/quiz/labels"
import { KNOWN_STREAK } from "@/lib/quiz/schedule"
import type { Person, QuizStat } from "@/lib/records/types"
import { getHue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { CardContent } from "./CardContent"
import { useIsShortWindow } from "./useIsShortWindow"

type CardBackProps = { person: Person; stat: QuizStat | undefined; onPress: () => void }

function getNameClasses(name: string) {
  if (name.length <= 10) return "text-[40px] leading-[48px] tracking-[-1px]"
  if (name.length <= 28) return "text-[31px] leading-[38px] tracking-[-0.6px]"
  return "text-[22px] leading-[28px] tracking-[-0.4px]"
}

export function CardBack({ person, stat, onPress }: CardBackProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isShortWindow = useIsShortWindow()

  return (
    <>
      <CardContent
        className={mergeClasses("items-center justify-center p-4", !isShortWindow && "gap-5")}
        onPress={onPress}
      >
        <NameBadge
          hue={getHue(person.id)}
          className="w-full max-w-sm -rotate-2"
          contentClassName={mergeClasses(
            "items-center justify-center p-3",
            !isShortWindow && "min-h-36 gap-1"
          )}
        >
          <Text
            role="heading"
            variant="title"
            className={mergeClasses("max-w-full text-center", getNameClasses(person.name))}
          >
            {person.name}
          </Text>
          {!!person.pronunciation && (
            <Text className="max-w-full text-center text-muted-foreground">
              {person.pronunciation}
            </Text>
          )}
        </NameBadge>
        {!!person.hook && (
          <Text variant="name" className="max-w-full text-center">
            {person.hook}
          </Text>
        )}
        <StreakMeter stat={stat} />
      </CardContent>
      {!hasCue(person) && (
        <View className="gap-2 px-5 pb-5">
          {!isShortWindow && (
            <Text variant="secondary" className="text-center">
              {t("quiz.card.noCue")}
            </Text>
          )}
          <Button
            isCompact
            icon={Plus}
            label={t("quiz.card.addCue")}
            onPress={() =>
              navigation.navigate("EditPerson", { personId: person.id, focusedField: "hook" })
            }
          />
        </View>
      )}
    </>
  )
}

function StreakMeter({ stat }: { stat: QuizStat | undefined }) {
  const { t } = useTranslation()
  return (
    <View className="items-center gap-1.5">
      <View className="flex-row gap-1">
        {range(KNOWN_STREAK).map(index => (
          <View
            key={index}
            className={mergeClasses(
              "h-[7px] w-6 rounded-full",
              index < (stat?.streak ?? 0) ? "bg-green-fill" : "bg-muted"
            )}
          />
        ))}
      </View>
      <Text variant="caption">{formatStreakLabel(t, stat)}</Text>
    </View>
  )
}
