import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task"
import { defineTask } from "expo-task-manager"

import { createBackgroundTaskScheduler } from "./backgroundTaskScheduler"

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))

async function registerTask(task: () => Promise<void>) {
  await createBackgroundTaskScheduler().register(task)
  const [name, executor] = jest.mocked(defineTask).mock.lastCall ?? []
  return { name, execute: executor as () => Promise<unknown> }
}

test("registers the task under the name that it defined", async () => {
  const { name } = await registerTask(async () => {})
  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 60 })
})

test("reports success after the task has run", async () => {
  const task = jest.fn(async () => {})
  const { execute } = await registerTask(task)

  expect(await execute()).toBe(BackgroundTaskResult.Success)
  expect(task).toHaveBeenCalledTimes(1)
})

test("reports a rejected task as failed", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {})
  const { execute } = await registerTask(() => Promise.reject(new Error("SQLITE_BUSY")))

  expect(await execute()).toBe(BackgroundTaskResult.Failed)
})
