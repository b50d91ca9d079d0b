import type { DevServices } from "../createDevServices"

export function MapControls(_props: { services: DevServices }) {
  return null
}
