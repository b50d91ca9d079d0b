import assert from "node:assert/strict"
import { after, test } from "node:test"
import type { Page } from "playwright-core"

import { loadSamples, openPerson, press, waitForApp } from "./support/actions"
import { closeBrowser, withApp } from "./support/openApp"

after(closeBrowser)

/** Decodes the stored image whose name ends in `extension`, and reads two of its pixels as RGBA. */
function inspectImage(page: Page, extension: string) {
  return page.evaluate(async suffix => {
    const { imageStore } = window.namepeg.services
    const fileNames = await imageStore.list()
    const fileName = fileNames.find(name => name.endsWith(suffix) && !name.startsWith("sample"))
    const image = Object.assign(new Image(), { src: imageStore.getUri(fileName ?? "") })
    await image.decode()
    const { width, height } = image
    const context = new OffscreenCanvas(width, height).getContext("2d")
    if (!context) throw new Error("The canvas has no 2D context")
    context.drawImage(image, 0, 0)
    return {
      size: [width, height],
      corner: [...context.getImageData(1, 1, 1, 1).data],
      center: [...context.getImageData(width / 2, height / 2, 1, 1).data],
    }
  }, extension)
}

test("a photo survives a reload of the preview", () =>
  withApp({}, async page => {
    await loadSamples(page)
    await openPerson(page, "Dana Whitfield")
    await press(page, "Add a photo")
    await press(page, "Take photo", "menuitem")
    await press(page, "Take photo")
    await press(page, "Use photo")
    await page.getByRole("button", { name: "View photo" }).waitFor()
    await page.reload()
    await waitForApp(page)

    assert.deepEqual((await inspectImage(page, ".jpg")).size, [768, 1024])
  }))

test("a tap in the dark theme is saved as a black dot on opaque white", () =>
  withApp({ colorScheme: "dark" }, async page => {
    await loadSamples(page)
    await openPerson(page, "Dana Whitfield")
    await press(page, "Add a sketch")
    await press(page, "Drawing area", "img")
    await press(page, "Done")
    await page.getByRole("button", { name: "View sketch" }).waitFor()

    const { corner, center } = await inspectImage(page, ".png")
    assert.deepEqual({ corner, center }, { corner: [255, 255, 255, 255], center: [0, 0, 0, 255] })
  }))
