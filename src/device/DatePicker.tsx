import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { getCalendars } from "expo-localization"
import { Platform } from "react-native"

import type { DatePickerProps } from "@/services/datePicker"

function toOptionalDate(timestamp: number | undefined) {
  return timestamp === undefined ? undefined : new Date(timestamp)
}

export function DatePicker(props: DatePickerProps) {
  const options = {
    mode: props.mode,
    value: new Date(props.value),
    minimumDate: toOptionalDate(props.minimumValue),
    maximumDate: toOptionalDate(props.maximumValue),
    onValueChange: (_event: unknown, date: Date) => props.onChange(date.getTime()),
  }

  if (Platform.OS === "android") {
    return props.renderTrigger(() =>
      DateTimePickerAndroid.open({
        ...options,
        is24Hour: getCalendars()[0].uses24hourClock ?? true,
      })
    )
  }
  return (
    <DateTimePicker
      {...options}
      display="compact"
      // A locale on the time picker would override the system's 12- or 24-hour setting.
      locale={props.mode === "date" ? props.language : undefined}
      // Only `View` translates `aria-label`, and this is a native component of its own.
      accessibilityLabel={props.label}
    />
  )
}
