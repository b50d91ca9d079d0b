import { useTranslation } from "react-i18next"

import { useDateFormat } from "@/hooks/useDateFormat"
import { useServices } from "@/hooks/useServices"
import type { DatePickerProps } from "@/services/datePicker"

import { Chip } from "./Chip"

type DateTimeFieldProps = Omit<DatePickerProps, "language" | "renderTrigger">

/** The platform's date or time picker as a compact control. */
export function DateTimeField(props: DateTimeFieldProps) {
  const { i18n } = useTranslation()
  const { DatePicker } = useServices()
  const { formatFullDate, formatTime } = useDateFormat()
  const valueText = props.mode === "date" ? formatFullDate(props.value) : formatTime(props.value)
  return (
    <DatePicker
      {...props}
      language={i18n.language}
      renderTrigger={openPicker => (
        <Chip
          label={valueText}
          accessibilityLabel={`${props.label}, ${valueText}`}
          onPress={openPicker}
        />
      )}
    />
  )
}
