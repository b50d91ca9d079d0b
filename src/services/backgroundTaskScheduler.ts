export interface BackgroundTaskScheduler {}
