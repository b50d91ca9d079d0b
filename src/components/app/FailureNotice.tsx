import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { useServices } from "@/hooks/useServices"

type FailureNoticeProps = { kind: "crash" | "database" | "newerDatabase"; onRetry: () => void }

/** Replaces the whole app. It shows no error text, which could hold personal data. */
export function FailureNotice({ kind, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation()
  const { host } = useServices()

  useEffect(() => host.hideSplashScreen(), [host])

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        hue="orange"
        title={t(`failures.${kind}.title`)}
        message={t(`failures.${kind}.message`)}
      >
        <Button variant="raised" label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}
