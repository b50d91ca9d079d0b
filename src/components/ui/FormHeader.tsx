import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { StackHeader } from "./StackHeader"

type FormHeaderProps = { title: string; isSubmitting: boolean; onSave: () => void }

/** The header of a pushed form screen, with its Save button. */
export function FormHeader({ title, isSubmitting, onSave }: FormHeaderProps) {
  const { t } = useTranslation()

  return (
    <StackHeader title={title}>
      <Button
        variant="raised"
        isCompact
        className="min-w-20"
        label={t("common.save")}
        disabled={isSubmitting}
        onPress={onSave}
      />
    </StackHeader>
  )
}
