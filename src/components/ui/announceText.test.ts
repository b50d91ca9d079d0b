import { AccessibilityInfo } from "react-native"

import { useLockStore } from "@/lib/lock/store"

import { announceText } from "./announceText"

test.each([
  [false, [["Saved Dana"]]],
  [true, []],
])("with isLocked %s, the announcements are %j", (isLocked, expectedCalls) => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear()
  useLockStore.setState({ isLocked })
  announceText("Saved Dana")

  expect(announce.mock.calls).toEqual(expectedCalls)
})
