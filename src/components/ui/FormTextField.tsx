import { useController, type FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { translateFieldError } from "@/lib/i18n/translateFieldError"

import { TextField, type TextFieldProps } from "./TextField"

type FormTextFieldProps = Omit<TextFieldProps, "value" | "error"> & { name: string }

/** A `TextField` bound to the field `name` of the enclosing `FormProvider`. */
export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<FieldValues>({ name })
  return (
    <TextField
      ref={ref}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateFieldError(t, fieldState.error?.message)}
      {...props}
    />
  )
}
