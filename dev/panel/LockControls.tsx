import type { DevServices } from "../createDevServices"
import { PanelChoice } from "./parts"

export function LockControls({ services: { authenticator } }: { services: DevServices }) {
  return (
    <PanelChoice
      title="Result of the biometric prompt"
      options={{
        Success: "success",
        Cancelled: "cancelled",
        Failed: "failed",
        "No passcode": "noPasscode",
      }}
      getValue={() => authenticator.result}
      setValue={result => Object.assign(authenticator, { result })}
    />
  )
}
