import type { Page } from "playwright-core"

import { loadSamples, openPerson, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"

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

async function loadGenerated(page: Page) {
  await waitForApp(page)
  await page.evaluate(() => window.namepeg.loadGenerated(300))
}

const folders = [loadSamples, showView("Folders")]
const folder = [...folders, createPressStep(/^Neighbours, /)]
const folderMenu = [...folder, createPressStep("More actions for Neighbours")]
const manager = [
  loadSamples,
  createPressStep("More actions"),
  createPressStep("Manage folders", "menuitem"),
]
const lisbonMap = [loadSamples, showView("Map"), createPressStep(/^Dana Whitfield and 8 others/)]
const placeEditor = [
  loadSamples,
  showPerson("Dana Whitfield"),
  createPressStep("Edit place: Café Lark"),
]

export const scenes: Scene[] = [
  createScene("people-menu", loadSamples, createPressStep("More actions")),
  createScene(
    "people-selection",
    loadSamples,
    createPressStep("More actions"),
    createPressStep("Select people", "menuitem"),
    createPressStep(/^Teo Marín, /, "checkbox")
  ),
  createScene("near-you-card", loadSamples, returnToCafe),
  createScene("near-you-list", loadSamples, returnToCafe, createPressStep(/^Near you/)),
  createScene("folders-grid", ...folders),
  createScene("folders-search", ...folders, createTypingStep("Search", "lark")),
  createScene("folders-no-match", ...folders, createTypingStep("Search", "barista")),
  createScene(
    "folders-none",
    createPressStep("More actions"),
    createPressStep("Manage folders", "menuitem")
  ),
  createScene("folders-manager", ...manager),
  createScene("folders-delete", ...manager, createPressStep("Delete Climbing")),
  createScene(
    "folders-name-taken",
    ...manager,
    createPressStep("New folder"),
    createTypingStep("Folder name", "CLIMBING"),
    createPressStep("Create")
  ),
  createScene(
    "folders-picker",
    loadSamples,
    showPerson("Dana Whitfield"),
    createPressStep(/^Change folders/)
  ),
  createScene("folder-members", ...folder),
  createScene("folder-menu", ...folderMenu),
  createScene(
    "folder-selection",
    ...folderMenu,
    createPressStep("Select people", "menuitem"),
    createPressStep("Select all")
  ),
  createScene(
    "folder-add-existing",
    ...folderMenu,
    createPressStep("Add from your notebook", "menuitem"),
    createPressStep(/^Teo Marín, /, "checkbox")
  ),
  createScene(
    "folder-empty",
    ...folders,
    createPressStep("New folder"),
    createTypingStep("Folder name", "Parents of the Saturday swimming class"),
    createPressStep("Create"),
    createPressStep(/^Parents of/)
  ),
  createScene("places-list", loadSamples, showView("Places")),
  createScene(
    "place-members",
    loadSamples,
    showView("Places"),
    createPressStep(/^Lisbon Congress Centre, /)
  ),
  createScene("place-editor", ...placeEditor),
  createScene("place-editor-no-pin", ...placeEditor, createPressStep("Remove pin")),
  createScene("place-card-no-map", loadSamples, removeMapKey, showPerson("Dana Whitfield")),
  createScene("map-overview", loadSamples, showView("Map")),
  createScene("map-town", ...lisbonMap),
  createScene("map-spot", ...lisbonMap, createPressStep("Priya Raman and 2 others")),
  createScene("map-my-location", loadSamples, showView("Map"), createPressStep("My location")),
  createScene("map-many-people", loadGenerated, showView("Map")),
  createScene("map-offline", loadSamples, goOffline, showView("Map")),
  createScene("map-no-key", loadSamples, removeMapKey, showView("Map")),
  createScene(
    "map-location-denied",
    loadSamples,
    denyLocation,
    showView("Map"),
    createPressStep("My location")
  ),
  createScene(
    "map-empty",
    waitForApp,
    denyLocation,
    createPressStep("Add someone"),
    createTypingStep("Name", "Dana"),
    createPressStep("Save"),
    createPressStep("Done"),
    showView("Map")
  ),
]
