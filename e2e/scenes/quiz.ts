import type { Page } from "playwright-core"

import { buildPerson } from "@dev/samples/buildPerson"
import type { Person } from "@/lib/records/types"

import { loadSamples, openPerson, openTab, press, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"
import { t } from "../support/text"

/** The quiz ignores a press that follows another within 250 ms. */
const DOUBLE_TAP_DELAY_MS = 400

async function answerCards(page: Page, answers: ("got" | "missed")[]) {
  for (const answer of answers) {
    for (const label of [t("quiz.showName"), t(`quiz.answer.${answer}`)]) {
      await press(page, label)
      await page.waitForTimeout(DOUBLE_TAP_DELAY_MS)
    }
  }
}

async function openQuiz(page: Page, permission: "granted" | "denied" = "granted") {
  await page.evaluate(async status => {
    const { services, updateSettings } = window.namepeg
    services.notifier.permission.status = status
    await updateSettings({ hasAnsweredNotificationPrompt: true })
    services.appState.setStatus("background")
    services.appState.setStatus("active")
  }, permission)
  await openTab(page, t("tabs.Quiz"))
}

async function openSampleQuiz(page: Page) {
  await loadSamples(page)
  await openQuiz(page)
}

async function openSketchCard(page: Page) {
  await openSampleQuiz(page)
  await answerCards(page, ["got"])
}

async function finishSampleQuiz(page: Page) {
  await openSampleQuiz(page)
  await answerCards(page, ["got", "got", "missed", "got"])
}

async function openCardOf(page: Page, fields: Partial<Person> & { name: string }) {
  await waitForApp(page)
  const person = buildPerson({ id: "scene", metAt: Date.now(), ...fields })
  await page.evaluate(people => window.namepeg.loadRecords({ people }), [person])
  // After the record, because an image that no one refers to is removed.
  if (person.photoUri) await storePhoto(page, person.photoUri)
  await openQuiz(page)
}

const LONG_CONTENT = {
  name: "Maximiliane Featherstonehaugh-Cholmondeley de la Cruz",
  pronunciation: "mak-see-mil-YAH-nuh FAN-shaw CHUM-lee",
  hook: "Marvellous Maximiliane, who Mends antique clocks and told the long story about the Cruz family lighthouse",
  note: "Maximiliane’s workshop is behind the market. ".repeat(8),
}

/** A portrait drawn on a canvas, because the sample people have no photo. */
function storePhoto(page: Page, fileName: string) {
  return page.evaluate(async name => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 300, height: 400 })
    const context = canvas.getContext("2d") as CanvasRenderingContext2D
    const circles = [
      ["#7fb2c9", 200, 400],
      ["#2f6b4f", 440, 170],
      ["#3b2a22", 150, 88],
      ["#d9a07c", 185, 76],
    ] as const
    for (const [color, centerY, radius] of circles) {
      context.fillStyle = color
      context.beginPath()
      context.arc(150, centerY, radius, 0, 2 * Math.PI)
      context.fill()
    }
    await window.namepeg.services.imageStore.importPhoto(canvas.toDataURL("image/jpeg"), name)
  }, fileName)
}

export const scenes: Scene[] = [
  { name: "quiz-no-people", run: page => openTab(page, t("tabs.Quiz")) },
  { name: "quiz-front", run: openSketchCard },
  {
    name: "quiz-front-photo",
    run: page => openCardOf(page, { name: "Noor", hook: "Green jumper", photoUri: "scene.jpg" }),
  },
  {
    name: "quiz-hint",
    async run(page) {
      await openSketchCard(page)
      await press(page, t("quiz.card.hidePicture"))
      await press(page, t("quiz.card.hint"))
    },
  },
  {
    name: "quiz-back",
    async run(page) {
      await openSketchCard(page)
      await press(page, t("quiz.showName"))
    },
  },
  { name: "quiz-long-front", run: page => openCardOf(page, LONG_CONTENT) },
  {
    name: "quiz-long-back",
    async run(page) {
      await openCardOf(page, LONG_CONTENT)
      await press(page, t("quiz.showName"))
    },
  },
  {
    name: "quiz-no-cue",
    async run(page) {
      await openCardOf(page, { name: "Joan" })
      await press(page, t("quiz.showName"))
    },
  },
  {
    name: "quiz-notifications-denied",
    async run(page) {
      await loadSamples(page)
      await openQuiz(page, "denied")
    },
  },
  { name: "quiz-summary", run: finishSampleQuiz },
  {
    name: "quiz-nothing-due",
    async run(page) {
      await finishSampleQuiz(page)
      await press(page, t("common.done"))
    },
  },
  {
    name: "quiz-selector",
    async run(page) {
      await openSampleQuiz(page)
      await press(page, t("quiz.scope.change", { label: t("quiz.scope.due") }))
    },
  },
  {
    name: "quiz-me-not-due",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Kofi Mensah")
      await press(page, t("person.quizMe"))
      await press(page, t("quiz.showName"))
    },
  },
]
