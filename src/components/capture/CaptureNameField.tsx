import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { TextInput } from "react-native"

import { ErrorText } from "@/components/ui/ErrorText"
import { NameBadge } from "@/components/ui/NameBadge"
import { useThemeColors } from "@/hooks/useThemeColors"
import type { CaptureValues } from "@/lib/capture/form"
import { translateFieldError } from "@/lib/i18n/translateFieldError"

type CaptureNameFieldProps = { startsListening: boolean; onSubmit: () => void }

export function CaptureNameField({ onSubmit }: CaptureNameFieldProps) {
  const { t } = useTranslation()
  const colors = useThemeColors()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<CaptureValues, "name">({ name: "name" })

  return (
    <>
      <NameBadge contentClassName="flex-row items-center pr-2.5">
        <TextInput
          ref={ref}
          aria-label={t("fields.name")}
          placeholder={t("fields.name")}
          placeholderTextColor={colors["muted-foreground"]}
          cursorColor={colors["blue-label"]}
          className="min-h-[68px] min-w-0 flex-1 px-4 font-sans text-[28px] font-extrabold text-foreground"
          maxFontSizeMultiplier={1.4}
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      </NameBadge>
      <ErrorText message={translateFieldError(t, fieldState.error?.message)} />
    </>
  )
}
