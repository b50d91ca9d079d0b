import type { WatchChannel } from "@/services/watchChannel"

import nativeModule from "../../modules/watch-channel"

export function createWatchChannel(): WatchChannel {
  return { publishSnapshot: snapshotJson => nativeModule.publishSnapshot(snapshotJson) }
}
