import type { Page } from "playwright-core"

import type {} from "@dev/controls"

import { createPrefixPattern, createRowPattern } from "./text"

export function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page["getByRole"]>[0] = "button"
) {
  return page.getByRole(role, { name, exact: true }).click()
}

export function typeInto(page: Page, label: string, text: string) {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text)
}

export function openTab(page: Page, label: string) {
  return press(page, createPrefixPattern(label), "tab")
}

export function openPerson(page: Page, name: string) {
  return press(page, createRowPattern(name))
}

export function waitForApp(page: Page) {
  return page.getByRole("tablist").waitFor()
}

export async function loadSamples(page: Page) {
  await waitForApp(page)
  await page.evaluate(() => window.namepeg.loadSamples())
}
