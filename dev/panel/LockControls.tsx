import type { DevServices } from "../createDevServices"

export function LockControls(_props: { services: DevServices }) {
  return null
}
