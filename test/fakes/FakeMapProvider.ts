import type { MapProvider } from "@/services/mapProvider"

export class FakeMapProvider implements MapProvider {}
