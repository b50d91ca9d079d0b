import { loadSamples, openPerson, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"

export const scenes: Scene[] = [
  { name: "people-empty", run: waitForApp },
  { name: "people-list", run: loadSamples },
  {
    name: "people-no-results",
    async run(page) {
      await loadSamples(page)
      await typeInto(page, "Search", "Zebulon")
    },
  },
  {
    name: "people-similar-names",
    async run(page) {
      await loadSamples(page)
      await typeInto(page, "Search", "Katherine")
      await page.getByText("Similar names").waitFor()
    },
  },
  {
    name: "capture-draft-offer",
    async run(page) {
      await press(page, "Add someone")
      await typeInto(page, "Name", "Marguerite")
      await page.getByRole("button", { name: "Close" }).click({ position: { x: 10, y: 10 } })
      await page.getByRole("dialog").waitFor({ state: "detached" })
      await press(page, "Add someone")
      await page.getByText("Not saved yet: Marguerite").waitFor()
    },
  },
  {
    name: "capture-locating",
    async run(page) {
      await waitForApp(page)
      await page.evaluate(() => void (window.namepeg.services.location.permission.answer = "none"))
      await press(page, "Add someone")
      await press(page, "Edit place: Locating…")
    },
  },
  {
    name: "capture-no-location",
    async run(page) {
      await waitForApp(page)
      await page.evaluate(() => void (window.namepeg.services.location.position = null))
      await press(page, "Add someone")
      await press(page, "Edit place: No location")
    },
  },
  {
    name: "capture",
    async run(page) {
      await loadSamples(page)
      await press(page, "Add someone")
      await typeInto(page, "Name", "Marguerite")
    },
  },
  {
    name: "capture-expanded-error",
    async run(page) {
      await press(page, "Add someone")
      await press(page, "More")
      await press(page, "Save")
    },
  },
  {
    name: "capture-namesake",
    async run(page) {
      await loadSamples(page)
      await press(page, "Add someone")
      await typeInto(page, "Name", "sam okafor")
      await press(page, "Save")
    },
  },
  {
    name: "person",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Dana Whitfield")
    },
  },
  {
    name: "person-edit",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Dana Whitfield")
      await press(page, "Edit")
    },
  },
  {
    name: "person-menu",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Dana Whitfield")
      await press(page, "More actions for Dana Whitfield")
    },
  },
  {
    name: "person-deleted",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Dana Whitfield")
      await press(page, "More actions for Dana Whitfield")
      await press(page, "Delete", "menuitem")
      await press(page, "Delete")
    },
  },
]
