import { act, fireEvent, screen } from "@testing-library/react-native"

import { deletePeople } from "@/lib/people/deletePeople"
import { updatePerson } from "@/lib/people/updatePerson"
import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { saveAnswer } from "@/lib/quiz/answers"
import { DAY_MS, HOUR_MS } from "@/lib/time/durations"
import { answerCard, renderQuiz } from "@test/support/quiz"
import {
  advanceTime,
  getTab,
  leaveAndReturn,
  openTab,
  press,
  restartApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPerson } from "@test/support/seed"

const DANA = { id: "dana", name: "Dana", hook: "Green scarf" }
const TEO = {
  id: "teo",
  name: "Teo Marín",
  pronunciation: "TEH-oh",
  hook: "Tattooed Teo pours espresso",
  note: "Marin is his mother’s name",
  place: { ...EMPTY_PLACE_DETAILS, label: "Teo’s café", source: "manual" as const },
}

describe("answering", () => {
  test("acceptance 6: Got it on a due card sets streak 1 and a due time one day ahead", async () => {
    const { services } = await renderQuiz([DANA])
    await press("Show name")
    const answeredAt = services.clock.getNow()
    await press("Got it")

    expect(await listStored(services, "quizStats")).toMatchObject([
      { personId: "dana", streak: 1, nextDueAt: answeredAt + DAY_MS },
    ])
  })

  test("Missed it makes the card due in an hour", async () => {
    const { services } = await renderQuiz([DANA])
    await press("Show name")
    const answeredAt = services.clock.getNow()
    await press("Missed it")

    expect(await listStored(services, "quizStats")).toMatchObject([
      { missedCount: 1, streak: 0, nextDueAt: answeredAt + HOUR_MS },
    ])
  })

  test("the buttons show the next interval", async () => {
    await renderQuiz([DANA])
    await press("Show name")

    expect(screen.getByRole("button", { name: "Got it" })).toHaveTextContent(/again in 1 day/)
    expect(screen.getByRole("button", { name: "Missed it" })).toHaveTextContent(/again in 1 hour/)
  })

  test("the tab badge counts the due cards", async () => {
    await renderQuiz([DANA, TEO])
    await answerCard("Got it")

    expect(getTab("Quiz, 1 due")).toBeOnTheScreen()
  })

  test("a double tap on Got it answers once", async () => {
    const { services } = await renderQuiz([DANA, TEO])
    await press("Show name")
    const button = screen.getByRole("button", { name: "Got it" })
    // One act, so that both presses come before the next render.
    await act(async () => {
      await fireEvent.press(button)
      await fireEvent.press(button)
    })
    await advanceTime()

    expect(await listStored(services, "quizStats")).toMatchObject([{ streak: 1, gotCount: 1 }])
  })

  test("the second tap of a double tap does not reveal the next card", async () => {
    await renderQuiz([DANA, TEO])
    await press("Show name")
    await fireEvent.press(screen.getByRole("button", { name: "Got it" }))
    await press("Show name")

    expect(screen.queryByText("Teo Marín")).toBeNull()
  })

  test("Undo reverts the answer and asks the card again", async () => {
    const { services } = await renderQuiz([DANA, TEO])
    await answerCard("Got it")
    await press("Undo")

    expect(await listStored(services, "quizStats")).toEqual([])
    expect(screen.getByText("Green scarf")).toBeOnTheScreen()
  })

  test("Undo keeps an answer that was given elsewhere afterwards", async () => {
    const { services } = await renderQuiz([DANA, TEO])
    await answerCard("Got it")
    await simulate(() => saveAnswer(services, "dana", "missed"))
    await press("Undo")

    expect(await listStored(services, "quizStats")).toMatchObject([{ gotCount: 1, missedCount: 1 }])
    expect(screen.getByText(/can’t be undone/)).toBeOnTheScreen()
  })

  test("a failed write is reported and brings the card back", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {})
    const { services } = await renderQuiz([DANA, TEO])
    services.database.failWrites()
    await answerCard("Got it")

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
    expect(screen.getByText("Green scarf")).toBeOnTheScreen()
  })
})

