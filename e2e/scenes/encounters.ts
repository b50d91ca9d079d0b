import type { Page } from "playwright-core"

import { DAY_MS } from "@/lib/time/durations"

import { loadSamples, openPerson, press } from "../support/actions"
import type { Scene } from "../support/scenes"
import { createPrefixPattern, t } from "../support/text"

function createEncounter(daysAgo: number, placeId: string, note: string | null) {
  const metAt = Date.now() - daysAgo * DAY_MS
  return { id: `meeting-${daysAgo}`, personId: "priya", metAt, placeId, note, updatedAt: metAt }
}

async function openTimeline(page: Page) {
  const encounters = [
    createEncounter(2, "ines-place", null),
    createEncounter(1, "teo-place", "Moving to Porto in May"),
  ]
  await loadSamples(page)
  await page.evaluate(lists => window.namepeg.loadRecords(lists), { encounters })
  await openPerson(page, "Priya Raman")
  await page.getByText(t("encounters.firstMeeting"), { exact: true }).scrollIntoViewIfNeeded()
}

export const scenes: Scene[] = [
  { name: "meeting-timeline", run: openTimeline },
  {
    name: "meeting-sheet",
    async run(page) {
      await openTimeline(page)
      await press(page, createPrefixPattern(`${t("encounters.metAgain")}, Café Lark`))
    },
  },
]
