/** A file in the cache that is made to be shared. */
export interface OutgoingFile {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  share(): Promise<void>
  /** Never rejects. */
  remove(): Promise<void>
}

export interface OutgoingTextFile extends OutgoingFile {
  /** Appends `text` as UTF-8. */
  append(text: string): Promise<void>
}

/** The app's own copy of a file that the user picked. */
export interface IncomingFile {
  byteCount: number
  /** Returns up to `maxByteCount` of the next bytes, and none at the end of the file. */
  read(maxByteCount: number): Promise<Uint8Array>
  /** Deletes the copy. Never rejects. */
  remove(): Promise<void>
}

/** Moves files out through the share sheet and in through the document picker. */
export interface DocumentTransfer {
  createJsonFile(fileName: string): Promise<OutgoingTextFile>
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>
  /** Deletes every outgoing and incoming file, PDFs included. Never rejects. */
  removeTemporaryFiles(): Promise<void>
}
