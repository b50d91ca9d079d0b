import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import MapPin from "lucide-react-native/icons/map-pin"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { announceText } from "@/components/ui/announceText"
import { Chip } from "@/components/ui/Chip"
import { Icon, type IconComponent } from "@/components/ui/Icon"
import { NameBadge } from "@/components/ui/NameBadge"
import { Text } from "@/components/ui/Text"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useNow } from "@/hooks/useNow"
import { usePlaceLabel } from "@/hooks/usePlaceLabel"
import { useServices } from "@/hooks/useServices"
import type { PersonEntry } from "@/lib/people/entries"
import { formatMetLabel } from "@/lib/quiz/labels"
import { getHintInitial, maskText, splitMaskedText } from "@/lib/quiz/mask"
import { updateSettings, useSettingsStore } from "@/lib/settings/store"
import { getHue, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { CardContent } from "./CardContent"
import { CardPictures } from "./CardPictures"
import { MaskedText } from "./MaskedText"
import { useIsShortWindow } from "./useIsShortWindow"

const LONG_HOOK_LENGTH = 70

export function CardFront({ entry, onPress }: { entry: PersonEntry; onPress: () => void }) {
  const { t } = useTranslation()
  const services = useServices()
  const now = useNow()
  const showsPictures = useSettingsStore(settings => settings.showQuizPictures)
  const isShortWindow = useIsShortWindow()
  const [hasHint, setHasHint] = useState(false)
  const { person, place } = entry
  const placeLabel = usePlaceLabel(place)
  const hasPicture = !!(person.photoUri ?? person.sketchUri)
  const isPictureVisible = hasPicture && showsPictures
  const initial = getHintInitial(person.name)
  const hintText = t("quiz.card.startsWith", { initial })

  function showHint() {
    setHasHint(true)
    announceText(hintText)
  }

  function togglePictures() {
    void reportFailure(updateSettings(services, { showQuizPictures: !showsPictures }))
  }

  return (
    <>
      <CardContent className={isShortWindow ? "gap-2 pb-0 pt-4" : "pb-0"} onPress={onPress}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Chip
            icon={MapPin}
            hue={place?.label ? "teal" : undefined}
            label={place?.label ? maskText(place.label, person.name) : placeLabel}
            className="max-w-full"
          />
          <Text variant="caption">{formatMetLabel(t, person.metAt, now)}</Text>
        </View>
        {isPictureVisible && <CardPictures person={person} />}
        {!isPictureVisible && !isShortWindow && (
          <BlankBadge hue={getHue(person.id)} text={hasHint ? `${initial}…` : "?"} />
        )}
        <View className={mergeClasses("gap-2", !isPictureVisible && isShortWindow && "my-auto")}>
          {person.hook ? (
            <MaskedText
              segments={splitMaskedText(person.hook, person.name, { hidesInitials: !hasHint })}
              fontSize={isShortWindow || person.hook.length > LONG_HOOK_LENGTH ? 20 : 25}
              className="font-extrabold tracking-[-0.4px]"
            />
          ) : (
            <Text variant="heading">{t("quiz.card.question")}</Text>
          )}
          {!!person.note && (
            <MaskedText
              segments={splitMaskedText(person.note, person.name)}
              fontSize={16}
              className="text-muted-foreground"
            />
          )}
        </View>
      </CardContent>
      <View className="flex-row flex-wrap items-center gap-x-3 px-5 py-1.5">
        {hasPicture && (
          <CardAction
            icon={showsPictures ? EyeOff : Eye}
            label={t(showsPictures ? "quiz.card.hidePicture" : "quiz.card.showPicture")}
            onPress={togglePictures}
          />
        )}
        <View className="ml-auto min-h-11 justify-center">
          {hasHint ? (
            <Text variant="label" className="font-bold text-blue-label">
              {hintText}
            </Text>
          ) : (
            <CardAction icon={Lightbulb} label={t("quiz.card.hint")} onPress={showHint} />
          )}
        </View>
      </View>
    </>
  )
}

/** Replaces a picture. */
function BlankBadge({ hue, text }: { hue: Hue; text: string }) {
  return (
    <View
      aria-hidden
      className="min-h-44 flex-1 items-center justify-center overflow-hidden rounded-card bg-background"
    >
      <NameBadge
        hue={hue}
        className="w-52 -rotate-3"
        contentClassName="h-[72px] items-center justify-center"
      >
        <Text className="text-[34px] font-extrabold leading-[42px]" allowFontScaling={false}>
          {text}
        </Text>
      </NameBadge>
    </View>
  )
}

type CardActionProps = { icon: IconComponent; label: string; onPress: () => void }

function CardAction({ icon, label, onPress }: CardActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 active:opacity-60"
      onPress={() => onPress()}
    >
      <Icon icon={icon} color="muted-foreground" size={18} />
      <Text variant="label" className="text-muted-foreground">
        {label}
      </Text>
    </Pressable>
  )
}
