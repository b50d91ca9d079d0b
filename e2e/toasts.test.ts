import assert from "node:assert/strict"
import { after, test } from "node:test"
import type { Locator, Page } from "playwright-core"

import { loadSamples, openPerson, openTab, press, typeInto } from "./support/actions"
import { closeBrowser, withApp } from "./support/openApp"
import { waitForStablePage } from "./support/waitForStablePage"

after(closeBrowser)

async function previewList(page: Page) {
  await loadSamples(page)
  await press(page, "More actions")
  await press(page, "Add a list", "menuitem")
  await typeInto(page, "Names", "Ana\nBen")
  await press(page, "Preview")
}

async function saveList(page: Page) {
  await previewList(page)
  await press(page, "Add 2 people")
  await page.getByRole("button", { name: "Undo" }).waitFor()
}

async function showToastOnPerson(page: Page) {
  await loadSamples(page)
  await openPerson(page, "Dana Whitfield")
  await press(page, "Met again")
}

async function expectToastJustAbove(control: Locator) {
  await waitForStablePage(control.page())
  const toastBox = await control.page().getByTestId("bottom-toast").boundingBox()
  const controlBox = await control.boundingBox()
  assert.ok(toastBox && controlBox)
  const gap = controlBox.y - toastBox.y - toastBox.height
  assert.ok(gap > 0 && gap < 20, `gap is ${gap}`)
}

test("a toast moves to just above the tab bar on Settings", () =>
  withApp({}, async page => {
    await saveList(page)
    await press(page, "Done")
    await openTab(page, "Settings")

    await expectToastJustAbove(page.getByRole("tablist"))
  }))

test("a toast is just above the capture tile on People", () =>
  withApp({}, async page => {
    await saveList(page)
    await press(page, "Done")

    await expectToastJustAbove(page.getByRole("button", { name: "Add someone" }))
  }))

test("a failed save's toast is just above the buttons of the list preview", () =>
  withApp({}, async page => {
    await previewList(page)
    await page.evaluate(() => window.namepeg.services.database.execute("PRAGMA query_only = ON"))
    await press(page, "Add 2 people")

    await expectToastJustAbove(page.getByRole("button", { name: "Add 2 people" }))
  }))

test("a toast is just above the camera's shutter", () =>
  withApp({}, async page => {
    await showToastOnPerson(page)
    await press(page, "Add a photo")
    await press(page, "Take photo", "menuitem")

    await expectToastJustAbove(page.getByRole("button", { name: "Take photo" }))
  }))

test("a toast is just above the sketch's colours", () =>
  withApp({}, async page => {
    await showToastOnPerson(page)
    await press(page, "Add a sketch")

    await expectToastJustAbove(page.getByRole("radiogroup", { name: "Colour" }))
  }))

test("a list's Undo toast is hidden when the photo round opens", () =>
  withApp({}, async page => {
    await saveList(page)
    await press(page, "Add photos")
    await page.getByRole("button", { name: "Take photo" }).waitFor()

    assert.equal(await page.getByRole("button", { name: "Undo" }).count(), 0)
  }))
