import { processNativeEvents } from "@/lib/launch/processNativeEvents"
import { deletePeople } from "@/lib/people/deletePeople"
import { updatePerson } from "@/lib/people/updatePerson"
import { readRecords, writeRecords } from "@/lib/records/access"
import { registerBackgroundHandlers } from "@/lib/reminders/registerBackgroundHandlers"
import { updateSettings } from "@/lib/settings/store"
import { resetAllStores } from "@test/setup/resetAllStores"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import {
  listStored,
  listStoredNames,
  seedPeople,
  seedPerson,
  seedPurchase,
} from "@test/support/seed"
import { getPublishedSnapshot, receiveFromWatch } from "@test/support/watch"

import secondRevision from "../../../modules/watch-channel/fixtures/capture-with-location.json"
import firstRevision from "../../../modules/watch-channel/fixtures/capture-without-location.json"
import { MAX_ACK_COUNT } from "./acks"
import { listInvalidMessages, MAX_INVALID_MESSAGE_COUNT } from "./invalidMessages"

const { id, name, metAt, updatedAt, location } = secondRevision.person

let services: TestServices

beforeEach(async () => {
  services = await createTestServices()
  // Offline, a pin stays as the watch sent it.
  services.network.setOnline(false)
})

function createMessage(changes: object) {
  return { ...firstRevision, person: { ...firstRevision.person, ...changes } }
}

function receiveInBackgroundLaunch(message: object) {
  resetAllStores()
  services.watchChannel.receiveMessage(JSON.stringify(message))
  registerBackgroundHandlers(services)
  return services.backgroundTasks.runTask()
}

function renameOnPhone(time: number) {
  services.clock.setNow(time)
  return updatePerson(services, id, { name: "Inés R." })
}

describe("a new capture", () => {
  test("becomes a person with the watch's id, time and pin", async () => {
    await receiveFromWatch(services, secondRevision)

    expect(await listStored(services, "people")).toMatchObject([
      { id, name, metAt, updatedAt, createdOn: "watch" },
    ])
    expect(await listStored(services, "places")).toMatchObject([location])
  })

  test("is kept above the free limit and beside a namesake", async () => {
    await seedPeople(services, [{ name }, { name: "Teo" }, { name: "Dana" }])
    await receiveFromWatch(services, firstRevision)

    expect(await listStoredNames(services)).toEqual([name, "Teo", "Dana", name])
  })

  test("gets the stored default reminders in a background launch", async () => {
    await updateSettings(services, { defaultOffsetsMin: [30], defaultMode: "show" })
    await receiveInBackgroundLaunch(firstRevision)

    expect(await listStored(services, "reminderPlans")).toMatchObject([
      { personId: id, offsetsMin: [30], mode: "show" },
    ])
  })

  test("is answered with the stored lock and entitlement in a background launch", async () => {
    await updateSettings(services, { lockEnabled: true })
    await seedPurchase(services)
    await receiveInBackgroundLaunch(firstRevision)

    expect(getPublishedSnapshot(services)).toMatchObject({ people: [], freeSlots: null })
  })

  test("does not duplicate a person from a restored backup", async () => {
    await seedPerson(services, { id, name: "Restored", updatedAt: updatedAt + 1 })
    await receiveFromWatch(services, firstRevision)

    expect(await listStoredNames(services)).toEqual(["Restored"])
  })
})

describe("revisions", () => {
  test.each([
    ["in order", [firstRevision, secondRevision]],
    ["in reverse order", [secondRevision, firstRevision]],
  ])("received %s leave the later one stored and acknowledged", async (_order, messages) => {
    await receiveFromWatch(services, ...messages)

    expect(await listStored(services, "people")).toMatchObject([{ updatedAt }])
    expect(await listStored(services, "places")).toMatchObject([location])
    expect(getPublishedSnapshot(services)?.acks).toEqual([{ id, updatedAt }])
  })

  test("a later edit on the phone wins, and the pin is still added", async () => {
    await receiveFromWatch(services, firstRevision)
    await renameOnPhone(updatedAt + 1000)
    await receiveFromWatch(services, secondRevision)

    expect(await listStoredNames(services)).toEqual(["Inés R."])
    expect(await listStored(services, "places")).toMatchObject([location])
  })

  test("a later revision wins over an earlier edit on the phone", async () => {
    await receiveFromWatch(services, firstRevision)
    await renameOnPhone(updatedAt - 3000)
    await receiveFromWatch(services, secondRevision)

    expect(await listStoredNames(services)).toEqual([name])
  })

  test("a retry keeps an edit although the watch's clock is ahead", async () => {
    await receiveFromWatch(services, firstRevision)
    await renameOnPhone(metAt - 60_000)
    await receiveFromWatch(services, firstRevision)

    expect(await listStoredNames(services)).toEqual(["Inés R."])
  })

  test.each([
    ["deleting the person", () => deletePeople(services, [id])],
    ["deleting all records", () => writeRecords(services, writer => writer.removeAll())],
  ])("after %s, no revision restores them", async (_description, deleteRecords) => {
    await receiveFromWatch(services, firstRevision)
    await deleteRecords()
    await receiveFromWatch(services, firstRevision, secondRevision)

    expect(await listStoredNames(services)).toEqual([])
    expect(getPublishedSnapshot(services)?.acks).toEqual([{ id, updatedAt }])
  })
})

describe("acknowledgement", () => {
  test("waits for a successful commit", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {})
    await listStoredNames(services)
    services.database.shouldFail = sql => sql === "COMMIT"
    await receiveFromWatch(services, firstRevision)
    expect(getPublishedSnapshot(services)).toBeNull()

    services.database.shouldFail = () => false
    await processNativeEvents(services)
    expect(await listStoredNames(services)).toEqual([name])
    expect(getPublishedSnapshot(services)?.acks).toEqual([{ id, updatedAt: metAt }])
  })

  test("is repeated for a retry whose entry had left the bounded list", async () => {
    const otherMessages = Array.from({ length: MAX_ACK_COUNT }, (_, index) =>
      createMessage({ id: `other-${index}` })
    )
    await receiveFromWatch(services, firstRevision, ...otherMessages)
    expect(getPublishedSnapshot(services)?.acks).not.toContainEqual({ id, updatedAt: metAt })

    await receiveFromWatch(services, firstRevision)
    expect(getPublishedSnapshot(services)?.acks).toContainEqual({ id, updatedAt: metAt })
  })
})

describe("an invalid message", () => {
  const newerMessage = { ...createMessage({ id: "newer" }), version: 2 }

  test("is stored once with its reason, and leaves the queue", async () => {
    await receiveFromWatch(services, newerMessage, newerMessage)

    expect(await readRecords(services, listInvalidMessages)).toMatchObject([
      { payload: JSON.stringify(newerMessage), reason: expect.stringContaining("version") },
    ])
    expect(services.nativeEvents.events).toEqual([])
  })

  test("is not acknowledged and does not block a later message", async () => {
    await receiveFromWatch(services, "{", newerMessage, firstRevision)

    expect(getPublishedSnapshot(services)?.acks).toEqual([{ id, updatedAt: metAt }])
  })

  test("replaces the oldest one once the list is full", async () => {
    const payloads = Array.from({ length: MAX_INVALID_MESSAGE_COUNT + 1 }, (_, index) => `${index}`)
    await receiveFromWatch(services, ...payloads)

    const messages = await readRecords(services, listInvalidMessages)
    expect(messages.map(message => message.payload)).toEqual(payloads.slice(1).reverse())
  })
})
