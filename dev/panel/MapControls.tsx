import type { DevServices } from "../createDevServices"
import { PanelChoice } from "./parts"

export function MapControls({ services: { maps } }: { services: DevServices }) {
  return (
    <PanelChoice
      title="Map key (applies when a map next opens)"
      options={{ Present: true, Missing: false }}
      getValue={() => maps.isAvailable}
      setValue={isAvailable => Object.assign(maps, { isAvailable })}
    />
  )
}
