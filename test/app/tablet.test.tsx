import { screen } from "@testing-library/react-native"
import { Dimensions } from "react-native"

import { createTestServices } from "@test/support/createTestServices"
import { capturePerson, openPerson, renderApp, simulate, typeInto } from "@test/support/renderApp"
import { listStored, seedPeople } from "@test/support/seed"

function setWindowWidth(width) {
  Dimensions.set({ window: { width, height: 1024, scale: 2, fontScale: 1 } })
}

async function renderAtWidth(width) {
  setWindowWidth(width)
  const services = await createTestServices()
  services.host.deviceType = "tablet"
  await seedPeople(services, [
    { name: "Ana", note: "Keeps bees", metAt: Date.now() },
    { name: "Ben", note: "Builds kayaks", metAt: Date.now() - 1000 },
  ])
  return renderApp(services)
}

test("from 768 pt the latest person is shown beside the list", async () => {
  await renderAtWidth(768)

  expect(screen.getByText("Keeps bees")).toBeOnTheScreen()
})

test("below 768 pt only the list is shown", async () => {
  await renderAtWidth(767)

  expect(screen.queryByText("Keeps bees")).toBeNull()
})

test("choosing a person keeps the list on screen", async () => {
  await renderAtWidth(1024)
  await openPerson("Ben")

  expect(screen.getByText("Builds kayaks")).toBeOnTheScreen()
  expect(screen.getByLabelText("Search")).toBeOnTheScreen()
})

test("entering split view keeps the search", async () => {
  await renderAtWidth(1024)
  await typeInto("Search", "kayaks")
  await simulate(() => setWindowWidth(500))

  expect(screen.getByLabelText("Search")).toHaveDisplayValue("kayaks")
})

test("a person saved on a tablet is marked as created there", async () => {
  const services = await renderAtWidth(1024)
  await capturePerson("Dana")

  expect((await listStored(services, "people")).at(-1)).toMatchObject({
    name: "Dana",
    createdOn: "tablet",
  })
})
