import assert from "node:assert/strict"
import { after, test } from "node:test"

import { loadSamples, openPerson, openTab, press, typeInto, waitForApp } from "./support/actions"
import { closeBrowser, withApp } from "./support/openApp"
import { waitForStablePage } from "./support/waitForStablePage"

after(closeBrowser)

test("a saved person survives a reload, is found by their hook, and is quizzed", () =>
  withApp({}, async page => {
    await press(page, "Add someone")
    await typeInto(page, "Name", "Dana")
    await typeInto(page, "Memory hook", "Restores tiles")
    await press(page, "Save")
    await page.getByText("Saved Dana").waitFor()

    await page.reload()
    await typeInto(page, "Search", "tiles")
    await page.getByRole("button", { name: /^Dana, Restores tiles, Café Lark/ }).waitFor()

    await openTab(page, "Quiz")
    await press(page, "Show name")
    await page.getByRole("button", { name: "Got it" }).waitFor()
    assert.equal(await page.getByText("Dana", { exact: true }).last().isVisible(), true)
  }))

test("the name field has focus as soon as Capture opens", () =>
  withApp({}, async page => {
    await press(page, "Add someone")
    await page.keyboard.type("Dana")

    assert.equal(await page.getByRole("textbox", { name: "Name" }).inputValue(), "Dana")
  }))

test("the name field has focus again after Save & add next", () =>
  withApp({}, async page => {
    await press(page, "Add someone")
    await page.keyboard.type("Ana")
    await press(page, "Save & add next")
    await page.getByText("Saved Ana").waitFor()
    await page.keyboard.type("Ben")

    assert.equal(await page.getByRole("textbox", { name: "Name" }).inputValue(), "Ben")
  }))

test("a series continues in the name field after Upgrade", () =>
  withApp({}, async page => {
    await press(page, "Add someone")
    for (const name of ["Ana", "Ben", "Chloé"]) {
      await typeInto(page, "Name", name)
      await press(page, "Save & add next")
      await page.getByText(`Saved ${name}`).waitFor()
    }
    await typeInto(page, "Name", "Dev")
    await press(page, "Save & add next")
    await press(page, /^Buy/)
    await page.getByText("Saved Dev").waitFor()
    await press(page, "Continue")
    await waitForStablePage(page)
    await page.keyboard.type("Emil")

    assert.equal(await page.getByRole("textbox", { name: "Name" }).inputValue(), "Emil")
  }))

test("a person's name moves into the header when it scrolls away", () =>
  withApp({ width: 320, height: 568 }, async page => {
    await loadSamples(page)
    await openPerson(page, "Dana Whitfield")
    await page.getByRole("button", { name: "Add a note" }).scrollIntoViewIfNeeded()
    await waitForStablePage(page)

    const box = await page.getByRole("heading", { name: "Dana Whitfield" }).first().boundingBox()
    assert.ok(box && box.y > 0, `heading box is ${JSON.stringify(box)}`)
  }))

test("on a small phone, the notification banner leaves Show name above the tab bar", () =>
  withApp({ width: 320, height: 568 }, async page => {
    await loadSamples(page)
    await page.evaluate(() => {
      const { notifier, appState } = window.namepeg.services
      notifier.permission.status = "denied"
      appState.setStatus("active")
    })
    await openTab(page, "Quiz")
    await page.getByRole("button", { name: "Open Settings" }).waitFor()

    const buttonBox = await page.getByRole("button", { name: "Show name" }).boundingBox()
    const tabBarBox = await page.getByRole("tablist").boundingBox()
    assert.ok(buttonBox && tabBarBox)
    assert.ok(buttonBox.y + buttonBox.height < tabBarBox.y)
  }))

test("the list of 5,000 people stays virtualised", () =>
  withApp({}, async page => {
    await waitForApp(page)
    await page.evaluate(() => window.namepeg.loadGenerated(5000))
    await page.getByRole("textbox", { name: "Search" }).waitFor()

    assert.ok((await page.getByRole("button").count()) < 60)
  }))
