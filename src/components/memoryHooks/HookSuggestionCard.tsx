import Check from "lucide-react-native/icons/check"
import Pencil from "lucide-react-native/icons/pencil"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import X from "lucide-react-native/icons/x"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { announceText } from "@/components/ui/announceText"
import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Text } from "@/components/ui/Text"
import { reportFailure, showToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import type { HookSuggestion } from "@/lib/memoryHooks/suggestHook"
import { updatePerson } from "@/lib/people/updatePerson"
import type { Person } from "@/lib/records/types"

import { EditHookSheet } from "./EditHookSheet"
import { HookText } from "./HookText"

type HookSuggestionCardProps = {
  person: Person
  suggestion: HookSuggestion | "pending"
  onRetry: () => void
  /** Called on a dismissal and after a save. */
  onClose: () => void
}

/** Offers a hook for Accept, Retry or Edit. Nothing is saved without one of them. */
export function HookSuggestionCard({
  person,
  suggestion,
  onRetry,
  onClose,
}: HookSuggestionCardProps) {
  const { t } = useTranslation()
  const services = useServices()
  const isPending = suggestion === "pending"
  const text = isPending ? t("memoryHooks.thinking") : suggestion.text

  useEffect(() => {
    announceText(text)
  }, [text])

  async function saveHook(hook: string | null) {
    const previous = { hook: person.hook, hookSource: person.hookSource }
    await updatePerson(services, person.id, { hook, hookSource: hook === text ? "ai" : "manual" })
    services.haptics.play("success")
    showToast({
      message: t("memoryHooks.saved"),
      onUndo: () => updatePerson(services, person.id, previous),
    })
    onClose()
  }

  const buttonProps = {
    hue: "orange",
    isCompact: true,
    disabled: isPending,
    className: "grow bg-card",
  } as const

  return (
    <View className="gap-2.5 rounded-card bg-orange-surface p-3">
      <View className="flex-row items-start">
        <View className="flex-1 gap-0.5 pl-1">
          <Text variant="caption" className="font-bold text-orange-label">
            {isPending ? t("fields.hook") : t(`memoryHooks.origins.${suggestion.origin}`)}
          </Text>
          <HookText hook={text} />
          {!!person.hook && (
            <Text variant="caption" className="text-orange-label" numberOfLines={2}>
              {t("memoryHooks.replaces", { hook: person.hook })}
            </Text>
          )}
        </View>
        <IconButton
          icon={X}
          label={t("memoryHooks.dismiss")}
          color="orange-label"
          className="-mr-1.5 -mt-1.5 bg-transparent"
          onPress={onClose}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          icon={RefreshCw}
          label={t("memoryHooks.retry")}
          isLoading={isPending}
          onPress={onRetry}
        />
        <Button
          {...buttonProps}
          icon={Pencil}
          label={t("common.edit")}
          onPress={() =>
            openOverlay(<EditHookSheet initialHook={text} onSave={saveHook} />, {
              exclusiveKey: "editHook",
            })
          }
        />
        <Button
          {...buttonProps}
          icon={Check}
          label={t("memoryHooks.accept")}
          onPress={() => reportFailure(saveHook(text))}
        />
      </View>
    </View>
  )
}
