/** Periodic work while the app is closed. The system decides when it runs, and may never run it. */
export interface BackgroundTaskScheduler {
  /** Call it once, from the entry file. */
  register(task: () => Promise<void>): Promise<void>
}
