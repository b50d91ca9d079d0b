import Mic from "lucide-react-native/icons/mic"
import Square from "lucide-react-native/icons/square"
import { useEffect, useEffectEvent } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, TextInput, View } from "react-native"

import { DictationNotice } from "@/components/dictation/DictationNotice"
import { LevelMeter } from "@/components/dictation/LevelMeter"
import { useDictation } from "@/components/dictation/useDictation"
import { announceText } from "@/components/ui/announceText"
import { ErrorText } from "@/components/ui/ErrorText"
import { IconButton } from "@/components/ui/IconButton"
import { NameBadge } from "@/components/ui/NameBadge"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/hooks/useServices"
import { useThemeColors } from "@/hooks/useThemeColors"
import type { CaptureValues } from "@/lib/capture/form"
import { translateFieldError } from "@/lib/i18n/translateFieldError"

type CaptureNameFieldProps = {
  startsListening: boolean
  correctTypedName: (text: string) => string
  onSubmit: () => void
}

export function CaptureNameField({
  startsListening,
  correctTypedName,
  onSubmit,
}: CaptureNameFieldProps) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const colors = useThemeColors()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<CaptureValues, "name">({ name: "name" })
  const { phase, problem, levelsDb, start, stop, cancel } = useDictation(name => {
    onChange(name)
    haptics.play("tap")
    announceText(t("dictation.heard", { name }))
  })
  const isDictating = phase === "listening" || phase === "transcribing"

  const startIfRequested = useEffectEvent(() => {
    if (startsListening) void start()
  })
  useEffect(() => startIfRequested(), [])

  function handleChangeText(text: string) {
    cancel()
    onChange(correctTypedName(text))
  }

  return (
    <>
      <NameBadge contentClassName="flex-row items-center pr-2.5">
        <View className="min-w-0 flex-1">
          {/* It stays mounted under the meter, so that the keyboard stays and typing takes over. */}
          <TextInput
            ref={ref}
            aria-label={t("fields.name")}
            placeholder={t("fields.name")}
            placeholderTextColor={colors["muted-foreground"]}
            cursorColor={colors["blue-label"]}
            className="min-h-[68px] px-4 font-sans text-[28px] font-extrabold text-foreground"
            maxFontSizeMultiplier={1.4}
            autoFocus={!startsListening}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            submitBehavior="submit"
            value={value}
            onChangeText={handleChangeText}
            onSubmitEditing={onSubmit}
          />
          {isDictating && (
            <View
              pointerEvents="none"
              className="absolute inset-0 flex-row items-center gap-3 rounded-[15px] bg-card pl-4 pr-1"
            >
              {phase === "listening" ? (
                <LevelMeter levelsDb={levelsDb} />
              ) : (
                <ActivityIndicator aria-hidden color={colors["blue-label"]} />
              )}
              <Text
                variant="name"
                className="flex-1 text-blue-label"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
              >
                {t(`dictation.${phase}`)}
              </Text>
            </View>
          )}
        </View>
        {phase === "listening" ? (
          <IconButton
            icon={Square}
            label={t("dictation.stop")}
            color="on-fill"
            className="size-12 bg-red-fill"
            onPress={stop}
          />
        ) : (
          <IconButton
            icon={Mic}
            label={t("dictation.start")}
            color="blue-label"
            className="size-12 bg-blue-surface"
            disabled={phase !== "idle"}
            onPress={start}
          />
        )}
      </NameBadge>
      <ErrorText message={translateFieldError(t, fieldState.error?.message)} />
      {problem && <DictationNotice problem={problem} onRetry={start} onDismiss={cancel} />}
    </>
  )
}
