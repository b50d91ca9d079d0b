import { create } from "zustand"

import type { Services } from "@/services"

type Entitlement = {
  unlimited: boolean
  purchasedAt: number | null
  receiptRef: string | null
}

const STORAGE_KEY = "entitlement"

const NO_ENTITLEMENT: Entitlement = { unlimited: false, purchasedAt: null, receiptRef: null }

export const useEntitlementStore = create<Entitlement>(() => NO_ENTITLEMENT)

export async function loadEntitlement({ keyValueStore }: Services) {
  const storedJson = await keyValueStore.getItem(STORAGE_KEY)
  useEntitlementStore.setState(storedJson ? JSON.parse(storedJson) : NO_ENTITLEMENT)
}

/** Updates the store first, so that a full disk cannot deny a paid purchase. Never rejects. */
export async function saveEntitlement({ keyValueStore }: Services, entitlement: Entitlement) {
  useEntitlementStore.setState(entitlement)
  await keyValueStore
    .setItem(STORAGE_KEY, JSON.stringify(entitlement))
    .catch((error: unknown) => console.warn("Failed to store the entitlement", error))
}
