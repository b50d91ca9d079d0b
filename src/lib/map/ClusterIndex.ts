import Supercluster, { type PointFeature } from "supercluster"

import type { PersonEntry } from "@/lib/people/entries"
import { hasPin } from "@/lib/places/placeDetails"
import type { Coordinates } from "@/services/locationProvider"
import type { MapCamera } from "@/services/mapProvider"

import { fitCamera, getBounds, MAX_ZOOM, TILE_SIZE, type MapSize } from "./camera"

/** One meeting with a pin. */
export type Pin = Coordinates & { entry: PersonEntry; metAt: number; placeLabel: string | null }

/** What one marker stands for. */
export type Cluster = {
  coordinates: Coordinates
  /** Latest first. */
  pins: [Pin, ...Pin[]]
  /** Each person once, in the order of `pins`. */
  entries: PersonEntry[]
  /** The zoom at which it splits. Null when its pins share one spot, so that no zoom splits it. */
  expansionZoom: number | null
}

type Spot = { pins: Cluster["pins"] }

/** In points: about the width of a typical name marker. */
const CLUSTER_RADIUS = 96
/** Pins are merged on a grid of about 11 m before indexing, which is within GPS error. */
const SPOTS_PER_DEGREE = 10_000
const SPOTS_PER_ROW = 360 * SPOTS_PER_DEGREE + 1
/** A map may report 14.9999 after a move to zoom 15. */
const ZOOM_TOLERANCE = 0.01
/** Markers within this many points of the viewport are kept, so that a short pan shows no gap. */
const VIEWPORT_MARGIN = 120

function listPins(entries: PersonEntry[]) {
  const pins: Pin[] = []
  for (const entry of entries) {
    for (const { place, metAt } of entry.meetings) {
      if (!hasPin(place)) continue
      pins.push({ lat: place.lat, lng: place.lng, entry, metAt, placeLabel: place.label })
    }
  }
  return pins
}

function createSpotFeatures(pins: Pin[]) {
  const features = new Map<number, PointFeature<Spot>>()
  for (const pin of pins) {
    const row = Math.round(pin.lat * SPOTS_PER_DEGREE)
    const key = row * SPOTS_PER_ROW + Math.round(pin.lng * SPOTS_PER_DEGREE)
    const feature = features.get(key)
    if (feature) {
      feature.properties.pins.push(pin)
    } else {
      const geometry = { type: "Point" as const, coordinates: [pin.lng, pin.lat] }
      features.set(key, { type: "Feature", geometry, properties: { pins: [pin] } })
    }
  }
  return [...features.values()]
}

function createCluster(spots: Spot[], center: number[], expansionZoom: number | null): Cluster {
  const pins = spots
    .flatMap(spot => spot.pins)
    .sort((first, second) => second.metAt - first.metAt) as Cluster["pins"]
  const entries = [...new Set(pins.map(pin => pin.entry))]
  // A name belongs where the person was met, not at the centroid of their meetings.
  const { lat, lng } = entries.length > 1 ? { lng: center[0] ?? 0, lat: center[1] ?? 0 } : pins[0]
  return { coordinates: { lat, lng }, pins, entries, expansionZoom }
}

/** The pins of every meeting of `entries`, clustered for each zoom. */
export class ClusterIndex {
  readonly pins: Pin[]
  private readonly supercluster = new Supercluster<Spot, Record<never, never>>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  })
  private readonly clusterCache = new Map<number | Spot, Cluster>()

  constructor(entries: PersonEntry[]) {
    this.pins = listPins(entries)
    this.supercluster.load(createSpotFeatures(this.pins))
  }

  getVisibleClusters(camera: MapCamera, { width, height }: MapSize) {
    const size = { width: width + 2 * VIEWPORT_MARGIN, height: height + 2 * VIEWPORT_MARGIN }
    const zoom = Math.min(Math.floor(camera.zoom + ZOOM_TOLERANCE), MAX_ZOOM)
    return this.supercluster
      .getClusters(getBounds(camera, size), zoom)
      .map(({ properties, geometry }) =>
        this.getCluster(
          "cluster_id" in properties ? properties.cluster_id : properties,
          geometry.coordinates
        )
      )
  }

  private getCluster(source: number | Spot, center: number[]) {
    let cluster = this.clusterCache.get(source)
    if (cluster) return cluster
    if (typeof source === "number") {
      const spots = this.supercluster.getLeaves(source, Infinity).map(leaf => leaf.properties)
      const zoom = this.supercluster.getClusterExpansionZoom(source)
      cluster = createCluster(spots, center, zoom > MAX_ZOOM ? null : zoom)
    } else {
      cluster = createCluster([source], center, null)
    }
    this.clusterCache.set(source, cluster)
    return cluster
  }
}

const indexCache = new WeakMap<PersonEntry[], ClusterIndex>()

/** Builds the index once for each `entries` array, so that returning to the map costs nothing. */
export function getClusterIndex(entries: PersonEntry[]) {
  const index = indexCache.get(entries) ?? new ClusterIndex(entries)
  indexCache.set(entries, index)
  return index
}

/** A camera on `cluster` that is close enough to split it. */
export function getExpansionCamera(cluster: Cluster, size: MapSize): MapCamera {
  const minimumZoom = cluster.expansionZoom ?? MAX_ZOOM
  const camera = fitCamera(cluster.pins, size, MAX_ZOOM)
  return { ...camera, zoom: Math.max(camera.zoom, minimumZoom) }
}
