/** The phone's side of the link to the watch. Incoming messages arrive in `NativeEventQueue`. */
export interface WatchChannel {
  /**
   * Replaces the snapshot that the watch receives, now or when it is next in range.
   * Resolves also when there is no watch.
   */
  publishSnapshot(snapshotJson: string): Promise<void>
}
