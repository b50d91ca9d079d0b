import { range } from "es-toolkit/math/range"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { ErrorText } from "@/components/ui/ErrorText"
import { Icon } from "@/components/ui/Icon"
import { showMenu } from "@/components/ui/overlay/showMenu"
import { useContrastingBackground } from "@/components/ui/surfaceContext"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import { useDateFormat } from "@/hooks/useDateFormat"
import { translateFieldError } from "@/lib/i18n/translateFieldError"
import type { PersonDetails } from "@/lib/people/schema"
import { mergeClasses } from "@/lib/theme/mergeClasses"

export function BirthdayField({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation()
  const { formatMonth } = useDateFormat()
  const backgroundClass = useContrastingBackground()
  const {
    field: { ref: dayRef, value: day, onChange: setDay },
    fieldState,
  } = useController<PersonDetails, "birthdayDay">({ name: "birthdayDay" })
  const {
    field: { value: month, onChange: setMonth },
  } = useController<PersonDetails, "birthdayMonth">({
    name: "birthdayMonth",
    rules: { deps: "birthdayDay" },
  })
  const monthText = month ? formatMonth(month) : t("fields.month")

  function clearBirthday() {
    setDay(null)
    setMonth(null)
  }

  function chooseMonth() {
    const monthItems = range(1, 13).map(option => ({
      label: formatMonth(option),
      isChecked: option === month,
      onPress: () => setMonth(option),
    }))
    const clearItem = { label: t("fields.noBirthday"), isChecked: !month, onPress: clearBirthday }
    showMenu({ title: t("fields.birthdayMonth"), items: [clearItem, ...monthItems] })
  }

  return (
    <View className="gap-1.5">
      <Text variant="caption" className="px-1 font-semibold">
        {t("fields.birthday")}
      </Text>
      <View className="flex-row gap-2">
        <View className="w-24">
          <TextField
            ref={dayRef}
            label={t("fields.birthdayDay")}
            isLabelHidden
            placeholder={t("fields.day")}
            inputMode="numeric"
            maxLength={2}
            autoFocus={autoFocus}
            value={String(day ?? "")}
            onChangeText={setDay}
          />
        </View>
        <Pressable
          role="button"
          aria-label={
            month ? `${t("fields.birthdayMonth")}, ${monthText}` : t("fields.birthdayMonth")
          }
          className={mergeClasses(
            "flex-1 flex-row items-center rounded-control px-3.5 active:opacity-60",
            backgroundClass
          )}
          onPress={chooseMonth}
        >
          <Text className={mergeClasses("flex-1", !month && "text-muted-foreground")}>
            {monthText}
          </Text>
          <Icon icon={ChevronDown} color="muted-foreground" size={18} />
        </Pressable>
      </View>
      <ErrorText message={translateFieldError(t, fieldState.error?.message)} />
    </View>
  )
}
