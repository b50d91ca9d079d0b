import type { DevServices } from "../createDevServices"

export function BackupControls(_props: { services: DevServices }) {
  return null
}
