import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/time/durations"
import { CAFE_POSITION } from "@test/fakes/FakeLocationProvider"

import type { DevServices } from "../createDevServices"
import { SAMPLE_PLACES } from "../samples/samplePlaces"
import { PanelButton, PanelChoice, PanelSection } from "./parts"
import { PermissionChoice } from "./PermissionChoice"

const CLOCK_STEPS = {
  "+1 minute": MINUTE_MS,
  "+1 hour": HOUR_MS,
  "+1 day": DAY_MS,
  "+1 week": 7 * DAY_MS,
}

const POSITIONS = {
  Café: SAMPLE_PLACES.cafe,
  Conference: SAMPLE_PLACES.conference,
  Porto: SAMPLE_PLACES.porto,
  "No fix": null,
}

export function DeviceControls({ services }: { services: DevServices }) {
  const { clock, appState, links, location, placeLabeler, network } = services

  function leaveAndReturn(durationMs: number) {
    appState.setStatus("background")
    clock.advance(durationMs)
    appState.setStatus("active")
  }

  function moveTo(place: (typeof POSITIONS)[keyof typeof POSITIONS]) {
    const position = place && { ...CAFE_POSITION, lat: place.lat, lng: place.lng }
    Object.assign(location, { position })
    Object.assign(placeLabeler, {
      result: place && { label: place.label, locality: place.locality, country: place.country },
    })
  }

  return (
    <>
      <PanelSection title="Clock">
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <PanelButton key={label} label={label} onPress={() => clock.advance(durationMs)} />
        ))}
      </PanelSection>
      <PanelSection title="App">
        <PanelButton label="Leave and return" onPress={() => leaveAndReturn(0)} />
        <PanelButton label="Leave for 2 minutes" onPress={() => leaveAndReturn(2 * MINUTE_MS)} />
        <PanelButton label="Tap the widget" onPress={() => links.openUrl("namepeg://capture")} />
      </PanelSection>
      <PermissionChoice title="Location permission" permission={location.permission} />
      <PanelChoice
        title="Position"
        options={POSITIONS}
        getValue={() =>
          Object.values(POSITIONS).find(place => place?.lat === location.position?.lat) ?? null
        }
        setValue={moveTo}
      />
      <PanelChoice
        title="Time to a fix"
        options={{ Instant: 0, "3 s": 3000, "15 s": 15_000 }}
        getValue={() => location.fixDelayMs}
        setValue={fixDelayMs => Object.assign(location, { fixDelayMs })}
      />
      <PanelChoice
        title="Connectivity"
        options={{ Online: true, Offline: false }}
        getValue={() => network.isConnected}
        setValue={isOnline => {
          Object.assign(placeLabeler, { shouldFail: !isOnline })
          network.setOnline(isOnline)
        }}
      />
    </>
  )
}
