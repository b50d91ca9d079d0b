import { useLockStore } from "@/lib/lock/store"
import type { Services } from "@/services"
import type { OutgoingFile } from "@/services/documentTransfer"

import type { TaskOptions } from "./task"

/** Also resolves when `signal` aborts. */
function waitUntilVisible({ appState }: Services, signal: AbortSignal) {
  return new Promise<void>(resolve => {
    const unsubscribers = [
      appState.subscribe(checkVisibility),
      useLockStore.subscribe(checkVisibility),
    ]
    signal.addEventListener("abort", checkVisibility)
    checkVisibility()

    function checkVisibility() {
      const isVisible = appState.getStatus() === "active" && !useLockStore.getState().isLocked
      if (!isVisible && !signal.aborted) return
      for (const unsubscribe of unsubscribers) unsubscribe()
      signal.removeEventListener("abort", checkVisibility)
      resolve()
    }
  })
}

/**
 * Opens the share sheet once the app is active and unlocked. The system draws the sheet above the
 * lock gate, where it would hand the notebook to whoever holds the device.
 */
export async function shareFile(services: Services, file: OutgoingFile, task: TaskOptions) {
  task.onProgress(1)
  await waitUntilVisible(services, task.signal)
  task.signal.throwIfAborted()
  await file.share()
}
