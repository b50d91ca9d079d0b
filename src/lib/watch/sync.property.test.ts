import fc from "fast-check"

import { processNativeEvents } from "@/lib/launch/processNativeEvents"
import { deletePeople } from "@/lib/people/deletePeople"
import { writeRecords } from "@/lib/records/access"
import { FakeDatabase } from "@test/fakes/FakeDatabase"
import { CAFE_POSITION } from "@test/fakes/FakeLocationProvider"
import { FakeWatch } from "@test/fakes/FakeWatch"
import { resetAllStores } from "@test/setup/resetAllStores"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { listStored } from "@test/support/seed"

import { publishSnapshot } from "./publishSnapshot"

type Packet = { destination: "phone" | "watch"; json: string }

/** A phone, a watch, and the packets in flight between them. */
class Simulation {
  readonly capturedIds: string[] = []
  readonly deletedIds = new Set<string>()
  readonly packets: Packet[] = []
  watch: FakeWatch

  constructor(readonly services: TestServices) {
    services.network.setOnline(false)
    services.watchChannel.publishSnapshot = async json => {
      this.packets.push({ destination: "watch", json })
    }
    this.watch = this.launchWatch()
  }

  launchWatch() {
    const sendMessage = (json: string) => this.packets.push({ destination: "phone", json }) > 0
    return new FakeWatch(this.services.clock, sendMessage, this.watch?.state)
  }

  takePacket(index: number) {
    return this.packets.splice(index % this.packets.length, 1)[0]
  }

  deliverPacket(packet: Packet | undefined) {
    if (packet?.destination === "phone") this.services.watchChannel.receiveMessage(packet.json)
    if (packet?.destination === "watch") this.watch.receiveSnapshot(packet.json)
  }

  async restartPhone() {
    this.services.database = await FakeDatabase.open(this.services.database.exportBytes())
    resetAllStores()
  }

  async listStoredIds() {
    return (await listStored(this.services, "people")).map(person => person.id)
  }
}

type Step = (simulation: Simulation, index: number) => unknown

const STEPS = {
  // Equal names, so that only the id can tell two people apart.
  capture: ({ watch, capturedIds }) => capturedIds.push(watch.addPerson("Sam")),
  attachLocation: ({ watch }) => watch.attachLocation(CAFE_POSITION),
  retry: ({ watch }) => watch.sendOutbox(),
  advanceClock: ({ services }, index) => services.clock.advance(index * 1000),
  deliver: (simulation, index) => simulation.deliverPacket(simulation.takePacket(index)),
  deliverCopy: (simulation, index) =>
    simulation.deliverPacket(simulation.packets[index % simulation.packets.length]),
  drop: (simulation, index) => simulation.takePacket(index),
  processQueue: ({ services }) => processNativeEvents(services),
  restartPhone: simulation => simulation.restartPhone(),
  restartWatch(simulation) {
    simulation.watch = simulation.launchWatch()
    simulation.watch.sendOutbox()
  },
  async crashBeforeCommit(simulation) {
    const { services } = simulation
    services.database.shouldFail = sql => sql === "COMMIT"
    await processNativeEvents(services)
    await simulation.restartPhone()
  },
  async crashBeforeDequeue(simulation) {
    const { nativeEvents } = simulation.services
    const queuedEvents = nativeEvents.events
    await processNativeEvents(simulation.services)
    nativeEvents.events = queuedEvents
    await simulation.restartPhone()
  },
  async deletePerson(simulation, index) {
    const storedIds = await simulation.listStoredIds()
    const id = storedIds[index % storedIds.length]
    if (!id) return
    await deletePeople(simulation.services, [id])
    simulation.deletedIds.add(id)
  },
  async deleteAll(simulation) {
    for (const id of await simulation.listStoredIds()) simulation.deletedIds.add(id)
    await writeRecords(simulation.services, writer => writer.removeAll())
  },
} satisfies Record<string, Step>

type StepName = keyof typeof STEPS

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.oneof(
      fc.constantFrom(...(Object.keys(STEPS) as StepName[])),
      // Extra weight for the steps without which no person reaches the phone.
      fc.constantFrom<StepName>("capture", "deliver", "deliverCopy", "processQueue")
    ),
    fc.nat(60)
  ),
  { maxLength: 60, size: "max" }
)

async function expectNoLossOrRestoration(simulation: Simulation) {
  const storedIds = await simulation.listStoredIds()
  const pendingIds = simulation.watch.state.outbox
    .filter(item => item.state !== "acked")
    .map(item => item.capture.id)
  const expectedIds = simulation.capturedIds.filter(id => !simulation.deletedIds.has(id))
  expect([...storedIds, ...pendingIds]).toEqual(expect.arrayContaining(expectedIds))
  expect(storedIds.filter(id => simulation.deletedIds.has(id))).toEqual([])
}

/** The link becomes reliable: one retry, then every packet arrives. */
async function completeSync(simulation: Simulation) {
  const deliverAll = () =>
    simulation.packets.splice(0).forEach(simulation.deliverPacket, simulation)
  simulation.watch.sendOutbox()
  deliverAll()
  await processNativeEvents(simulation.services)
  await publishSnapshot(simulation.services)
  deliverAll()
}

test("each person arrives exactly once and a deleted one never returns", async () => {
  // `crashBeforeCommit` makes the queue log each failed event.
  jest.spyOn(console, "warn").mockImplementation(() => {})

  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    resetAllStores()
    const simulation = new Simulation(await createTestServices())
    for (const [stepName, index] of steps) {
      await STEPS[stepName](simulation, index)
      await expectNoLossOrRestoration(simulation)
    }
    await completeSync(simulation)

    const { services, watch, capturedIds, deletedIds } = simulation
    const expectedIds = capturedIds.filter(id => !deletedIds.has(id)).sort()
    const plans = await listStored(services, "reminderPlans")
    expect((await simulation.listStoredIds()).sort()).toEqual(expectedIds)
    expect(plans.map(plan => plan.personId).sort()).toEqual(expectedIds)
    expect(await listStored(services, "places")).toHaveLength(expectedIds.length)
    expect(watch.state.snapshot?.people.map(person => person.id).sort()).toEqual(expectedIds)
    expect(watch.state.outbox.filter(item => item.state !== "acked")).toEqual([])
  })

  await fc.assert(property, { seed: 20270113, numRuns: 100 })
})
