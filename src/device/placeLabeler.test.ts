import { reverseGeocodeAsync } from "expo-location"

import { createPlaceLabeler } from "./placeLabeler"

jest.mock("expo-location", () => ({ reverseGeocodeAsync: jest.fn() }))

const ADDRESS = { name: "Café Lark", street: "Rua Nova", city: "Lisbon", country: "Portugal" }

function getLabel(addresses, accuracyM = 10) {
  reverseGeocodeAsync.mockResolvedValue(addresses)
  return createPlaceLabeler().getLabel({ lat: 1, lng: 2, accuracyM })
}

test("sends only the coordinates", async () => {
  await getLabel([ADDRESS])

  expect(reverseGeocodeAsync).toHaveBeenLastCalledWith({ latitude: 1, longitude: 2 })
})

test("uses the venue name", async () => {
  expect(await getLabel([ADDRESS])).toEqual({
    label: "Café Lark",
    locality: "Lisbon",
    country: "Portugal",
  })
})

test.each(["12", "12B", "12-14", "8CCG+X2", null])(
  "uses the street instead of the name %j",
  async name => {
    expect(await getLabel([{ ...ADDRESS, name }])).toMatchObject({ label: "Rua Nova" })
  }
)

test("uses the town for an approximate position", async () => {
  expect(await getLabel([ADDRESS], 3000)).toMatchObject({ label: "Lisbon" })
})

test("returns null where there is no address", async () => {
  expect(await getLabel([])).toBeNull()
})
