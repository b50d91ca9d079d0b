/** Photos and sketches in app storage, addressed by file name. */
export interface ImageStore {
  /** Resolves `fileName` against the current document directory, which an iOS update can move. */
  getUri(fileName: string): string
  /**
   * Re-encodes the image at `sourceUri` as a JPEG of at most 1024 px without EXIF data. A temporary
   * source from the camera or the picker is deleted, whether or not the import succeeds.
   */
  importPhoto(sourceUri: string, fileName: string): Promise<void>
  writeBase64(fileName: string, base64: string): Promise<void>
  readBase64(fileName: string): Promise<string>
  /** Returns a data URI of the image scaled down to `maxEdgePx`. */
  createThumbnail(fileName: string, maxEdgePx: number): Promise<string>
  list(): Promise<string[]>
  /** Does nothing when `fileName` does not exist. */
  remove(fileName: string): Promise<void>
  /** Deletes the camera, picker and encoder files that an earlier process left in the cache. */
  removeTemporaryFiles(): Promise<void>
}
