import { readFileSync } from "node:fs"
import path from "node:path"
import type { Page } from "playwright-core"

import { loadSamples, openTab, press, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"
import { createRowPattern, t } from "../support/text"

const BACKUP_TEXT = readFileSync(path.join(__dirname, "../../test/fixtures/backup-v1.json"), "utf8")

async function pressSettingsRow(page: Page, name: string | RegExp) {
  await openTab(page, t("tabs.Settings"))
  await press(page, name)
}

async function openBackup(page: Page) {
  await loadSamples(page)
  await pressSettingsRow(page, createRowPattern(t("backup.title")))
}

async function chooseFile(page: Page, text: string) {
  await pressSettingsRow(page, t("restore.title"))
  const fileChooser = page.waitForEvent("filechooser")
  await press(page, t("restore.chooseFile"))
  const file = { name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) }
  await (await fileChooser).setFiles(file)
}

async function previewBackup(page: Page) {
  await loadSamples(page)
  await chooseFile(page, BACKUP_TEXT)
  await page.getByText(t("restore.explanations.merge")).waitFor()
}

/** Makes a method of a service wait forever, which holds a task at its progress bar. */
function blockMethod(page: Page, service: "imageStore" | "pdfRenderer", method: string) {
  return page.evaluate(
    `window.namepeg.services.${service}.${method} = () => new Promise(() => {}); undefined`
  )
}

export const scenes: Scene[] = [
  { name: "backup", run: openBackup },
  {
    name: "backup-empty",
    async run(page) {
      await pressSettingsRow(page, createRowPattern(t("backup.title")))
    },
  },
  {
    name: "backup-progress",
    async run(page) {
      await openBackup(page)
      await blockMethod(page, "imageStore", "readBase64")
      await press(page, t("backup.start"))
      await page.getByRole("progressbar").waitFor()
    },
  },
  {
    name: "backup-shared",
    async run(page) {
      await openBackup(page)
      await press(page, t("backup.start"))
      await page.getByText(t("backup.startAgain"), { exact: true }).waitFor()
    },
  },
  {
    name: "backup-failure",
    async run(page) {
      await openBackup(page)
      await page.evaluate(() => void (window.namepeg.services.documentTransfer.isFull = true))
      await press(page, t("backup.start"))
      await page.getByText(t("backup.failure.title")).waitFor()
    },
  },
  {
    name: "backup-suggestion",
    async run(page) {
      await waitForApp(page)
      await page.evaluate(() => window.namepeg.loadGenerated(12))
      await page.getByText(t("backup.suggestion.newPeople", { count: 12 })).waitFor()
    },
  },
  { name: "restore", run: page => pressSettingsRow(page, t("restore.title")) },
  {
    name: "restore-reading",
    async run(page) {
      await waitForApp(page)
      await blockMethod(page, "imageStore", "writeBase64")
      await chooseFile(page, BACKUP_TEXT)
    },
  },
  { name: "restore-merge", run: previewBackup },
  {
    name: "restore-replace",
    async run(page) {
      await previewBackup(page)
      await press(page, t("restore.modes.replace"), "radio")
    },
  },
  {
    name: "restore-replace-confirmation",
    async run(page) {
      await previewBackup(page)
      await press(page, t("restore.modes.replace"), "radio")
      await press(page, t("restore.modes.replace"))
    },
  },
  {
    name: "restore-done",
    async run(page) {
      await previewBackup(page)
      await press(page, t("restore.modes.merge"))
      await page.getByText(t("restore.done.title")).waitFor()
    },
  },
  {
    name: "restore-unreadable",
    async run(page) {
      await chooseFile(page, BACKUP_TEXT.slice(0, 900))
      await page.getByText(t("restore.unreadable")).waitFor()
    },
  },
  {
    name: "restore-newer",
    async run(page) {
      await chooseFile(page, '{"schemaVersion":2}')
      await page.getByText(t("restore.newerVersion.title")).waitFor()
    },
  },
  {
    name: "pdf-progress",
    async run(page) {
      await loadSamples(page)
      await blockMethod(page, "pdfRenderer", "render")
      await pressSettingsRow(page, t("pdf.export"))
    },
  },
  {
    name: "pdf-failure",
    async run(page) {
      await loadSamples(page)
      await page.evaluate(() => void (window.namepeg.services.pdfRenderer.isFailing = true))
      await pressSettingsRow(page, t("pdf.export"))
      await page.getByText(t("pdf.failure.title")).waitFor()
    },
  },
]
