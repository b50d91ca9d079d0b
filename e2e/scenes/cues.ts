import type { Page } from "playwright-core"

import { loadSamples, openPerson, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"

type FakeName = "speechRecognizer" | "camera" | "languageModel" | "contactWriter"

function configureFake(page: Page, fakeName: FakeName, fields: object) {
  return page.evaluate(
    args => void Object.assign(window.namepeg.services[args.fakeName], args.fields),
    { fakeName, fields }
  )
}

function denyPermission(page: Page, fakeName: "speechRecognizer" | "camera" | "contactWriter") {
  return page.evaluate(name => {
    window.namepeg.services[name].permission.status = "denied"
  }, fakeName)
}

async function openSamplePerson(page: Page, name = "Dana Whitfield") {
  await loadSamples(page)
  await openPerson(page, name)
}

async function openCamera(page: Page) {
  await press(page, "Add a photo")
  await press(page, "Take photo", "menuitem")
}

async function addPhoto(page: Page) {
  await openCamera(page)
  await press(page, "Take photo")
  await press(page, "Use photo")
}

/** Draws arcs given as fractions of the canvas: centre, radius, and start and end in turns. */
async function drawArcs(page: Page, arcs: [number, number, number, number, number][]) {
  const canvas = page.getByRole("img", { name: "Drawing area" })
  await canvas.hover({ trial: true })
  const box = await canvas.boundingBox()
  if (!box) throw new Error("The drawing area has no bounding box")
  for (const [centerX, centerY, radius, startTurn, endTurn] of arcs) {
    for (let step = 0; step <= 16; step++) {
      const angle = 2 * Math.PI * (startTurn + ((endTurn - startTurn) * step) / 16)
      await page.mouse.move(
        box.x + box.width * (centerX + radius * Math.cos(angle)),
        box.y + box.height * (centerY + radius * Math.sin(angle))
      )
      if (step === 0) await page.mouse.down()
    }
    await page.mouse.up()
  }
}

async function drawFace(page: Page) {
  await press(page, "Add a sketch")
  await drawArcs(page, [
    [0.5, 0.52, 0.3, 0, 1],
    [0.4, 0.47, 0, 0, 0],
    [0.6, 0.47, 0, 0, 0],
  ])
  await press(page, "Red", "radio")
  await drawArcs(page, [[0.5, 0.55, 0.15, 0.1, 0.4]])
}

async function saveNewPerson(page: Page) {
  await press(page, "Add someone")
  await typeInto(page, "Name", "Marguerite")
  await press(page, "Save")
}

async function startDictation(page: Page, fields: object) {
  await waitForApp(page)
  await configureFake(page, "speechRecognizer", fields)
  await press(page, "Add by voice")
}

async function openPhotoRound(page: Page) {
  await press(page, "More actions")
  await press(page, "Add a list", "menuitem")
  await typeInto(page, "Names", "Ana Costa\nChloé Martin-Delacroix de Villeneuve")
  await press(page, "Preview")
  await press(page, "Add 2 people")
  await press(page, "Add photos")
  await press(page, "Take photo")
  await press(page, "Use photo")
  await page.getByText("2 of 2").waitFor()
}

/** Runs `steps` on a sample person's screen. */
function createPersonScene(name: string, steps: (page: Page) => Promise<unknown>): Scene {
  return {
    name,
    async run(page) {
      await openSamplePerson(page)
      await steps(page)
    },
  }
}

export const scenes: Scene[] = [
  {
    name: "dictation-listening",
    async run(page) {
      await startDictation(page, { speechDurationMs: 60_000 })
      await page.getByText("Listening…").waitFor()
    },
  },
  {
    name: "dictation-transcribing",
    async run(page) {
      await startDictation(page, { transcriptionDelayMs: 60_000 })
      await page.getByText("One moment…").waitFor()
    },
  },
  { name: "dictation-unavailable", run: page => startDictation(page, { isOnDevice: false }) },
  { name: "dictation-failed", run: page => startDictation(page, { failure: "recording" }) },
  {
    name: "dictation-denied",
    async run(page) {
      await waitForApp(page)
      await denyPermission(page, "speechRecognizer")
      await press(page, "Add by voice")
    },
  },
  {
    name: "picture-capture",
    async run(page) {
      await press(page, "Add someone")
      await typeInto(page, "Name", "Marguerite")
      await press(page, "More")
      await addPhoto(page)
      await page.getByRole("button", { name: "Change photo" }).waitFor()
    },
  },
  createPersonScene("picture-menu", page => press(page, "Add a photo")),
  createPersonScene("picture-person", async page => {
    await addPhoto(page)
    await drawFace(page)
    await press(page, "Done")
    await page.getByRole("button", { name: "View sketch" }).scrollIntoViewIfNeeded()
  }),
  createPersonScene("picture-photo", async page => {
    await addPhoto(page)
    await press(page, "View photo")
  }),
  {
    name: "picture-sketch",
    async run(page) {
      await openSamplePerson(page, "Teo Marín")
      await press(page, "View sketch")
    },
  },
  createPersonScene("camera", openCamera),
  createPersonScene("camera-review", async page => {
    await openCamera(page)
    await press(page, "Take photo")
    await page.getByRole("button", { name: "Use photo" }).waitFor()
  }),
  createPersonScene("camera-denied", async page => {
    await denyPermission(page, "camera")
    await openCamera(page)
  }),
  createPersonScene("camera-failed", async page => {
    await configureFake(page, "camera", { failure: "start" })
    await openCamera(page)
  }),
  { name: "photo-round", run: openPhotoRound },
  {
    name: "photo-round-finished",
    async run(page) {
      await openPhotoRound(page)
      await press(page, "Skip")
    },
  },
  createPersonScene("sketch-empty", page => press(page, "Add a sketch")),
  createPersonScene("sketch-drawn", drawFace),
  {
    name: "hook-offer",
    async run(page) {
      await saveNewPerson(page)
      await page.getByRole("button", { name: "Try an AI hook" }).waitFor()
    },
  },
  {
    name: "hook-offer-suggestion",
    async run(page) {
      await saveNewPerson(page)
      await press(page, "Try an AI hook")
    },
  },
  {
    name: "hook-offer-accepted",
    async run(page) {
      await saveNewPerson(page)
      await press(page, "Try an AI hook")
      await press(page, "Accept")
      await page.getByText("Hook saved").waitFor()
    },
  },
  {
    name: "hook-empty",
    async run(page) {
      await loadSamples(page)
      await typeInto(page, "Search", "Joan")
      await openPerson(page, "Joan Ferrer")
    },
  },
  createPersonScene("hook-model", async page => {
    await configureFake(page, "languageModel", { isInstalled: true })
    await press(page, "Try an AI hook")
  }),
  createPersonScene("hook-pending", async page => {
    await configureFake(page, "languageModel", { isInstalled: true, delayMs: 60_000 })
    await press(page, "Try an AI hook")
  }),
  {
    name: "hook-edit",
    async run(page) {
      await saveNewPerson(page)
      await press(page, "Try an AI hook")
      await press(page, "Edit")
    },
  },
  createPersonScene("contacts-duplicate", async page => {
    await press(page, "Save to contacts")
    await press(page, "In contacts. Save again")
  }),
  createPersonScene("contacts-denied", async page => {
    await denyPermission(page, "contactWriter")
    await press(page, "Save to contacts")
  }),
]
