import { useEffect, useState, type ReactNode } from "react"

import { useServices } from "@/hooks/useServices"
import { NewerDatabaseError } from "@/lib/database/connection"
import { startApp } from "@/lib/launch/startApp"
import { loadAllRecords } from "@/lib/records/load"

import { FailureNotice } from "./FailureNotice"

type StartupStatus = "starting" | "ready" | "database" | "newerDatabase"

/** Leaves the splash screen up until the first page is loaded, then loads the rest behind it. */
export function StartupGate({ children }: { children: ReactNode }) {
  const services = useServices()
  const [status, setStatus] = useState<StartupStatus>("starting")

  useEffect(() => {
    function handleError(error: unknown) {
      console.warn("Startup failed", error)
      setStatus(error instanceof NewerDatabaseError ? "newerDatabase" : "database")
    }

    if (status === "starting") startApp(services).then(() => setStatus("ready"), handleError)
    if (status === "ready") {
      services.host.hideSplashScreen()
      loadAllRecords(services).catch(handleError)
    }
  }, [services, status])

  if (status === "starting") return null
  if (status === "ready") return children
  return <FailureNotice kind={status} onRetry={() => setStatus("starting")} />
}
