import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import type { ReviewedPerson } from "@/lib/addList/reviewNameList"
import { translateFieldError } from "@/lib/i18n/translateFieldError"
import { mergeClasses } from "@/lib/theme/mergeClasses"

type ListedPersonRowProps = { person: ReviewedPerson; onEdit: () => void; onRemove: () => void }

export function ListedPersonRow({ person, onEdit, onRemove }: ListedPersonRowProps) {
  const { t } = useTranslation()
  const name = person.name || t("addList.line", { lineNumber: person.lineNumber })
  const warning = person.duplicateOf
    ? t(`addList.duplicateOf.${person.duplicateOf}`)
    : translateFieldError(t, person.error)

  return (
    <View className="flex-row items-center pr-1.5">
      <Pressable
        role="button"
        aria-label={[name, person.hook, warning].filter(Boolean).join(", ")}
        accessibilityHint={t("common.edit")}
        className="min-h-14 flex-1 justify-center px-3.5 py-2 active:opacity-60"
        onPress={onEdit}
      >
        <Text variant="name" numberOfLines={1}>
          {name}
        </Text>
        {person.hook !== "" && (
          <Text variant="secondary" numberOfLines={1}>
            {person.hook}
          </Text>
        )}
        {!!warning && (
          <Text
            variant="caption"
            className={mergeClasses(
              "font-semibold",
              person.error ? "text-red-label" : "text-orange-label"
            )}
          >
            {warning}
          </Text>
        )}
      </Pressable>
      <IconButton
        icon={X}
        label={t("addList.remove", { name })}
        color="muted-foreground"
        onPress={onRemove}
      />
    </View>
  )
}
