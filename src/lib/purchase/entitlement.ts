import { create } from "zustand"

import type { Services } from "@/services"

export type Entitlement = {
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

export async function saveEntitlement({ keyValueStore }: Services, entitlement: Entitlement) {
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entitlement))
  useEntitlementStore.setState(entitlement)
}
