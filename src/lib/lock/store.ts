import { create } from "zustand"

import type { AuthenticationResult } from "@/services/authenticator"

type LockState = {
  /** True while the content is hidden: in the background with the lock on, and until unlock. */
  isLocked: boolean
  /** True from launch, or from a timeout, until the user authenticates. */
  needsAuthentication: boolean
  /** False until the first unlock after launch, which is immediate with the lock off. */
  hasBeenUnlocked: boolean
  isPrompting: boolean
  /** The result of the last unlock prompt. */
  lastResult: AuthenticationResult | null
  /** The monotonic time of entering the background with the lock on. Null once active. */
  backgroundedAtMs: number | null
}

export const useLockStore = create<LockState>(() => ({
  isLocked: false,
  needsAuthentication: false,
  hasBeenUnlocked: false,
  isPrompting: false,
  lastResult: null,
  backgroundedAtMs: null,
}))
