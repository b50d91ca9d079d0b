import { createTestServices } from "@test/support/createTestServices"
import { seedPerson } from "@test/support/seed"

import { cleanUpImages } from "./cleanUpImages"

test("removes the files that nothing refers to", async () => {
  const services = await createTestServices()
  await services.imageStore.writeBase64("orphan.jpg", "")
  await services.imageStore.writeBase64("dana.png", "")
  await seedPerson(services, { name: "Dana", sketchUri: "dana.png" })
  await cleanUpImages(services)

  expect(await services.imageStore.list()).toEqual(["dana.png"])
})

test("keeps a file that is written while it runs", async () => {
  const services = await createTestServices()
  await services.imageStore.writeBase64("orphan.jpg", "")
  const cleanup = cleanUpImages(services)
  await services.imageStore.writeBase64("restoring.jpg", "")
  await cleanup

  expect(await services.imageStore.list()).toEqual(["restoring.jpg"])
})

test("runs once per process", async () => {
  const services = await createTestServices()
  await cleanUpImages(services)
  await services.imageStore.writeBase64("restoring.jpg", "")
  await cleanUpImages(services)

  expect(await services.imageStore.list()).toEqual(["restoring.jpg"])
})

test("removes temporary files", async () => {
  const services = await createTestServices()
  services.imageStore.hasTemporaryFiles = true
  await cleanUpImages(services)

  expect(services.imageStore.hasTemporaryFiles).toBe(false)
})
