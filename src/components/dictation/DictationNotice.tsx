import MicOff from "lucide-react-native/icons/mic-off"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { announceText } from "@/components/ui/announceText"
import { Banner } from "@/components/ui/Banner"
import { useServices } from "@/hooks/useServices"

import type { DictationProblem } from "./useDictation"

type DictationNoticeProps = {
  problem: DictationProblem
  onRetry: () => void
  onDismiss: () => void
}

export function DictationNotice({ problem, onRetry, onDismiss }: DictationNoticeProps) {
  const { t } = useTranslation()
  const { host } = useServices()
  const message = t(`dictation.problems.${problem}`)
  const retryAction = { label: t("common.retry"), onPress: onRetry }
  const actions = {
    unavailable: undefined,
    denied: { label: t("common.openSettings"), onPress: () => host.openSettings() },
    noSpeech: retryAction,
    failed: retryAction,
  }

  useEffect(() => {
    announceText(message)
  }, [message])

  return (
    <Banner
      icon={MicOff}
      hue="orange"
      message={message}
      action={actions[problem]}
      onDismiss={onDismiss}
    />
  )
}
