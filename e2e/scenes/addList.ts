import type { Page } from "playwright-core"

import { loadSamples, press, typeInto } from "../support/actions"
import type { Scene } from "../support/scenes"

const PASTED_TEXT = `1. Ana Costa - front row, red glasses
2. Ben Okoro
3. Chloé Martin - plays the cello
4. Sam Okafor
5.
6. Ben Okoro - the taller one
7. Maximiliane von Hohenberg-Wittgenstein - asks a question in every single lesson`

async function openAddList(page: Page) {
  await loadSamples(page)
  await press(page, "More actions")
  await press(page, "Add a list", "menuitem")
}

async function openPreview(page: Page) {
  await openAddList(page)
  await typeInto(page, "Names", PASTED_TEXT)
  await press(page, "Preview")
}

export const scenes: Scene[] = [
  { name: "add-list", run: openAddList },
  {
    name: "add-list-too-many-lines",
    async run(page) {
      await openAddList(page)
      await typeInto(page, "Names", "Ana Costa\n".repeat(1001))
      await press(page, "Preview")
    },
  },
  { name: "add-list-preview", run: openPreview },
  {
    name: "add-list-saved",
    async run(page) {
      await openPreview(page)
      await press(page, "Add 6 people")
    },
  },
  {
    name: "add-list-cues-needed",
    async run(page) {
      await openAddList(page)
      await typeInto(page, "Names", "Ana, Ben, Chloé, Dev, Emil, Femi")
      await press(page, "Preview")
      await press(page, "Add 6 people")
      await press(page, "Quiz me now")
    },
  },
]
