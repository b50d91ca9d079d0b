import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { Button, Platform } from "react-native"

import { DatePicker } from "./DatePicker"

jest.mock("expo-localization", () => ({ getCalendars: () => [{ uses24hourClock: false }] }))
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))

afterEach(() => jest.restoreAllMocks())

async function renderPicker() {
  const onChange = jest.fn()
  const renderTrigger = openPicker => <Button title="Open" onPress={openPicker} />
  await render(
    <DatePicker
      mode="time"
      label="Time"
      language="en"
      value={1000}
      onChange={onChange}
      renderTrigger={renderTrigger}
    />
  )
  return onChange
}

test("on iOS, the inline picker reports a timestamp", async () => {
  const onChange = await renderPicker()
  DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2000))

  expect(onChange).toHaveBeenCalledWith(2000)
})

test("on Android, the trigger opens a dialog with the system's clock format", async () => {
  jest.replaceProperty(Platform, "OS", "android")
  await renderPicker()
  await fireEvent.press(screen.getByRole("button"))

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
    value: new Date(1000),
    is24Hour: false,
  })
})
