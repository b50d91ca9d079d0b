import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task"
import { defineTask } from "expo-task-manager"

import type { BackgroundTaskScheduler } from "@/services/backgroundTaskScheduler"

const TASK_NAME = "refresh"
const MINIMUM_INTERVAL_MIN = 60

export function createBackgroundTaskScheduler(): BackgroundTaskScheduler {
  return {
    register(task) {
      defineTask(TASK_NAME, async () => {
        try {
          await task()
          return BackgroundTaskResult.Success
        } catch (error) {
          console.warn(`Background task ${TASK_NAME} failed`, error)
          return BackgroundTaskResult.Failed
        }
      })
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN })
    },
  }
}
