import { useEffect, useRef, useState } from "react"

import { hideToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { restoreBackup, type RestoreMode } from "@/lib/backup/restoreBackup"
import { discardBackup, stageBackup, type StagedBackup } from "@/lib/backup/stageBackup"

import { useTask } from "./useTask"

type RestoreStep =
  | { name: "intro" | "done" }
  | { name: "preview" | "applying"; backup: StagedBackup }
  | { name: "failure"; error: unknown }

/** The steps of a restore. Leaving before the last one deletes what was staged. */
export function useRestoreFlow() {
  const services = useServices()
  const { progress, runTask, cancelTask } = useTask()
  const [step, setStep] = useState<RestoreStep>({ name: "intro" })
  /** The backup that has been neither restored nor discarded. */
  const stagedBackupRef = useRef<StagedBackup | null>(null)

  useEffect(
    () => () => {
      if (stagedBackupRef.current) void discardBackup(services, stagedBackupRef.current)
    },
    [services]
  )

  function showFailure(error: unknown) {
    console.warn("Failed to restore a backup", error)
    setStep({ name: "failure", error })
  }

  function chooseFile() {
    void runTask(async task => {
      const file = await services.documentTransfer.pickFile()
      if (!file) return
      const backup = await stageBackup(services, file, task)
      stagedBackupRef.current = backup
      setStep({ name: "preview", backup })
    }, showFailure)
  }

  function applyBackup(mode: RestoreMode) {
    const backup = stagedBackupRef.current
    if (!backup) return
    stagedBackupRef.current = null
    // A restore ends any offer of Undo.
    hideToast()
    setStep({ name: "applying", backup })
    restoreBackup(services, backup, mode).then(() => setStep({ name: "done" }), showFailure)
  }

  return { step, progress, chooseFile, cancelReading: cancelTask, applyBackup }
}