describe("the card", () => {
  function findNameElements() {
    const options = { includeHiddenElements: true }
    const namePattern = /Teo|Mar[ií]n|TEH-oh/
    const matches = [
      ...screen.queryAllByText(namePattern, options),
      ...screen.queryAllByLabelText(namePattern, options),
    ]
    // The People tab stays mounted behind the quiz.
    const quizRoot = screen.getByRole("progressbar", { name: "Cards answered" }).parent?.parent
    return matches.filter(match => quizRoot?.queryAll(node => node === match).length)
  }

  test("the front masks the name in the hook, the note and the place", async () => {
    await renderQuiz([TEO])

    expect(screen.getByLabelText("_attooed _____ pours espresso")).toBeOnTheScreen()
    expect(screen.getByLabelText("_____ is his mother’s name")).toBeOnTheScreen()
    expect(screen.getByText("_____’s café")).toBeOnTheScreen()
  })

  test("the next card's name is not mounted until it is revealed", async () => {
    await renderQuiz([DANA, TEO])
    await press("Show name")
    await fireEvent.press(screen.getByRole("button", { name: "Got it" }))
    expect(findNameElements()).toEqual([])

    await advanceTime()
    await press("Show name")
    expect(findNameElements()).not.toEqual([])
  })

  test("Hint reveals the first letter", async () => {
    await renderQuiz([TEO])
    await press("Hint")

    expect(screen.getByText("Starts with T")).toBeOnTheScreen()
    expect(screen.getByLabelText("Tattooed _____ pours espresso")).toBeOnTheScreen()
  })

  test("Hint skips a title", async () => {
    await renderQuiz([{ name: "Mr Okafor" }])
    await press("Hint")

    expect(screen.getByText("Starts with O")).toBeOnTheScreen()
  })

  test("a tap turns a revealed card back to its cues", async () => {
    await renderQuiz([TEO])
    await press("Show name")
    await fireEvent.press(screen.getByText("Teo Marín"))
    await advanceTime()

    expect(screen.getByText("_____’s café")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Got it" })).toBeOnTheScreen()
  })

  test("the front shows the photo and the sketch", async () => {
    await renderQuiz([{ ...DANA, photoUri: "dana.jpg", sketchUri: "dana.png" }])

    expect(screen.getByLabelText("Their photo")).toBeOnTheScreen()
    expect(screen.getByLabelText("Your sketch")).toBeOnTheScreen()
  })

  test("Hide picture lasts across a restart", async () => {
    const { services } = await renderQuiz([{ ...DANA, photoUri: "dana.jpg" }])
    await press("Hide picture")
    await restartApp(services)
    await openTab("Quiz")

    expect(screen.queryByLabelText("Their photo")).toBeNull()
    expect(screen.getByRole("button", { name: "Show picture" })).toBeOnTheScreen()
  })

  test("a card without a cue offers to add one after the flip", async () => {
    await renderQuiz([{ name: "Joan" }])
    await press("Show name")
    await press("Add a cue")
    await typeInto("Memory hook", "Red kayak")
    await press("Save")

    expect(screen.getByText("Red kayak")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Add a cue" })).toBeNull()
  })
})

describe("changes during a session", () => {
  test("a deleted person's card gives way to the front of the next", async () => {
    const { services } = await renderQuiz([DANA, TEO])
    await press("Show name")
    await simulate(() => deletePeople(services, ["dana"]))

    expect(screen.getByText("1 of 1")).toBeOnTheScreen()
    expect(screen.queryByText("Teo Marín")).toBeNull()
  })

  test("a renamed person's card masks the new name", async () => {
    const { services } = await renderQuiz([DANA])
    await simulate(() => updatePerson(services, "dana", { name: "Dana Green" }))

    expect(screen.getByLabelText("_____ scarf")).toBeOnTheScreen()
  })

  test("a card answered elsewhere is skipped", async () => {
    const { services } = await renderQuiz([DANA, TEO])
    await simulate(() => saveAnswer(services, "dana", "got"))

    expect(screen.getByText("_____’s café")).toBeOnTheScreen()
  })

  test("a new person joins the end of the queue", async () => {
    const { services } = await renderQuiz([DANA])
    await simulate(() => seedPerson(services, TEO))

    expect(screen.getByText("1 of 2")).toBeOnTheScreen()
    expect(screen.getByText("Green scarf")).toBeOnTheScreen()
  })

  test("a card that becomes due replaces the nothing-due state", async () => {
    const { services } = await renderQuiz([DANA])
    await answerCard("Missed it")
    await press("Done")
    await simulate(() => services.clock.advance(HOUR_MS))

    expect(screen.getByRole("button", { name: "Show name" })).toBeOnTheScreen()
  })

  test("due cards replace an old summary on return to the app", async () => {
    const { services } = await renderQuiz([DANA])
    await answerCard("Got it")
    await leaveAndReturn(services, DAY_MS)

    expect(screen.getByRole("button", { name: "Show name" })).toBeOnTheScreen()
  })
})
