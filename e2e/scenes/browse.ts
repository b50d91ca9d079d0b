import type { Page } from "playwright-core"

import { loadSamples, openPerson, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"
import { createPrefixPattern, t } from "../support/text"

type Step = (page: Page) => Promise<unknown>

function createScene(name: string, ...steps: Step[]): Scene {
  return {
    name,
    async run(page) {
      for (const step of steps) await step(page)
    },
  }
}

function createPressStep(name: string | RegExp, role?: Parameters<typeof press>[2]): Step {
  return page => press(page, name, role)
}

function createTypingStep(label: string, text: string): Step {
  return page => typeInto(page, label, text)
}

const showView = (name: string) => createPressStep(name, "radio")
const showPerson = (name: string) => (page: Page) => openPerson(page, name)

const goOffline: Step = page =>
  page.evaluate(() => window.namepeg.services.network.setOnline(false))

const removeMapKey: Step = page =>
  page.evaluate(() => void (window.namepeg.services.maps.isAvailable = false))

const denyLocation: Step = page =>
  page.evaluate(() => void (window.namepeg.services.location.permission.status = "denied"))

const returnToCafe: Step = page =>
  page.evaluate(() => {
    const { location, appState } = window.namepeg.services
    location.permission.status = "granted"
    appState.setStatus("active")
  })

/** Which pins form a cluster depends on the size of the map. */
const setPhoneViewport: Step = page => page.setViewportSize({ width: 390, height: 844 })

async function loadGenerated(page: Page) {
  await waitForApp(page)
  await page.evaluate(() => window.namepeg.loadGenerated(300))
}

const folders = [loadSamples, showView(t("browse.views.folders"))]
const folder = [...folders, createPressStep(/^Neighbours, /)]
const folderMenu = [...folder, createPressStep(t("folders.actions", { name: "Neighbours" }))]
const manager = [
  loadSamples,
  createPressStep(t("browse.menu")),
  createPressStep(t("folders.manage"), "menuitem"),
]
const lisbonMap = [
  setPhoneViewport,
  loadSamples,
  showView(t("browse.views.map")),
  createPressStep(createPrefixPattern(t("map.cluster", { name: "Dana Whitfield", count: 8 }))),
]
const placeEditor = [
  loadSamples,
  showPerson("Dana Whitfield"),
  createPressStep(t("places.editNamed", { label: "Café Lark" })),
]

export const scenes: Scene[] = [
  createScene("people-menu", loadSamples, createPressStep(t("browse.menu"))),
  createScene(
    "people-selection",
    loadSamples,
    createPressStep(t("browse.menu")),
    createPressStep(t("selection.start"), "menuitem"),
    createPressStep(/^Teo Marín, /, "checkbox")
  ),
  createScene("near-you-card", loadSamples, returnToCafe),
  createScene(
    "near-you-list",
    loadSamples,
    returnToCafe,
    createPressStep(createPrefixPattern(t("nearYou.title")))
  ),
  createScene("folders-grid", ...folders),
  createScene("folders-search", ...folders, createTypingStep(t("common.search"), "lark")),
  createScene("folders-no-match", ...folders, createTypingStep(t("common.search"), "barista")),
  createScene(
    "folders-none",
    createPressStep(t("browse.menu")),
    createPressStep(t("folders.manage"), "menuitem")
  ),
  createScene("folders-manager", ...manager),
  createScene(
    "folders-delete",
    ...manager,
    createPressStep(t("folders.delete.labelNamed", { name: "Climbing" }))
  ),
  createScene(
    "folders-name-taken",
    ...manager,
    createPressStep(t("folders.new")),
    createTypingStep(t("folders.name"), "CLIMBING"),
    createPressStep(t("folders.create"))
  ),
  createScene(
    "folders-picker",
    loadSamples,
    showPerson("Dana Whitfield"),
    createPressStep(t("folders.change", { names: "Neighbours" }))
  ),
  createScene("folder-members", ...folder),
  createScene("folder-menu", ...folderMenu),
  createScene(
    "folder-selection",
    ...folderMenu,
    createPressStep(t("selection.start"), "menuitem"),
    createPressStep(t("selection.selectAll"))
  ),
  createScene(
    "folder-add-existing",
    ...folderMenu,
    createPressStep(t("folders.addExisting"), "menuitem"),
    createPressStep(/^Teo Marín, /, "checkbox")
  ),
  createScene(
    "folder-empty",
    ...folders,
    createPressStep(t("folders.new")),
    createTypingStep(t("folders.name"), "Parents of the Saturday swimming class"),
    createPressStep(t("folders.create")),
    createPressStep(/^Parents of/)
  ),
  createScene("places-list", loadSamples, showView(t("browse.views.places"))),
  createScene(
    "place-members",
    loadSamples,
    showView(t("browse.views.places")),
    createPressStep(/^Lisbon Congress Centre, /)
  ),
  createScene("place-editor", ...placeEditor),
  createScene("place-editor-no-pin", ...placeEditor, createPressStep(t("places.edit.removePin"))),
  createScene("place-card-no-map", loadSamples, removeMapKey, showPerson("Dana Whitfield")),
  createScene("map-overview", loadSamples, showView(t("browse.views.map"))),
  createScene("map-town", ...lisbonMap),
  createScene(
    "map-spot",
    ...lisbonMap,
    createPressStep(t("map.cluster", { name: "Priya Raman", count: 2 }))
  ),
  createScene(
    "map-my-location",
    loadSamples,
    showView(t("browse.views.map")),
    createPressStep(t("map.myLocation"))
  ),
  createScene("map-many-people", loadGenerated, showView(t("browse.views.map"))),
  createScene("map-offline", loadSamples, goOffline, showView(t("browse.views.map"))),
  createScene("map-no-key", loadSamples, removeMapKey, showView(t("browse.views.map"))),
  createScene(
    "map-location-denied",
    loadSamples,
    denyLocation,
    showView(t("browse.views.map")),
    createPressStep(t("map.myLocation"))
  ),
  createScene(
    "map-empty",
    waitForApp,
    denyLocation,
    createPressStep(t("capture.title")),
    createTypingStep(t("fields.name"), "Dana"),
    createPressStep(t("common.save")),
    createPressStep(t("common.done")),
    showView(t("browse.views.map"))
  ),
]
