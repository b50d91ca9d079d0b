import { fireEvent, screen } from "@testing-library/react-native"

import { requestRoute } from "@/lib/launch/routeRequests"
import type { FollowUp } from "@/lib/records/types"
import { MINUTE_MS } from "@/lib/time/durations"
import { setTimeZone } from "@test/setup/setTimeZone"
import { createTestServices } from "@test/support/createTestServices"
import { createNotifyingServices } from "@test/support/notifications"
import {
  advanceTime,
  leaveAndReturn,
  openPerson,
  openTab,
  press,
  renderApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPerson, seedRecords } from "@test/support/seed"

const LABEL = "Send the slides"
const DANA = { id: "dana", name: "Dana" }

function toTimestamp(localTime: string) {
  return new Date(localTime).getTime()
}

/** Dana has no recall reminders, so every notification belongs to a follow-up. */
async function renderWithFollowUps(...followUps: (Partial<FollowUp> & { dueAt: number })[]) {
  const services = await createNotifyingServices({ defaultOffsetsMin: [] })
  await seedPerson(services, DANA)
  await seedRecords(services, {
    followUps: followUps.map((fields, index) => ({
      id: `follow-up-${index}`,
      personId: "dana",
      label: LABEL,
      hasTime: false,
      state: "pending",
      updatedAt: 0,
      ...fields,
    })),
  })
  return renderApp(services)
}

async function startFollowUp() {
  await openPerson("Dana")
  await press("Follow-up, Add")
  await typeInto("Label", LABEL)
}

describe.each(["America/Los_Angeles", "Pacific/Auckland"])("in %s", timeZone => {
  beforeEach(() => {
    setTimeZone(timeZone)
    jest.setSystemTime(toTimestamp("2027-01-13T14:00"))
  })

  test("acceptance 12: a follow-up due in a minute notifies and is listed", async () => {
    const { notifier } = await renderWithFollowUps()
    await startFollowUp()
    await press("Today", "checkbox")
    await press("Set a time", "switch")
    await typeInto("Time", "14:01")
    await press("Save")
    expect(notifier.delivered).toEqual([])

    await advanceTime(MINUTE_MS)
    expect(notifier.delivered).toMatchObject([{ body: { title: LABEL, text: "Dana" } }])

    await simulate(() => notifier.fireAction(notifier.delivered[0]?.id ?? "", "open"))
    expect(screen.getByRole("button", { name: /^Send the slides, Dana/ })).toBeOnTheScreen()
  })

  test("a follow-up without a time notifies at 09:00", async () => {
    const { notifier } = await renderWithFollowUps()
    await startFollowUp()

    await press("Next week", "checkbox")
    await press("Save")

    expect(notifier.pending).toMatchObject([{ at: toTimestamp("2027-01-20T09:00") }])
  })

  test("at 14:00, a follow-up for today without a time asks for one", async () => {
    const services = await renderWithFollowUps()
    await startFollowUp()

    await press("Today", "checkbox")
    await press("Save")

    expect(screen.getByText("9:00 has already passed today. Choose a time.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Time")).toHaveDisplayValue("15:00")
    expect(await listStored(services, "followUps")).toEqual([])
  })

  test("the tab sorts follow-ups into Overdue, Today and Upcoming", async () => {
    await renderWithFollowUps(
      { label: "Item C", dueAt: toTimestamp("2027-01-14T09:00") },
      { label: "Item B", dueAt: toTimestamp("2027-01-13T18:00"), hasTime: true },
      { label: "Item A", dueAt: toTimestamp("2027-01-12T09:00") }
    )

    await openTab("Follow-ups, 1 overdue")

    const rows = screen.getAllByText(/^(Overdue|Today|Upcoming|Item .)$/)
    expect(rows.flatMap(row => row.children)).toEqual([
      ...["Overdue", "Item A"],
      ...["Today", "Item B"],
      ...["Upcoming", "Item C"],
    ])
  })
})

test("Snooze keeps 09:00 across New York's clock change", async () => {
  setTimeZone("America/New_York")
  jest.setSystemTime(toTimestamp("2026-10-31T12:00"))
  const { notifier } = await renderWithFollowUps({ dueAt: toTimestamp("2026-10-31T09:00") })
  await openTab("Follow-ups")

  await press(`Snooze: ${LABEL}`)

  expect(notifier.pending).toMatchObject([{ at: Date.parse("2026-11-01T09:00-05:00") }])
})

test("Done removes the follow-up and its delivered notification", async () => {
  const services = await renderWithFollowUps({ dueAt: toTimestamp("2027-01-14T09:00") })
  await simulate(() => services.notifier.fireNext())
  await openTab("Follow-ups")

  await press(`Done: ${LABEL}`)
  await advanceTime()

  expect(screen.getByText("Nothing to follow up")).toBeOnTheScreen()
  expect(services.notifier.delivered).toEqual([])
})

test("a double tap on Done completes one follow-up", async () => {
  const dueAt = toTimestamp("2027-01-14T09:00")
  const { notifier } = await renderWithFollowUps({ dueAt }, { dueAt })
  await openTab("Follow-ups")

  for (const delayMs of [150, 1000]) {
    const [topButton] = screen.getAllByRole("button", { name: `Done: ${LABEL}` })
    if (topButton) await fireEvent.press(topButton)
    await advanceTime(delayMs)
  }

  expect(notifier.pending).toHaveLength(1)
})

