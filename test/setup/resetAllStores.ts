import type { StoreApi } from "zustand"

const resetFunctions = new Set<() => void>()

export function registerStore<State>(store: StoreApi<State>) {
  resetFunctions.add(() => store.setState(store.getInitialState(), true))
}

/** Restores the initial state of every zustand store. Unmount first, or call it inside `act`. */
export function resetAllStores() {
  resetFunctions.forEach(resetStore => resetStore())
}
