import SearchX from "lucide-react-native/icons/search-x"
import { useTranslation } from "react-i18next"

import { openCapture } from "@/components/capture/openCapture"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { useKeyboardHeight } from "@/hooks/useKeyboardHeight"

export function NoResults({ query }: { query: string }) {
  const { t } = useTranslation()
  const name = query.trim()
  const isKeyboardVisible = useKeyboardHeight() > 0
  return (
    <EmptyState
      icon={SearchX}
      hue="purple"
      isCompact={isKeyboardVisible}
      title={t("people.noResults.title")}
      message={t("people.noResults.message")}
    >
      <Button
        isCompact
        label={t("people.noResults.add", { name })}
        onPress={() => openCapture({ name })}
      />
    </EmptyState>
  )
}
