import type { DevServices } from "../createDevServices"

export function NotificationControls(_props: { services: DevServices }) {
  return null
}
