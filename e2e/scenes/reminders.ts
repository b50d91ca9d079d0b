import type { Page } from "playwright-core"

import { loadSamples, openPerson, openTab, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"
import { createRowPattern, t } from "../support/text"

async function setPermission(page: Page, status: "undetermined" | "granted" | "denied") {
  await page.evaluate(async status => {
    const { services, updateSettings } = window.namepeg
    services.notifier.permission.status = status
    await updateSettings({ hasAnsweredNotificationPrompt: status !== "undetermined" })
    services.appState.setStatus("active")
  }, status)
}

async function openFollowUps(page: Page, status: Parameters<typeof setPermission>[1] = "granted") {
  await loadSamples(page)
  await setPermission(page, status)
  await openTab(page, t("tabs.FollowUps"))
}

async function openSamplePerson(page: Page, name: string) {
  await loadSamples(page)
  await setPermission(page, "granted")
  await openPerson(page, name)
}

async function saveFirstPerson(page: Page) {
  await press(page, t("capture.title"))
  await typeInto(page, t("fields.name"), "Marguerite")
  await press(page, t("common.save"))
  await page.getByRole("button", { name: t("notifications.setup.showCues") }).waitFor()
}

export const scenes: Scene[] = [
  { name: "follow-ups", run: page => openFollowUps(page) },
  { name: "follow-ups-denied", run: page => openFollowUps(page, "denied") },
  { name: "follow-ups-needs-setup", run: page => openFollowUps(page, "undetermined") },
  {
    name: "follow-ups-empty",
    async run(page) {
      await waitForApp(page)
      await openTab(page, t("tabs.FollowUps"))
    },
  },
  {
    name: "follow-ups-choose-person",
    async run(page) {
      await openFollowUps(page)
      await press(page, t("followUps.newTitle"))
    },
  },
  {
    name: "follow-ups-done",
    async run(page) {
      await openFollowUps(page)
      await press(page, t("followUps.doneItem", { label: "Share the slides" }))
      await press(page, t("followUps.showDone", { doneCount: 1 }))
    },
  },
  {
    name: "follow-ups-snoozed",
    async run(page) {
      await openFollowUps(page)
      await press(page, t("followUps.snoozeItem", { label: "Share the slides" }))
      await page.getByRole("button", { name: t("common.undo") }).waitFor()
    },
  },
  {
    name: "follow-ups-long-content",
    async run(page) {
      await openFollowUps(page)
      await page.evaluate(() => {
        const { loadRecords, services } = window.namepeg
        const now = services.clock.getNow()
        const label = "Send the list of tile suppliers and the photos from Saturday"
        const fields = { label, dueAt: now - 3e8, hasTime: true, updatedAt: now }
        return loadRecords({
          followUps: [{ ...fields, id: "long", personId: "catherine", state: "pending" }],
        })
      })
    },
  },
  {
    name: "follow-up-new",
    async run(page) {
      await openSamplePerson(page, "Teo Marín")
      await press(page, createRowPattern(t("followUps.rowLabel")))
    },
  },
  {
    name: "follow-up-past-time",
    async run(page) {
      await openSamplePerson(page, "Teo Marín")
      await page.evaluate(() => {
        const { notifier, appState } = window.namepeg.services
        notifier.allowsExactAlarms = false
        appState.setStatus("active")
      })
      await press(page, createRowPattern(t("followUps.rowLabel")))
      await typeInto(page, t("followUps.label"), "Ask about the ferns")
      await press(page, t("dates.today"), "checkbox")
      await press(page, t("followUps.setTime"), "switch")
      await typeInto(page, t("followUps.time"), "00:00")
      await press(page, t("common.save"))
    },
  },
  {
    name: "follow-up-edit",
    async run(page) {
      await openSamplePerson(page, "Priya Raman")
      await press(page, /^Share the slides/)
    },
  },
  { name: "reminders-first-save", run: saveFirstPerson },
  {
    name: "reminders-offer",
    async run(page) {
      await saveFirstPerson(page)
      await press(page, t("notifications.setup.showCues"))
    },
  },
  {
    name: "reminders-setup",
    async run(page) {
      await openFollowUps(page, "undetermined")
      await press(page, t("notifications.setup.start"))
    },
  },
  {
    name: "reminders-plan",
    async run(page) {
      await openSamplePerson(page, "Dana Whitfield")
      await press(page, createRowPattern(t("reminders.title")))
    },
  },
  {
    name: "reminders-custom-error",
    async run(page) {
      await openSamplePerson(page, "Dana Whitfield")
      await press(page, createRowPattern(t("reminders.title")))
      await press(page, t("reminders.custom.title"))
      await typeInto(page, t("reminders.custom.count"), "0")
      await press(page, t("common.add"))
    },
  },
  {
    name: "reminders-defaults",
    async run(page) {
      await waitForApp(page)
      await openTab(page, t("tabs.Settings"))
      await press(page, createRowPattern(t("reminders.defaults")))
    },
  },
]
