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

function tap(name: string | RegExp, role?: Parameters<typeof press>[2]): Step {
  return page => press(page, name, role)
}

function type(label: string, text: string): Step {
  return page => typeInto(page, label, text)
}

const showView = (name: string) => tap(name, "radio")
const showPerson = (name: string) => (page: Page) => openPerson(page, name)

const goOffline: Step = page => page.evaluate(() => window.namepeg.services.network.setOnline(false))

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
const folder = [...folders, tap(/^Neighbours, /)]
const folderMenu = [...folder, tap("More actions for Neighbours")]
const manager = [loadSamples, tap("More actions"), tap("Manage folders", "menuitem")]
const lisbonMap = [loadSamples, showView("Map"), tap(/^Dana Whitfield and 8 others/)]
const placeEditor = [loadSamples, showPerson("Dana Whitfield"), tap("Edit place: Café Lark")]

export const scenes: Scene[] = [
  createScene("people-menu", loadSamples, tap("More actions")),
  createScene(
    "people-selection",
    loadSamples,
    tap("More actions"),
    tap("Select people", "menuitem"),
    tap(/^Teo Marín, /, "checkbox")
  ),
  createScene("near-you-card", loadSamples, returnToCafe),
  createScene("near-you-list", loadSamples, returnToCafe, tap(/^Near you/)),
  createScene("folders-grid", ...folders),
  createScene("folders-search", ...folders, type("Search", "lark")),
  createScene("folders-no-match", ...folders, type("Search", "barista")),
  createScene("folders-none", tap("More actions"), tap("Manage folders", "menuitem")),
  createScene("folders-manager", ...manager),
  createScene("folders-delete", ...manager, tap("Delete Climbing")),
  createScene(
    "folders-name-taken",
    ...manager,
    tap("New folder"),
    type("Folder name", "CLIMBING"),
    tap("Create")
  ),
  createScene("folders-picker", loadSamples, showPerson("Dana Whitfield"), tap(/^Change folders/)),
  createScene("folder-members", ...folder),
  createScene("folder-menu", ...folderMenu),
  createScene(
    "folder-selection",
    ...folderMenu,
    tap("Select people", "menuitem"),
    tap("Select all")
  ),
  createScene(
    "folder-add-existing",
    ...folderMenu,
    tap("Add from your notebook", "menuitem"),
    tap(/^Teo Marín, /, "checkbox")
  ),
  createScene(
    "folder-empty",
    ...folders,
    tap("New folder"),
    type("Folder name", "Parents of the Saturday swimming class"),
    tap("Create"),
    tap(/^Parents of/)
  ),
  createScene("places-list", loadSamples, showView("Places")),
  createScene("place-members", loadSamples, showView("Places"), tap(/^Lisbon Congress Centre, /)),
  createScene("place-editor", ...placeEditor),
  createScene("place-editor-no-pin", ...placeEditor, tap("Remove pin")),
  createScene("place-card-no-map", loadSamples, removeMapKey, showPerson("Dana Whitfield")),
  createScene("map-overview", loadSamples, showView("Map")),
  createScene("map-town", ...lisbonMap),
  createScene("map-spot", ...lisbonMap, tap("Priya Raman and 2 others")),
  createScene("map-my-location", loadSamples, showView("Map"), tap("My location")),
  createScene("map-many-people", loadGenerated, showView("Map")),
  createScene("map-offline", loadSamples, goOffline, showView("Map")),
  createScene("map-no-key", loadSamples, removeMapKey, showView("Map")),
  createScene("map-location-denied", loadSamples, denyLocation, showView("Map"), tap("My location")),
  createScene(
    "map-empty",
    waitForApp,
    denyLocation,
    tap("Add someone"),
    type("Name", "Dana"),
    tap("Save"),
    tap("Done"),
    showView("Map")
  ),
]
