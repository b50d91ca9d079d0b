import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ErrorText } from "@/components/ui/ErrorText"

type CaptureActionsProps = { hasFailed: boolean; onSubmit: (addsNext: boolean) => void }

export function CaptureActions({ hasFailed, onSubmit }: CaptureActionsProps) {
  const { t } = useTranslation()
  return (
    <>
      <ErrorText message={hasFailed ? t("common.saveFailed") : null} />
      <View className="flex-row gap-3">
        <Button
          className="shrink grow"
          label={t("capture.saveAndAddNext")}
          onPress={() => onSubmit(true)}
        />
        <Button
          className="min-w-28 grow"
          variant="raised"
          label={t("common.save")}
          onPress={() => onSubmit(false)}
        />
      </View>
    </>
  )
}
