import withLocation from "../../../modules/watch-channel/fixtures/capture-with-location.json"
import withoutLocation from "../../../modules/watch-channel/fixtures/capture-without-location.json"
import { parseCaptureMessage } from "./messages"

function encodeWithPerson(changes: object) {
  return JSON.stringify({ ...withLocation, person: { ...withLocation.person, ...changes } })
}

test.each([
  ["with a location", withLocation],
  ["without a location", withoutLocation],
])("parses the capture fixture %s", (_description, message) => {
  expect(parseCaptureMessage(JSON.stringify(message))).toEqual(message.person)
})

test.each([
  ["a null location", { location: null }],
  ["80 code points outside the Basic Multilingual Plane", { name: "𠮷".repeat(80) }],
  ["an unknown field", { mood: "cheerful" }],
])("accepts %s", (_description, changes) => {
  expect(parseCaptureMessage(encodeWithPerson(changes))).toMatchObject(changes)
})

test.each([
  ["truncated JSON", JSON.stringify(withLocation).slice(0, 40), /JSON/],
  ["null", "null", /required/],
  ["an array", "[]", /`object` type/],
  ["a newer version", JSON.stringify({ ...withLocation, version: 2 }), /version/],
  ["another type", JSON.stringify({ ...withLocation, type: "snapshot" }), /type/],
  ["a missing person", JSON.stringify({ version: 1, type: "capture" }), /person/],
  ["a missing id", encodeWithPerson({ id: undefined }), /person\.id/],
  ["a blank name", encodeWithPerson({ name: " " }), /nameRequired/],
  ["a name of 81 characters", encodeWithPerson({ name: "a".repeat(81) }), /tooLong/],
  ["a numeric name", encodeWithPerson({ name: 7 }), /person\.name/],
  ["a time as text", encodeWithPerson({ metAt: "1790000000000" }), /person\.metAt/],
  ["a latitude of 91", encodeWithPerson({ location: { lat: 91, lng: 0 } }), /location\.lat/],
  ["a missing longitude", encodeWithPerson({ location: { lat: 1 } }), /needs lat and lng/],
])("rejects %s", (_description, messageJson, expectedError) => {
  expect(() => parseCaptureMessage(messageJson)).toThrow(expectedError)
})
