import { Linking } from "react-native"

import type { LinkSource } from "@/services/linkSource"

export function createLinkSource(): LinkSource {
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url))
      return () => subscription.remove()
    },
  }
}
