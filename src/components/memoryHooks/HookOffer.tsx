import Sparkles from "lucide-react-native/icons/sparkles"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import type { PersonEntry } from "@/lib/people/entries"
import { useSettingsStore } from "@/lib/settings/store"

import { HookSuggestionCard } from "./HookSuggestionCard"
import { useHookSuggestion } from "./useHookSuggestion"

/** "Try an AI hook", for a person who was just saved. It shows the hook once one is accepted. */
export function HookOffer({ entry }: { entry: PersonEntry }) {
  const { t } = useTranslation()
  const isEnabled = useSettingsStore(settings => settings.aiHookEnabled)
  const { suggestion, requestSuggestion, dismissSuggestion } = useHookSuggestion(entry)
  const { person } = entry
  const [capturedHook] = useState(person.hook)
  const acceptedHook = person.hook === capturedHook ? null : person.hook

  if (!isEnabled) return null
  if (suggestion) {
    return (
      <HookSuggestionCard
        person={person}
        suggestion={suggestion}
        onRetry={requestSuggestion}
        onClose={dismissSuggestion}
      />
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={t("memoryHooks.suggest")}
      accessibilityHint={acceptedHook ?? t("memoryHooks.privacy")}
      className="flex-row items-center gap-3 rounded-card bg-orange-surface p-3 pl-4 active:opacity-60"
      onPress={requestSuggestion}
    >
      <View className="flex-1">
        <Text variant="name">{acceptedHook ?? t("memoryHooks.suggest")}</Text>
        <Text variant="caption" className="text-orange-label">
          {t(acceptedHook ? "fields.hook" : "memoryHooks.privacy")}
        </Text>
      </View>
      <View className="size-11 items-center justify-center rounded-control bg-card">
        <Icon icon={Sparkles} color="orange-label" />
      </View>
    </Pressable>
  )
}
