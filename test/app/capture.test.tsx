import { screen } from "@testing-library/react-native"

import { capturePerson, press, renderApp } from "@test/support/renderApp"

test("acceptance 1: a person saved on a fresh install is listed with the current place", async () => {
  await renderApp()
  await capturePerson("Dana")
  await press("Done")

  expect(screen.getByRole("button", { name: /^Dana, Café Lark/ })).toBeOnTheScreen()
})
