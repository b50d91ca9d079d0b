import { create } from "zustand"

export const useLockStore = create(() => ({ isLocked: false }))
