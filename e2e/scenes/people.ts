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
