import { create } from "zustand"

import type { PlaceDetails } from "@/lib/places/placeDetails"
import { readRecords } from "@/lib/records/access"
import type { Services } from "@/services"

import type { CaptureValues } from "./form"

export type Draft = {
  /** Becomes the person's id, so that a draft is saved at most once. */
  id: string
  metAt: number
  place: PlaceDetails
  values: CaptureValues
}

const STORAGE_KEY = "drafts"

/** Unsaved captures, oldest first. */
export const useDraftStore = create<{ drafts: Draft[] }>(() => ({ drafts: [] }))

export async function loadDrafts(services: Services) {
  const drafts: Draft[] = JSON.parse((await services.keyValueStore.getItem(STORAGE_KEY)) ?? "[]")
  useDraftStore.setState({ drafts })
  if (drafts.length === 0) return
  // The process can die between saving a person and removing their draft.
  const draftIds = drafts.map(draft => draft.id)
  const people = await readRecords(services, reader => reader.listWhere("people", "id", draftIds))
  for (const person of people) removeDraft(services, person.id)
}

/** Updates the store first: the open form must keep working when the disk is full. */
function replaceDrafts({ keyValueStore }: Services, drafts: Draft[]) {
  useDraftStore.setState({ drafts })
  keyValueStore
    .setItem(STORAGE_KEY, JSON.stringify(drafts))
    .catch((error: unknown) => console.warn("Failed to store drafts", error))
}

/** Rejects when the stored drafts cannot be removed. */
export async function clearDrafts({ keyValueStore }: Services) {
  useDraftStore.setState({ drafts: [] })
  await keyValueStore.removeItem(STORAGE_KEY)
}

export function saveDraft(services: Services, draft: Draft) {
  const otherDrafts = useDraftStore.getState().drafts.filter(({ id }) => id !== draft.id)
  replaceDrafts(services, [...otherDrafts, draft])
}

export function removeDraft(services: Services, draftId: string) {
  const { drafts } = useDraftStore.getState()
  const otherDrafts = drafts.filter(({ id }) => id !== draftId)
  if (otherDrafts.length < drafts.length) replaceDrafts(services, otherDrafts)
}
