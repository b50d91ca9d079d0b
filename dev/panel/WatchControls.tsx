import type { DevServices } from "../createDevServices"

export function WatchControls(_props: { services: DevServices }) {
  return null
}
