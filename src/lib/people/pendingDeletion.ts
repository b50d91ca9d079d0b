import { create } from "zustand"

import type { RecordLists } from "@/lib/records/types"

export type DeletedRecords = Omit<RecordLists, "folders">

/** The records of the last deletion, for as long as it can be undone. */
export const usePendingDeletionStore = create<{ records: DeletedRecords | null }>(() => ({
  records: null,
}))
