/** How the caller follows and cancels a backup, a restore or a PDF export. */
export type TaskOptions = {
  signal: AbortSignal
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void
}

/** Maps the progress of one step to the range from `start` to `end` of the whole task. */
export function scaleProgress(task: TaskOptions, start: number, end: number): TaskOptions {
  return { ...task, onProgress: fraction => task.onProgress(start + fraction * (end - start)) }
}
