import { screen } from "@testing-library/react-native"

import type { NewPerson } from "@/lib/people/addPeople"
import type { QuizScope } from "@/lib/quiz/scope"
import { navigationRef } from "@/navigation/navigationRef"

import { createTestServices } from "./createTestServices"
import { openTab, press, renderApp, simulate } from "./renderApp"
import { seedPeople } from "./seed"

/** Opens the Quiz tab on `newPeople`, whose cards are due in the given order. */
export async function renderQuiz(newPeople: NewPerson[]) {
  const services = await createTestServices()
  const now = services.clock.getNow()
  const people = await seedPeople(
    services,
    newPeople.map((person, index) => ({ metAt: now - index, ...person }))
  )
  await renderApp(services)
  await openTab("Quiz")
  return { services, people }
}

export function openQuizSession(scope: QuizScope) {
  return simulate(() => navigationRef.navigate("QuizSession", { scope }))
}

export async function answerCard(answer: "Got it" | "Missed it") {
  await press("Show name")
  await press(answer)
}

export async function answerCards(answer: "Got it" | "Missed it", cardCount: number) {
  for (let index = 0; index < cardCount; index++) await answerCard(answer)
}

/** Answers the current card and returns its name, which must match `namePattern`. */
export async function answerAndGetName(answer: "Got it" | "Missed it", namePattern: RegExp) {
  await press("Show name")
  const name = screen.getByRole("heading", { name: namePattern }).children.join("")
  await press(answer)
  return name
}
