import { create } from "zustand"

import type { RecordChange } from "./RecordWriter"
import type { Records, TableName } from "./types"

type RecordState = Records & {
  /** False while the store holds only the first page of people. */
  isComplete: boolean
}

export const EMPTY_RECORDS: Records = {
  places: new Map(),
  folders: new Map(),
  people: new Map(),
  reminderPlans: new Map(),
  quizStats: new Map(),
  followUps: new Map(),
  encounters: new Map(),
}

/** A copy of the database for screens. Only `lib/records` writes to it. */
export const useRecordStore = create<RecordState>(() => ({ ...EMPTY_RECORDS, isComplete: false }))

/** Replaces only the maps of changed tables, so that selectors on the others do not run again. */
export function applyRecordChanges(changes: RecordChange[]) {
  if (changes.length === 0) return
  const state = useRecordStore.getState()
  const changedTables: Partial<Record<TableName, Map<string, unknown>>> = {}
  for (const change of changes) {
    const records = (changedTables[change.table] ??= new Map<string, unknown>(state[change.table]))
    if (change.type === "put") records.set(change.key, change.record)
    else if (change.type === "remove") records.delete(change.key)
    else records.clear()
  }
  useRecordStore.setState(changedTables as Partial<Records>)
}

/** Resolves once the store holds every record. Never resolves in a background handler. */
export function waitForRecords() {
  return new Promise<Records>(resolve => {
    if (useRecordStore.getState().isComplete) return resolve(useRecordStore.getState())
    const unsubscribe = useRecordStore.subscribe(state => {
      if (!state.isComplete) return
      unsubscribe()
      resolve(state)
    })
  })
}
