import { screen } from "@testing-library/react-native"
import { range } from "es-toolkit/math"

import { updatePerson } from "@/lib/people/updatePerson"
import { EMPTY_PLACE_DETAILS, getPlaceKey } from "@/lib/places/placeDetails"
import { createSampleRecords } from "@dev/samples/createSampleRecords"
import { createTestServices } from "@test/support/createTestServices"
import {
  answerAndGetName,
  answerCard,
  answerCards,
  openQuizSession,
  renderQuiz,
} from "@test/support/quiz"
import {
  capturePerson,
  openPerson,
  openTab,
  press,
  renderApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedRecords } from "@test/support/seed"

const DANA = { id: "dana", name: "Dana", hook: "Green scarf" }
const SAM = { id: "sam", name: "Sam", hook: "Chess night" }

function buildPlace(label: string, locality: string) {
  return { ...EMPTY_PLACE_DETAILS, label, locality, source: "manual" as const }
}

/** Four of the twelve sample people are due. */
async function renderSampleQuiz() {
  const services = await createTestServices()
  await seedRecords(services, createSampleRecords(services.clock.getNow(), null))
  await renderApp(services)
  await openTab("Quiz")
  return services
}

async function chooseScope(name: RegExp) {
  await press(/^Who to quiz/)
  await press(name, "radio")
}

