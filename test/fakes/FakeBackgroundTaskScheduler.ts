import type { BackgroundTaskScheduler } from "@/services/backgroundTaskScheduler"

export class FakeBackgroundTaskScheduler implements BackgroundTaskScheduler {
  private task: (() => Promise<void>) | null = null

  async register(task: () => Promise<void>) {
    this.task = task
  }

  /** Runs the registered task, as the system does periodically. */
  async runTask() {
    if (!this.task) throw new Error("No background task is registered")
    await this.task()
  }
}
