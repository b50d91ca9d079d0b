import { withTimeout } from "es-toolkit/promise/withTimeout"

import type { Services } from "@/services"
import type { Position } from "@/services/locationProvider"

const FIX_TIMEOUT_MS = 15_000

/** Gets a fix that the user asked for, prompting for permission if it is undetermined. */
export async function requestPosition({
  location,
}: Services): Promise<Position | "denied" | "failed"> {
  try {
    if ((await location.requestPermission()) !== "granted") return "denied"
    return await withTimeout(() => location.getCurrentPosition(), FIX_TIMEOUT_MS)
  } catch {
    return "failed"
  }
}
