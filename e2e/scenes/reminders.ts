import type { Page } from "playwright-core"

import { loadSamples, openPerson, openTab, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"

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
  await openTab(page, "Follow-ups")
}

async function openSamplePerson(page: Page, name: string) {
  await loadSamples(page)
  await setPermission(page, "granted")
  await openPerson(page, name)
}

async function saveFirstPerson(page: Page) {
  await press(page, "Add someone")
  await typeInto(page, "Name", "Marguerite")
  await press(page, "Save")
  await page.getByRole("button", { name: "Show cues" }).waitFor()
}

export const scenes: Scene[] = [
  { name: "follow-ups", run: page => openFollowUps(page) },
  { name: "follow-ups-denied", run: page => openFollowUps(page, "denied") },
  { name: "follow-ups-needs-setup", run: page => openFollowUps(page, "undetermined") },
  {
    name: "follow-ups-empty",
    async run(page) {
      await waitForApp(page)
      await openTab(page, "Follow-ups")
    },
  },
  {
    name: "follow-ups-snoozed",
    async run(page) {
      await openFollowUps(page)
      await press(page, "Snooze: Share the slides")
      await page.getByRole("button", { name: "Undo" }).waitFor()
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
      await press(page, "Follow-up, Add")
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
      await press(page, "Follow-up, Add")
      await typeInto(page, "Label", "Ask about the ferns")
      await press(page, "Today", "checkbox")
      await press(page, "Set a time", "switch")
      await typeInto(page, "Time", "00:00")
      await press(page, "Save")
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
      await press(page, "Show cues")
    },
  },
  {
    name: "reminders-setup",
    async run(page) {
      await openFollowUps(page, "undetermined")
      await press(page, "Set up")
    },
  },
  {
    name: "reminders-plan",
    async run(page) {
      await openSamplePerson(page, "Dana Whitfield")
      await press(page, /^Reminders, /)
    },
  },
  {
    name: "reminders-custom-error",
    async run(page) {
      await openSamplePerson(page, "Dana Whitfield")
      await press(page, /^Reminders, /)
      await press(page, "Custom interval")
      await typeInto(page, "Number", "0")
      await press(page, "Add")
    },
  },
  {
    name: "reminders-defaults",
    async run(page) {
      await waitForApp(page)
      await openTab(page, "Settings")
      await press(page, /^Default reminders/)
    },
  },
]
