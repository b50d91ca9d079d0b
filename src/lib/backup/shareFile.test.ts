import { delay } from "es-toolkit/promise"

import { useLockStore } from "@/lib/lock/store"
import { SILENT_TASK } from "@test/fixtures/backups"
import { createTestServices } from "@test/support/createTestServices"

import { shareFile } from "./shareFile"

const createFile = () => ({ share: jest.fn(), remove: jest.fn() })

test("waits until the app is unlocked", async () => {
  const file = createFile()
  useLockStore.setState({ isLocked: true })
  const sharing = shareFile(await createTestServices(), file, SILENT_TASK)
  await delay(0)
  expect(file.share).not.toHaveBeenCalled()

  useLockStore.setState({ isLocked: false })
  await sharing
  expect(file.share).toHaveBeenCalledTimes(1)
})

test("waits until the app is active", async () => {
  const file = createFile()
  const services = await createTestServices()
  services.appState.setStatus("background")
  const sharing = shareFile(services, file, SILENT_TASK)
  await delay(0)
  expect(file.share).not.toHaveBeenCalled()

  services.appState.setStatus("active")
  await sharing
  expect(file.share).toHaveBeenCalledTimes(1)
})

test("stops waiting when it is cancelled", async () => {
  const controller = new AbortController()
  useLockStore.setState({ isLocked: true })
  const task = { ...SILENT_TASK, signal: controller.signal }
  const sharing = shareFile(await createTestServices(), createFile(), task)
  controller.abort()
  await expect(sharing).rejects.toMatchObject({ name: "AbortError" })
})
