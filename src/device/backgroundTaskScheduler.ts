import type { BackgroundTaskScheduler } from "@/services/backgroundTaskScheduler"

export function createBackgroundTaskScheduler(): BackgroundTaskScheduler {
  throw new Error("Not implemented")
}
