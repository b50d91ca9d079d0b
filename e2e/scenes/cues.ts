import type { Page } from "playwright-core"

import { loadSamples, openPerson, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"
import { t } from "../support/text"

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
  await press(page, t("pictures.photoUri.add"))
  await press(page, t("pictures.takePhoto"), "menuitem")
}

async function addPhoto(page: Page) {
  await openCamera(page)
  await press(page, t("pictures.takePhoto"))
  await press(page, t("camera.use"))
}

/** Draws arcs given as fractions of the canvas: centre, radius, and start and end in turns. */
async function drawArcs(page: Page, arcs: [number, number, number, number, number][]) {
  const canvas = page.getByRole("img", { name: t("sketch.canvas") })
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
  await press(page, t("pictures.sketchUri.add"))
  await drawArcs(page, [
    [0.5, 0.52, 0.3, 0, 1],
    [0.4, 0.47, 0, 0, 0],
    [0.6, 0.47, 0, 0, 0],
  ])
  await press(page, t("sketch.inks.red"), "radio")
  await drawArcs(page, [[0.5, 0.55, 0.15, 0.1, 0.4]])
}

async function saveNewPerson(page: Page) {
  await press(page, t("capture.title"))
  await typeInto(page, t("fields.name"), "Marguerite")
  await press(page, t("common.save"))
}

async function startDictation(page: Page, fields: object) {
  await waitForApp(page)
  await configureFake(page, "speechRecognizer", fields)
  await press(page, t("capture.addByVoice"))
}

async function openPhotoRound(page: Page) {
  await press(page, t("browse.menu"))
  await press(page, t("addList.title"), "menuitem")
  await typeInto(page, t("addList.names"), "Ana Costa\nChloé Martin-Delacroix de Villeneuve")
  await press(page, t("addList.preview"))
  await press(page, t("addList.save", { count: 2 }))
  await press(page, t("addList.addPhotos"))
  await press(page, t("pictures.takePhoto"))
  await press(page, t("camera.use"))
  await page.getByText(t("photoRound.position", { position: 2, total: 2 })).waitFor()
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
      await page.getByText(t("dictation.listening")).waitFor()
    },
  },
  {
    name: "dictation-transcribing",
    async run(page) {
      await startDictation(page, { transcriptionDelayMs: 60_000 })
      await page.getByText(t("dictation.transcribing")).waitFor()
    },
  },
  { name: "dictation-unavailable", run: page => startDictation(page, { isOnDevice: false }) },
  { name: "dictation-failed", run: page => startDictation(page, { failure: "recording" }) },
  {
    name: "dictation-denied",
    async run(page) {
      await waitForApp(page)
      await denyPermission(page, "speechRecognizer")
      await press(page, t("capture.addByVoice"))
    },
  },
  {
    name: "picture-capture",
    async run(page) {
      await press(page, t("capture.title"))
      await typeInto(page, t("fields.name"), "Marguerite")
      await press(page, t("capture.more"))
      await addPhoto(page)
      await page.getByRole("button", { name: t("pictures.photoUri.change") }).waitFor()
    },
  },
  createPersonScene("picture-menu", page => press(page, t("pictures.photoUri.add"))),
  createPersonScene("picture-person", async page => {
    await addPhoto(page)
    await drawFace(page)
    await press(page, t("common.done"))
    await page.getByRole("button", { name: t("pictures.sketchUri.view") }).scrollIntoViewIfNeeded()
  }),
  createPersonScene("picture-photo", async page => {
    await addPhoto(page)
    await press(page, t("pictures.photoUri.view"))
  }),
  {
    name: "picture-sketch",
    async run(page) {
      await openSamplePerson(page, "Teo Marín")
      await press(page, t("pictures.sketchUri.view"))
    },
  },
  createPersonScene("camera", openCamera),
  createPersonScene("camera-review", async page => {
    await openCamera(page)
    await press(page, t("pictures.takePhoto"))
    await page.getByRole("button", { name: t("camera.use") }).waitFor()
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
      await press(page, t("photoRound.skip"))
    },
  },
  createPersonScene("sketch-empty", page => press(page, t("pictures.sketchUri.add"))),
  createPersonScene("sketch-drawn", drawFace),
  {
    name: "hook-offer",
    async run(page) {
      await saveNewPerson(page)
      await page.getByRole("button", { name: t("memoryHooks.suggest") }).waitFor()
    },
  },
  {
    name: "hook-offer-suggestion",
    async run(page) {
      await saveNewPerson(page)
      await press(page, t("memoryHooks.suggest"))
    },
  },
  {
    name: "hook-offer-accepted",
    async run(page) {
      await saveNewPerson(page)
      await press(page, t("memoryHooks.suggest"))
      await press(page, t("memoryHooks.accept"))
      await page.getByText(t("memoryHooks.saved")).waitFor()
    },
  },
  {
    name: "hook-empty",
    async run(page) {
      await loadSamples(page)
      await typeInto(page, t("common.search"), "Joan")
      await openPerson(page, "Joan Ferrer")
    },
  },
  createPersonScene("hook-model", async page => {
    await configureFake(page, "languageModel", { isInstalled: true })
    await press(page, t("memoryHooks.suggest"))
  }),
  createPersonScene("hook-pending", async page => {
    await configureFake(page, "languageModel", { isInstalled: true, delayMs: 60_000 })
    await press(page, t("memoryHooks.suggest"))
  }),
  {
    name: "hook-edit",
    async run(page) {
      await saveNewPerson(page)
      await press(page, t("memoryHooks.suggest"))
      await press(page, t("common.edit"))
    },
  },
  createPersonScene("contacts-duplicate", async page => {
    await press(page, t("contacts.save"))
    await press(page, t("contacts.saveAgain"))
  }),
  createPersonScene("contacts-denied", async page => {
    await denyPermission(page, "contactWriter")
    await press(page, t("contacts.save"))
  }),
]
