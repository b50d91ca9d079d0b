import { buildEntry, listNames } from "@test/support/buildEntry"

import { groupByPlace } from "./groups"

const CAFE = { label: "Café Lark", locality: "Lisbon" }
const GYM = { label: "Gym", locality: "Lisbon" }

function listGroupedNames(...entries: Parameters<typeof groupByPlace>[0]) {
  return groupByPlace(entries).map(group => listNames(group.entries))
}

test("labels that differ in case, accents or spacing are one group", () => {
  const sam = buildEntry("Sam", { ...CAFE, label: "cafe  LARK" })

  expect(listGroupedNames(buildEntry("Dana", CAFE), sam)).toEqual([["Dana", "Sam"]])
})

test("the same label in two towns is two groups", () => {
  const sam = buildEntry("Sam", { ...CAFE, locality: "Porto" })

  expect(listGroupedNames(buildEntry("Dana", CAFE), sam)).toEqual([["Dana"], ["Sam"]])
})

test("a person is listed once at each place where they were met", () => {
  expect(listGroupedNames(buildEntry("Dana", CAFE, GYM, CAFE))).toEqual([["Dana"], ["Dana"]])
})

test("groups are ordered by their latest meeting", () => {
  const park = { label: "Park" }
  const groups = groupByPlace([buildEntry("Dana", CAFE, GYM), buildEntry("Sam", park)])

  expect(groups.map(group => group.place?.label)).toEqual(["Café Lark", "Park", "Gym"])
})

test("unlabelled pins and then people without a location come last", () => {
  expect(
    listGroupedNames(
      buildEntry("No place", null),
      buildEntry("Empty place", {}),
      buildEntry("Pin", { lat: 1, lng: 2 }),
      buildEntry("Dana", CAFE)
    )
  ).toEqual([["Dana"], ["Pin"], ["No place", "Empty place"]])
})

test("a meeting without a location adds no group for someone who has a place", () => {
  expect(listGroupedNames(buildEntry("Dana", null, CAFE))).toEqual([["Dana"]])
})
