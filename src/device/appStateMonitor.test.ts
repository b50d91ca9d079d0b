import { AppState } from "react-native"

import { createAppStateMonitor } from "./appStateMonitor"

test.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
])("reports the state %s as %s", (state, expected) => {
  const listener = jest.fn()
  createAppStateMonitor().subscribe(listener)
  AppState.addEventListener.mock.lastCall[1](state)

  expect(listener).toHaveBeenCalledWith(expected)
})
