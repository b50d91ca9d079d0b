import { createFakeServices } from "@test/fakes/createFakeServices"
import { FakeDatabase } from "@test/fakes/FakeDatabase"
import { FakeKeyValueStore } from "@test/fakes/FakeKeyValueStore"

/** The services of a fresh install. */
export async function createTestServices() {
  return {
    ...createFakeServices(),
    database: await FakeDatabase.open(),
    keyValueStore: new FakeKeyValueStore(),
  }
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>
