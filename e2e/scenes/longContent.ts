import type { Page } from "playwright-core"

import { buildPerson } from "@dev/samples/buildPerson"

import { loadSamples, openPerson, press } from "../support/actions"
import type { Scene } from "../support/scenes"
import { t } from "../support/text"

/** 80 characters, the longest name allowed. */
const LONG_NAME = "Maximiliane Alexandra Wolfeschlegelsteinhausen von Hohenberg-Wittgenstein y Díaz"
const LONG_FOLDER_NAMES = [
  "International Tile Restorers’ Conference",
  "Donaudampfschifffahrtsgesellschaftsabend",
]

async function loadLongPerson(page: Page) {
  const now = Date.now()
  const folders = LONG_FOLDER_NAMES.map(name => ({
    id: name,
    name,
    createdAt: now,
    updatedAt: now,
  }))
  const person = buildPerson({
    id: "maximiliane",
    name: LONG_NAME,
    metAt: now,
    hook: "Asks a question after every single talk, carries a yellow umbrella even in August, and once cycled from Lisbon to Helsinki with a cello strapped to the back of a borrowed tandem",
    note: "Wants an introduction to someone who restores azulejos in the north. ".repeat(12),
    folderIds: folders.map(folder => folder.id),
  })
  await loadSamples(page)
  await page.evaluate(lists => window.namepeg.loadRecords(lists), { folders, people: [person] })
}

export const scenes: Scene[] = [
  { name: "long-content-list", run: loadLongPerson },
  {
    name: "long-content-person",
    async run(page) {
      await loadLongPerson(page)
      await openPerson(page, LONG_NAME)
    },
  },
  {
    name: "long-content-folders",
    async run(page) {
      await loadLongPerson(page)
      await press(page, t("browse.views.folders"), "radio")
    },
  },
]
