import type { DevServices } from "../createDevServices"

export function CueControls(_props: { services: DevServices }) {
  return null
}
