import { withTimeout } from "es-toolkit/promise/withTimeout"
import type Svg from "react-native-svg"

export const EXPORT_TIMEOUT_MS = 5000

/** Resolves to base64. On iOS, `toDataURL` can pass undefined or never call back. */
export async function exportPng(svg: Svg | null) {
  const base64 = await withTimeout(
    () => new Promise<string | undefined>(resolve => svg?.toDataURL(resolve)),
    EXPORT_TIMEOUT_MS
  )
  if (!base64) throw new Error("Svg.toDataURL returned no data")
  return base64
}
