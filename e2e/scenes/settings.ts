import type { Page } from "playwright-core"

import type { AuthenticationResult } from "@/services/authenticator"
import type { BuyOutcome } from "@/services/billing"

import { loadSamples, openTab, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"
import { createRowPattern, t } from "../support/text"

async function openUpgrade(page: Page) {
  await openTab(page, t("tabs.Settings"))
  await press(page, t("purchase.status.unlock"))
}

function createBuyScene(outcome: BuyOutcome): Scene {
  return {
    name: `upgrade-${outcome}`,
    async run(page) {
      await openUpgrade(page)
      await page.evaluate(buyOutcome => {
        window.namepeg.services.billing.buyOutcome = buyOutcome
      }, outcome)
      const price = await page.evaluate(() => window.namepeg.services.billing.price)
      await press(page, t("purchase.buyForPrice", { price }))
    },
  }
}

function setPromptResult(page: Page, promptResult: AuthenticationResult) {
  return page.evaluate(result => {
    window.namepeg.services.authenticator.result = result
  }, promptResult)
}

function createLockScene(name: string, result: AuthenticationResult): Scene {
  return {
    name,
    async run(page) {
      await loadSamples(page)
      await page.evaluate(() => window.namepeg.updateSettings({ lockEnabled: true }))
      await setPromptResult(page, result)
      await page.evaluate(() => {
        const { appState, clock } = window.namepeg.services
        appState.setStatus("background")
        clock.advance(60_000)
        appState.setStatus("active")
      })
    },
  }
}

function createRowScene(name: string, rowName: string | RegExp): Scene {
  return {
    name,
    async run(page) {
      await openTab(page, t("tabs.Settings"))
      await press(page, rowName)
    },
  }
}

export const scenes: Scene[] = [
  { name: "settings-free", run: page => openTab(page, t("tabs.Settings")) },
  {
    name: "settings-purchased-with-lock",
    async run(page) {
      await loadSamples(page)
      await openTab(page, t("tabs.Settings"))
      await press(page, t("lock.setting"), "switch")
    },
  },
  createRowScene("settings-nothing-to-restore", t("purchase.restore")),
  createRowScene("settings-theme", createRowPattern(t("settings.theme"))),
  createRowScene("settings-language", createRowPattern(t("settings.language"))),
  createRowScene("settings-delete-all", t("settings.deleteAll.label")),
  createRowScene("settings-privacy", t("privacy.title")),
  {
    name: "lock-needs-passcode",
    async run(page) {
      await openTab(page, t("tabs.Settings"))
      await setPromptResult(page, "noPasscode")
      await press(page, t("lock.setting"), "switch")
    },
  },
  createLockScene("lock-cancelled", "cancelled"),
  createLockScene("lock-failed", "failed"),
  createLockScene("lock-passcode-removed", "noPasscode"),
  { name: "upgrade-offer", run: openUpgrade },
  ...(["success", "cancelled", "pending", "failed"] as const).map(createBuyScene),
  {
    name: "upgrade-unavailable",
    async run(page) {
      await waitForApp(page)
      await page.evaluate(() => {
        window.namepeg.services.billing.isAvailable = false
      })
      await openUpgrade(page)
    },
  },
  {
    name: "upgrade-last-free-slot",
    async run(page) {
      await press(page, t("capture.title"))
      for (const name of ["Dana", "Teo"]) {
        await typeInto(page, t("fields.name"), name)
        await press(page, t("capture.saveAndAddNext"))
        await page.getByText(name).first().waitFor({ state: "attached" })
      }
      await page.getByText(t("purchase.lastFreeSlot", { limit: 3 })).waitFor()
    },
  },
]
