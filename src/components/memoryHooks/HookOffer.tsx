import ChevronRight from "lucide-react-native/icons/chevron-right"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import type { PersonEntry } from "@/lib/people/entries"
import { useSettingsStore } from "@/lib/settings/store"

import { HookSuggestionCard } from "./HookSuggestionCard"
import { HookText } from "./HookText"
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
    <View className="rounded-card bg-orange-surface">
      {!!acceptedHook && (
        <View className="px-4 pt-3">
          <Text variant="caption" className="font-bold text-orange-label">
            {t("fields.hook")}
          </Text>
          <HookText hook={acceptedHook} />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={t("memoryHooks.suggest")}
        className="min-h-[54px] flex-row items-center gap-2.5 px-4 active:opacity-60"
        onPress={requestSuggestion}
      >
        <Icon icon={Sparkles} color="orange-label" />
        <Text className="flex-1 font-bold text-orange-label">{t("memoryHooks.suggest")}</Text>
        <Icon icon={ChevronRight} color="orange-label" size={18} />
      </Pressable>
    </View>
  )
}
