import assert from "node:assert/strict"
import { after, test } from "node:test"
import type { Page } from "playwright-core"

import { loadSamples, openTab, press, typeInto } from "./support/actions"
import { closeBrowser, withApp } from "./support/openApp"
import { waitForStablePage } from "./support/waitForStablePage"

after(closeBrowser)

async function saveList(page: Page) {
  await loadSamples(page)
  await press(page, "More actions")
  await press(page, "Add a list", "menuitem")
  await typeInto(page, "Names", "Ana\nBen")
  await press(page, "Preview")
  await press(page, "Add 2 people")
  await page.getByRole("button", { name: "Undo" }).waitFor()
}

test("a toast moves to just above the tab bar on Settings", () =>
  withApp({}, async page => {
    await saveList(page)
    await press(page, "Done")
    await openTab(page, "Settings")
    await waitForStablePage(page)

    const undoBox = await page.getByRole("button", { name: "Undo" }).boundingBox()
    const tabBarBox = await page.getByRole("tablist").boundingBox()
    assert.ok(undoBox && tabBarBox)
    const gap = tabBarBox.y - undoBox.y - undoBox.height
    assert.ok(gap > 0 && gap < 20, `gap is ${gap}`)
  }))

test("a list's Undo toast is hidden when the photo round opens", () =>
  withApp({}, async page => {
    await saveList(page)
    await press(page, "Add photos")
    await page.getByRole("button", { name: "Take photo" }).waitFor()

    assert.equal(await page.getByRole("button", { name: "Undo" }).count(), 0)
  }))
