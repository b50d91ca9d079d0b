import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import type { NetworkMonitor } from "@/services/networkMonitor"

function isStateOnline(state: NetworkState) {
  return state.isConnected === true && state.isInternetReachable !== false
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    isOnline: async () => isStateOnline(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener(state => listener(isStateOnline(state)))
      return () => subscription.remove()
    },
  }
}
