import { Contact } from "expo-contacts"
import { Platform } from "react-native"

import { createContactWriter } from "./contactWriter"

jest.mock("expo-contacts", () => ({
  Contact: { create: jest.fn() },
  getPermissionsAsync: async () => ({ status: "undetermined" }),
  requestPermissionsAsync: async () => ({ status: "denied" }),
}))

const birthday = { month: 2, day: 29 }

afterEach(() => jest.restoreAllMocks())

test("the permission is the library's status", async () => {
  expect(await createContactWriter().requestPermission()).toBe("denied")
})

test("the photo is passed as `image`, beside the other fields", async () => {
  const fields = { givenName: "Dana", familyName: "Lee", company: "Tiles", jobTitle: "Restorer" }
  await createContactWriter().createContact({ ...fields, imageUri: "file:///dana.jpg" })

  expect(Contact.create).toHaveBeenLastCalledWith({ ...fields, image: "file:///dana.jpg" })
})

test.each([
  ["ios", { birthday }],
  ["android", { dates: [{ label: "birthday", date: birthday }] }],
] as const)("on %s a birthday is written as %j", async (platform, expectedFields) => {
  jest.replaceProperty(Platform, "OS", platform)
  await createContactWriter().createContact({ givenName: "Dana", birthday })

  expect(Contact.create).toHaveBeenLastCalledWith({ givenName: "Dana", ...expectedFields })
})
