import { screen } from "@testing-library/react-native"

import { deletePeople } from "@/lib/people/deletePeople"
import { updateSettings } from "@/lib/settings/store"
import { CAFE_POSITION } from "@test/fakes/FakeLocationProvider"
import { countWatchSlots, listWaitingItems } from "@test/fakes/FakeWatch"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { capturePerson, renderApp, restartApp, simulate } from "@test/support/renderApp"
import { listStored, seedPeople, seedPerson, seedPurchase } from "@test/support/seed"

function listWatchNames({ watchChannel }: TestServices) {
  return watchChannel.watch.state.snapshot?.people.map(person => person.name)
}

async function renderAppWithDana() {
  const services = await createTestServices()
  await seedPerson(services, { name: "Dana" })
  return renderApp(services)
}

test("acceptance 10: a person added on the watch out of range appears once after reconnecting", async () => {
  const services = await renderApp()
  const { watchChannel } = services
  watchChannel.setInRange(false)
  await simulate(() => watchChannel.watch.addPerson("Noor", CAFE_POSITION))
  expect(screen.queryByText("Noor")).toBeNull()

  // The link drops before the acknowledgement, so the watch sends the capture twice.
  await simulate(() => {
    watchChannel.setInRange(true)
    watchChannel.setInRange(false)
  })
  expect(listWaitingItems(watchChannel.watch.state)).toHaveLength(1)
  await simulate(() => watchChannel.setInRange(true))

  expect(screen.getAllByRole("button", { name: /^Noor, Café Lark/ })).toHaveLength(1)
  expect(await listStored(services, "people")).toMatchObject([{ createdOn: "watch" }])
  expect(listWaitingItems(watchChannel.watch.state)).toEqual([])
})

test("a capture received while the app is closed is listed at the next launch", async () => {
  const services = await createTestServices()
  services.watchChannel.watch.addPerson("Noor", CAFE_POSITION)
  await renderApp(services)

  expect(screen.getByRole("button", { name: /^Noor, Café Lark/ })).toBeOnTheScreen()
})

test("a fix that arrives after the save labels the person on both devices", async () => {
  const { watch } = (await renderApp()).watchChannel
  await simulate(() => watch.addPerson("Noor"))
  await simulate(() => watch.attachLocation(CAFE_POSITION))

  expect(screen.getByRole("button", { name: /^Noor, Café Lark/ })).toBeOnTheScreen()
  expect(watch.state.snapshot?.people).toMatchObject([{ name: "Noor", place: "Café Lark" }])
})

test("a retry after a restart does not bring back a deleted person", async () => {
  const services = await renderApp()
  const { watchChannel } = services
  await simulate(() => {
    watchChannel.watch.addPerson("Noor")
    watchChannel.setInRange(false)
  })
  const personIds = (await listStored(services, "people")).map(person => person.id)
  expect(personIds).toHaveLength(1)
  await simulate(() => deletePeople(services, personIds))
  await restartApp(services)
  await simulate(() => watchChannel.setInRange(true))

  expect(screen.queryByText("Noor")).toBeNull()
})

test("a person saved on the phone reaches the watch and uses a free slot there", async () => {
  const services = await renderApp()
  await capturePerson("Dana")

  expect(listWatchNames(services)).toEqual(["Dana"])
  expect(countWatchSlots(services.watchChannel.watch.state)).toBe(2)
})

test("the purchase lifts the limit on the watch", async () => {
  const services = await createTestServices()
  await seedPeople(services, [{ name: "Dana" }, { name: "Teo" }, { name: "Priya" }])
  await renderApp(services)
  expect(countWatchSlots(services.watchChannel.watch.state)).toBe(0)

  await simulate(() => seedPurchase(services))
  expect(countWatchSlots(services.watchChannel.watch.state)).toBe(Infinity)
})

test("the app lock empties the watch's list until the user allows it", async () => {
  const services = await renderAppWithDana()
  await simulate(() => updateSettings(services, { lockEnabled: true }))
  expect(listWatchNames(services)).toEqual([])

  await simulate(() => updateSettings(services, { shareWithWatchWhenLocked: true }))
  expect(listWatchNames(services)).toEqual(["Dana"])
})
