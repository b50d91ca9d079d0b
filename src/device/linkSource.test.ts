import { Linking } from "react-native"

import { createLinkSource } from "./linkSource"

test("returns the URL that launched the app", async () => {
  Linking.getInitialURL.mockResolvedValue("namepeg://capture")

  expect(await createLinkSource().getInitialUrl()).toBe("namepeg://capture")
})

test("reports a URL opened while the app runs", () => {
  const listener = jest.fn()
  createLinkSource().subscribe(listener)
  Linking.addEventListener.mock.lastCall[1]({ url: "namepeg://capture" })

  expect(listener).toHaveBeenCalledWith("namepeg://capture")
})
