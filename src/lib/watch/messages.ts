// The messages of docs/watch-protocol.md.
import { number, object, string, type InferType } from "yup"

import type { Language } from "@/lib/i18n"
import { personDetailsSchema } from "@/lib/people/schema"
import { placeSchema } from "@/lib/places/schema"
import { idSchema, timestampSchema } from "@/lib/records/fieldSchemas"
import type { Hue } from "@/lib/theme/hues"

export const PROTOCOL_VERSION = 1

const locationSchema = placeSchema.pick(["lat", "lng", "accuracyM"])

const captureSchema = personDetailsSchema.pick(["name"]).shape({
  id: idSchema,
  metAt: timestampSchema,
  updatedAt: timestampSchema,
  location: locationSchema
    .test("hasPin", "${path} needs lat and lng", location => {
      return !location || (typeof location.lat === "number" && typeof location.lng === "number")
    })
    .nullable()
    .optional(),
})

const captureMessageSchema = object({
  version: number().oneOf([PROTOCOL_VERSION]).required(),
  type: string().oneOf(["capture"]).required(),
  person: captureSchema.required(),
}).required()

/** One revision of a person added on the watch. */
export type Capture = InferType<typeof captureSchema>

/** The phone has stored the capture `id`, up to the revision `updatedAt`. */
export type Ack = { id: string; updatedAt: number }

export type SnapshotPerson = {
  id: string
  name: string
  hook: string | null
  place: string | null
  metAt: number
  hue: Hue
}

export type Snapshot = {
  version: typeof PROTOCOL_VERSION
  type: "snapshot"
  launchId: string
  /** Orders the snapshots that have the same `launchId`. */
  sequence: number
  /** Null when the number of people is unlimited. */
  freeSlots: number | null
  /** Null to follow the watch's own language. */
  language: Language | null
  isListHidden: boolean
  acks: Ack[]
  people: SnapshotPerson[]
}

/** Validates without coercion. Throws a `SyntaxError` or a `ValidationError`. */
export function parseCaptureMessage(messageJson: string): Capture {
  return captureMessageSchema.validateSync(JSON.parse(messageJson), { strict: true }).person
}
