import type { DevServices } from "../createDevServices"

export function PurchaseControls(_props: { services: DevServices }) {
  return null
}
