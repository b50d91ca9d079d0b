import type { BackgroundTaskScheduler } from "@/services/backgroundTaskScheduler"

export class FakeBackgroundTaskScheduler implements BackgroundTaskScheduler {
  private task: (() => Promise<void>) | null = null

  async register(task: () => Promise<void>) {
    this.task = task
  }

  /** What the system does from time to time. */
  async runTask() {
    if (!this.task) throw new Error("No background task is registered")
    await this.task()
  }
}
