import assert from "node:assert/strict"
import { after, test } from "node:test"
import type { Page } from "playwright-core"

import { press, typeInto } from "./support/actions"
import { closeBrowser, withApp } from "./support/openApp"
import { waitForStablePage } from "./support/waitForStablePage"

after(closeBrowser)

const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
  { width: 768, height: 1024 },
]

async function openTallSheet(page: Page) {
  await press(page, "Add someone")
  await typeInto(page, "Name", "Dana")
  await press(page, "More")
  await waitForStablePage(page)
}

async function getSheetBottom(page: Page) {
  await waitForStablePage(page)
  const box = await page.getByRole("dialog").boundingBox()
  return box && Math.round(box.y + box.height)
}

test("a tall sheet stays on the bottom edge when the window is resized", () =>
  withApp({}, async page => {
    await openTallSheet(page)

    for (const size of WINDOW_SIZES) {
      await page.setViewportSize(size)
      assert.equal(await getSheetBottom(page), size.height)
    }
  }))

test("a sheet keeps its text when the window is resized", () =>
  withApp({}, async page => {
    await openTallSheet(page)
    await page.setViewportSize({ width: 1024, height: 768 })
    await waitForStablePage(page)

    assert.equal(await page.getByRole("textbox", { name: "Name" }).inputValue(), "Dana")
  }))

// The keyboard changes the content's height in the same way, and a browser has no keyboard.
test("a sheet returns to the bottom edge when its content grows and shrinks on successive frames", () =>
  withApp({ height: 844 }, async page => {
    await press(page, "Add someone")
    await waitForStablePage(page)

    await page.getByRole("dialog").evaluate(async ({ style }) => {
      for (const paddingBottom of ["336px", "0px", "291px", "0px"]) {
        style.paddingBottom = paddingBottom
        await new Promise(requestAnimationFrame)
      }
    })

    assert.equal(await getSheetBottom(page), 844)
  }))
