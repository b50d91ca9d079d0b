import type { Page } from "playwright-core"

import { loadSamples, press, typeInto } from "../support/actions"
import type { Scene } from "../support/scenes"
import { t } from "../support/text"

const PASTED_TEXT = `1. Ana Costa - front row, red glasses
2. Ben Okoro
3. Chloé Martin - plays the cello
4. Sam Okafor
5.
6. Ben Okoro - the taller one
7. Maximiliane von Hohenberg-Wittgenstein - asks a question in every single lesson`

async function openAddList(page: Page) {
  await loadSamples(page)
  await press(page, t("browse.menu"))
  await press(page, t("addList.title"), "menuitem")
}

async function openPreview(page: Page) {
  await openAddList(page)
  await typeInto(page, t("addList.names"), PASTED_TEXT)
  await press(page, t("addList.preview"))
}

export const scenes: Scene[] = [
  { name: "add-list", run: openAddList },
  {
    name: "add-list-too-many-lines",
    async run(page) {
      await openAddList(page)
      await typeInto(page, t("addList.names"), "Ana Costa\n".repeat(1001))
      await press(page, t("addList.preview"))
    },
  },
  { name: "add-list-preview", run: openPreview },
  {
    name: "add-list-save-failure",
    async run(page) {
      await openPreview(page)
      await page.evaluate(() => window.namepeg.services.database.execute("PRAGMA query_only = ON"))
      await press(page, t("addList.save", { count: 6 }))
      await page.getByText(t("common.saveFailed")).waitFor()
    },
  },
  {
    name: "add-list-saved",
    async run(page) {
      await openPreview(page)
      await press(page, t("addList.save", { count: 6 }))
    },
  },
  {
    name: "add-list-cues-needed",
    async run(page) {
      await openAddList(page)
      await typeInto(page, t("addList.names"), "Ana, Ben, Chloé, Dev, Emil, Femi")
      await press(page, t("addList.preview"))
      await press(page, t("addList.save", { count: 6 }))
      await press(page, t("addList.quiz"))
    },
  },
]