describe("without a card", () => {
  test("the first person can be added from the empty tab", async () => {
    await renderQuiz([])
    expect(screen.getByText("No one to quiz yet")).toBeOnTheScreen()

    await capturePerson("Dana")
    expect(screen.getByText("1 of 1", { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test("the summary gives the score and the missed names", async () => {
    await renderQuiz([DANA, SAM])
    await answerCard("Got it")
    await answerCard("Missed it")

    expect(screen.getByText("1 of 2")).toBeOnTheScreen()
    expect(screen.getByText("Sam")).toBeOnTheScreen()
    expect(screen.queryByText("Dana")).toBeNull()
  })

  test("the summary offers to practise the missed names", async () => {
    await renderQuiz([DANA, SAM])
    await answerCard("Got it")
    await answerCard("Missed it")
    await press("Practise missed names")

    expect(screen.getByText("Chess night")).toBeOnTheScreen()
    expect(screen.getByText("1 of 1")).toBeOnTheScreen()
  })

  test("Practise all counts Got it and keeps the schedule", async () => {
    const { services } = await renderQuiz([DANA])
    await answerCard("Got it")
    await press("Done")
    const [scheduled] = await listStored(services, "quizStats")
    expect(screen.getByText("Nothing due. Practise all?")).toBeOnTheScreen()

    await press("Practise all")
    await press("Show name")
    expect(screen.getByRole("button", { name: "Got it" })).toHaveTextContent(/same schedule/)

    await press("Got it")
    expect(await listStored(services, "quizStats")).toMatchObject([
      { gotCount: 2, streak: 1, nextDueAt: scheduled?.nextDueAt },
    ])
  })

  test("the tab says when notifications are denied", async () => {
    const services = await createTestServices()
    services.notifier.permission.status = "denied"
    await renderApp(services)
    await openTab("Quiz")

    expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen()
  })
})

describe("progress", () => {
  test("the selector shows the counts and no name while a card is asked", async () => {
    await renderSampleQuiz()
    await press(/^Who to quiz/)

    expect(screen.getByLabelText("Known: 4")).toBeOnTheScreen()
    expect(screen.getByLabelText("Learning: 7")).toBeOnTheScreen()
    expect(screen.getByLabelText("New: 1")).toBeOnTheScreen()
    expect(screen.queryByText("Priya Raman")).toBeNull()
  })

  test("the names missed most often are listed when nothing is due", async () => {
    await renderSampleQuiz()
    await answerCards("Got it", 4)
    await press("Done")

    const rows = screen.getAllByRole("button", { name: /miss(es)?$/ })
    expect(rows.map(row => row.props["aria-label"] ?? row.props.accessibilityLabel)).toEqual([
      "Priya Raman, 3 misses",
      "森田葵, 2 misses",
      "Orla O’Dwyer, 2 misses",
      "Teo Marín, 1 miss",
    ])
  })

  test("Practise these asks the most missed and hides their list", async () => {
    await renderQuiz([DANA, SAM])
    await answerCard("Missed it")
    await answerCard("Got it")
    await press("Done")
    await press("Practise these")

    expect(screen.getByText("Green scarf")).toBeOnTheScreen()
    expect(screen.queryByText("Dana")).toBeNull()
  })
})

describe("a folder or place", () => {
  test("the selector quizzes a folder and repeats a missed card at the end", async () => {
    const namePattern = /^(Inés Roldán|Søren Lund)$/
    await renderSampleQuiz()
    await chooseScope(/^Climbing/)
    const missedName = await answerAndGetName("Missed it", namePattern)
    await answerCard("Got it")

    expect(screen.getByText("3 of 3")).toBeOnTheScreen()
    expect(await answerAndGetName("Got it", namePattern)).toBe(missedName)
  })

  test("a place is asked in batches of ten", async () => {
    const place = buildPlace("School", "Porto")
    await renderQuiz(
      range(12).map(index => ({ name: `Pupil ${index}`, hook: `Row ${index}`, place }))
    )
    await chooseScope(/^School/)
    await answerCards("Got it", 10)
    await press("Next 2 cards")

    expect(screen.getByText("1 of 2")).toBeOnTheScreen()
  })

  test("the same label in another town is another place", async () => {
    const place = buildPlace("Market", "Porto")
    await renderQuiz([
      { ...DANA, place: buildPlace("Market", "Lisbon") },
      { ...SAM, place },
    ])
    await openQuizSession({ type: "place", placeKey: getPlaceKey(place) })

    expect(screen.getByText("Chess night")).toBeOnTheScreen()
    expect(screen.getByText("1 of 1")).toBeOnTheScreen()
  })

  test("a label that contains the card's name is masked in the header and the selector", async () => {
    await renderQuiz([{ ...DANA, place: buildPlace("Dana’s studio", "Porto") }])
    await chooseScope(/^_____’s studio/)

    expect(screen.getByRole("button", { name: "Who to quiz: _____’s studio" })).toBeOnTheScreen()
  })

  test("the selector finds a place beyond those that it lists", async () => {
    await renderQuiz(
      range(14).map(index => ({ name: "Pat", place: buildPlace(`Hall ${index}`, "Porto") }))
    )
    await press(/^Who to quiz/)
    expect(screen.queryByRole("radio", { name: /^Hall 13/ })).toBeNull()

    await typeInto("Search", "porto 13")
    expect(screen.getByRole("radio", { name: /^Hall 13/ })).toBeOnTheScreen()
  })

  test("an empty folder says so", async () => {
    await renderQuiz([DANA])
    await openQuizSession({ type: "folder", folderId: "empty" })

    expect(screen.getByText("No one to quiz here")).toBeOnTheScreen()
  })
})

describe("one person", () => {
  test("Quiz me asks one card and returns to the person", async () => {
    await renderQuiz([DANA, SAM])
    await openTab("People")
    await openPerson("Sam")
    await press("Quiz me")
    expect(screen.queryByText("Sam")).toBeNull()

    await answerCard("Got it")
    await press("Done")
    expect(screen.getByRole("heading", { name: "Sam" })).toBeOnTheScreen()
  })

  test("another request replaces the open session", async () => {
    await renderQuiz([DANA, SAM])
    await openQuizSession({ type: "people", personIds: ["dana"] })
    await openQuizSession({ type: "people", personIds: ["sam"] })

    expect(screen.getByText("Chess night")).toBeOnTheScreen()
  })

  test("an edit does not restart the session", async () => {
    const { services } = await renderQuiz([DANA])
    await openQuizSession({ type: "people", personIds: ["dana"] })
    await answerCard("Got it")
    await simulate(() => updatePerson(services, "dana", { hook: "Blue scarf" }))

    expect(screen.getByText("You got every name")).toBeOnTheScreen()
  })
})
