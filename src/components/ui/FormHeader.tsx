import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { StackHeader } from "./StackHeader"

type FormHeaderProps = {
  title: string
  isDirty: boolean
  isSubmitting: boolean
  onSave: () => void
}

/** The header of a pushed form screen, with a Save button that rises after a change. */
export function FormHeader({ title, isDirty, isSubmitting, onSave }: FormHeaderProps) {
  const { t } = useTranslation()

  return (
    <StackHeader title={title}>
      <Button
        variant={isDirty ? "raised" : "tinted"}
        isCompact
        className="min-w-20"
        label={t("common.save")}
        disabled={isSubmitting}
        onPress={onSave}
      />
    </StackHeader>
  )
}
