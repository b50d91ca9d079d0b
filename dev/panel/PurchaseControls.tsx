import type { DevServices } from "../createDevServices"
import { PanelButton, PanelChoice, PanelSection } from "./parts"

export function PurchaseControls({ services: { billing } }: { services: DevServices }) {
  return (
    <>
      <PanelChoice
        title="App store"
        options={{ Available: true, Unavailable: false }}
        getValue={() => billing.isAvailable}
        setValue={isAvailable => Object.assign(billing, { isAvailable })}
      />
      <PanelChoice
        title="Outcome of Buy"
        options={{
          Success: "success",
          Cancelled: "cancelled",
          Pending: "pending",
          Failed: "failed",
        }}
        getValue={() => billing.buyOutcome}
        setValue={buyOutcome => Object.assign(billing, { buyOutcome })}
      />
      <PanelChoice
        title="Outcome of Restore purchase"
        options={{ Success: "success", Cancelled: "cancelled", Failed: "failed" }}
        getValue={() => billing.restoreOutcome}
        setValue={restoreOutcome => Object.assign(billing, { restoreOutcome })}
      />
      <PanelSection title="In the app store">
        <PanelButton label="Approve the purchase" onPress={() => billing.setState("purchased")} />
        <PanelButton label="Refund" onPress={() => billing.setState("none")} />
        <PanelButton
          label="Buy on another device"
          onPress={() => Object.assign(billing, { state: "purchased" })}
        />
      </PanelSection>
    </>
  )
}
