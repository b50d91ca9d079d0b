import type { NewPerson } from "@/lib/people/addPeople"

import { createTestServices, type TestServices } from "./createTestServices"
import { openPerson, renderApp } from "./renderApp"
import { listStored, seedPerson } from "./seed"

/** Launches the app with one person, whose image files exist, and opens their screen. */
export async function openSeededPerson(person: NewPerson = { name: "Dana" }) {
  const services = await createTestServices()
  for (const fileName of [person.photoUri, person.sketchUri]) {
    if (fileName) await services.imageStore.writeBase64(fileName, btoa(fileName))
  }
  await seedPerson(services, person)
  await renderApp(services)
  await openPerson(person.name)
  return services
}

export async function getOnlyPerson(services: TestServices) {
  const [person, ...otherPeople] = await listStored(services, "people")
  if (!person || otherPeople.length > 0) throw new Error("Expected exactly one stored person")
  return person
}
