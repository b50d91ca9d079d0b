import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"

type TaskProgressProps = { label: string; fraction: number; onCancel: () => void }

export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps) {
  const { t } = useTranslation()
  return (
    <View className="gap-2.5 pt-1">
      <Text variant="label" aria-live="polite" className="text-center">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} hue="green" />
      <Button variant="plain" isCompact label={t("common.cancel")} onPress={onCancel} />
    </View>
  )
}