test("a double tap on Snooze moves a follow-up by one day", async () => {
  const { notifier } = await renderWithFollowUps({ dueAt: toTimestamp("2027-01-14T09:00") })
  await openTab("Follow-ups")

  for (const delayMs of [150, 1000]) {
    await fireEvent.press(screen.getByRole("button", { name: `Snooze: ${LABEL}` }))
    await advanceTime(delayMs)
  }

  expect(notifier.pending).toMatchObject([{ at: toTimestamp("2027-01-15T09:00") }])
})

test("a tap on a notification asks before it discards a typed label", async () => {
  await renderWithFollowUps()
  await startFollowUp()

  await simulate(() => requestRoute({ type: "followUps" }))
  await press("Keep editing")

  expect(screen.getByDisplayValue(LABEL)).toBeOnTheScreen()
})

test.each(["Done", "Snooze"])("Undo reverts %s", async action => {
  const dueAt = toTimestamp("2027-01-14T09:00")
  const { notifier } = await renderWithFollowUps({ dueAt })
  await openTab("Follow-ups")
  await press(`${action}: ${LABEL}`)

  await press("Undo")

  expect(notifier.pending).toMatchObject([{ at: dueAt }])
})

test("a follow-up needs a label", async () => {
  await renderWithFollowUps()
  await startFollowUp()
  await typeInto("Label", "  ")

  await press("Save")

  expect(screen.getByText("Label is required")).toBeOnTheScreen()
})

test("a past date is refused", async () => {
  await renderWithFollowUps()
  await startFollowUp()
  await typeInto("Date", "2027-01-02")

  await press("Save")

  expect(screen.getByText(/^That has already passed/)).toBeOnTheScreen()
})

test("an overdue follow-up can be renamed without being moved", async () => {
  const dueAt = toTimestamp("2027-01-10T09:00")
  const services = await renderWithFollowUps({ dueAt })
  await openPerson("Dana")
  await press(/^Send the slides, Overdue/)

  await typeInto("Label", "Send the video")
  await press("Save")

  expect(await listStored(services, "followUps")).toMatchObject([
    { label: "Send the video", dueAt },
  ])
})

test("deleting a follow-up cancels its notification", async () => {
  const { notifier } = await renderWithFollowUps({ dueAt: toTimestamp("2027-01-14T09:00") })
  await openPerson("Dana")
  await press("Send the slides, Tomorrow")

  await press("Delete")

  expect(notifier.pending).toEqual([])
})

test("a failed save keeps the typed label", async () => {
  const services = await renderWithFollowUps()
  await startFollowUp()
  jest.spyOn(console, "warn").mockImplementation(() => {})
  jest.spyOn(services.database, "run").mockRejectedValue(new Error("SQLITE_FULL"))

  await press("Save")

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Label")).toHaveDisplayValue(LABEL)
})

test("the first follow-up leads to the permission step when that was skipped", async () => {
  const services = await createTestServices()
  await seedPerson(services, DANA)
  await renderApp(services)
  await startFollowUp()
  await press("Save")

  await press("Keep private")

  expect(services.notifier.pending.map(({ body }) => body.text)).toContain("A follow-up is due")
})

test("the sheet offers the exact-alarm setting until it is on", async () => {
  const services = await renderWithFollowUps()
  services.notifier.allowsExactAlarms = false
  await leaveAndReturn(services)
  await startFollowUp()

  await press("Allow exact times")
  await leaveAndReturn(services)

  expect(screen.queryByText("This reminder may arrive late.")).toBeNull()
})

test("the tab lists a birthday in the next 30 days", async () => {
  const services = await createNotifyingServices()
  await seedPerson(services, { name: "Teo", birthdayMonth: 2, birthdayDay: 2 })
  await renderApp(services)

  await openTab("Follow-ups")

  expect(screen.getByRole("button", { name: "Teo, 2 February" })).toBeOnTheScreen()
})

test("a follow-up without a time notifies at 09:00 after a change of time zone", async () => {
  setTimeZone("America/Los_Angeles")
  const services = await renderWithFollowUps({ dueAt: toTimestamp("2027-01-20T09:00") })
  setTimeZone("Asia/Tokyo")
  await leaveAndReturn(services)
  await advanceTime()

  expect(await services.notifier.listPending()).toMatchObject([
    { at: toTimestamp("2027-01-20T09:00") },
  ])
})

test.each([
  ["Asia/Tokyo", "America/New_York"],
  ["America/Los_Angeles", "Asia/Tokyo"],
])("an overdue follow-up from %s, snoozed in %s, is due tomorrow at 09:00", async (from, to) => {
  setTimeZone(from)
  const dueAt = toTimestamp("2027-01-10T09:00")
  setTimeZone(to)
  jest.setSystemTime(toTimestamp("2027-01-13T07:00"))
  const services = await renderWithFollowUps({ dueAt })
  await openTab("Follow-ups")

  await press(`Snooze: ${LABEL}`)
  await leaveAndReturn(services)

  expect(await listStored(services, "followUps")).toMatchObject([
    { dueAt: toTimestamp("2027-01-14T09:00") },
  ])
})
