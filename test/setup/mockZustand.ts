import type * as Zustand from "zustand"

// Registers each store for resetAllStores, following zustand's testing guide.
jest.mock("zustand", () => {
  const zustand = jest.requireActual<typeof Zustand>("zustand")
  const { registerStore } =
    jest.requireActual<typeof import("./resetAllStores")>("./resetAllStores")

  function wrapFactory(factory: typeof Zustand.createStore) {
    function createRegisteredStore(initializer: Zustand.StateCreator<unknown>) {
      const store = factory(initializer)
      registerStore(store)
      return store
    }
    // Supports both `create(initializer)` and the curried `create<State>()(initializer)`.
    return (initializer?: Zustand.StateCreator<unknown>) =>
      initializer ? createRegisteredStore(initializer) : createRegisteredStore
  }

  return {
    ...zustand,
    create: wrapFactory(zustand.create),
    createStore: wrapFactory(zustand.createStore),
  }
})
