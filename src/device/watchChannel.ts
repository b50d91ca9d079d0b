import type { WatchChannel } from "@/services/watchChannel"

export function createWatchChannel(): WatchChannel {
  throw new Error("Not implemented")
}
