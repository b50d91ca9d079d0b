import type { BackgroundTaskScheduler } from "@/services/backgroundTaskScheduler"

export class FakeBackgroundTaskScheduler implements BackgroundTaskScheduler {}
