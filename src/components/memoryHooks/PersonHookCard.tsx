import { useNavigation } from "@react-navigation/native"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import type { PersonEntry } from "@/lib/people/entries"
import { useSettingsStore } from "@/lib/settings/store"

import { HookSuggestionCard } from "./HookSuggestionCard"
import { HookText } from "./HookText"
import { useHookSuggestion } from "./useHookSuggestion"

export function PersonHookCard({ entry }: { entry: PersonEntry }) {
  // The key discards an open suggestion when a tablet's detail pane changes person.
  return <HookCard key={entry.person.id} entry={entry} />
}

function HookCard({ entry }: { entry: PersonEntry }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSuggestionEnabled = useSettingsStore(settings => settings.aiHookEnabled)
  const { suggestion, requestSuggestion, dismissSuggestion } = useHookSuggestion(entry)
  const { id: personId, hook } = entry.person

  if (suggestion && isSuggestionEnabled) {
    return (
      <HookSuggestionCard
        person={entry.person}
        suggestion={suggestion}
        onRetry={requestSuggestion}
        onClose={dismissSuggestion}
      />
    )
  }
  return (
    <View className="flex-row items-center rounded-card bg-orange-surface">
      <Pressable
        role="button"
        aria-label={hook ? t("memoryHooks.edit", { hook }) : t("memoryHooks.add")}
        className="min-h-[68px] flex-1 justify-center px-3.5 py-3 active:opacity-60"
        onPress={() => navigation.navigate("EditPerson", { personId, focusedField: "hook" })}
      >
        <Text variant="caption" className="font-bold text-orange-label">
          {t("fields.hook")}
        </Text>
        {hook ? (
          <HookText hook={hook} />
        ) : (
          <Text className="text-orange-label">{t("fields.hookPlaceholder")}</Text>
        )}
      </Pressable>
      {isSuggestionEnabled && (
        <IconButton
          icon={Sparkles}
          label={t("memoryHooks.suggest")}
          color="orange-label"
          className="mr-3"
          onPress={requestSuggestion}
        />
      )}
    </View>
  )
}
