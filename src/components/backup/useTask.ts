import { useEffect, useRef, useState } from "react"

import type { TaskOptions } from "@/lib/backup/task"

/** Runs one cancellable task at a time, and cancels it on unmount. */
export function useTask() {
  const controllerRef = useRef<AbortController | null>(null)
  /** From 0 to 1, or null while no task runs. */
  const [progress, setProgress] = useState<number | null>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function cancelTask() {
    controllerRef.current?.abort()
    controllerRef.current = null
    setProgress(null)
  }

  /** Does nothing while a task runs. `onError` is not called for a cancelled task. */
  async function runTask(
    task: (options: TaskOptions) => Promise<void>,
    onError: (error: unknown) => void
  ) {
    if (controllerRef.current) return
    const controller = new AbortController()
    const { signal } = controller
    controllerRef.current = controller
    setProgress(0)

    function onProgress(fraction: number) {
      // Whole percentages limit a task to 100 renders.
      if (!signal.aborted) setProgress(Math.floor(fraction * 100) / 100)
    }

    await task({ signal, onProgress }).catch((error: unknown) => {
      if (!signal.aborted) onError(error)
    })
    if (signal.aborted) return
    controllerRef.current = null
    setProgress(null)
  }

  return { progress, runTask, cancelTask }
}
