import type { MapProvider } from "@/services/mapProvider"

import { FakeMapView } from "./FakeMapView"

export class FakeMapProvider implements MapProvider {
  isAvailable = true
  readonly MapView = FakeMapView
}
