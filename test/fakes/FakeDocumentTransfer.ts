import type { DocumentTransfer, IncomingFile, OutgoingTextFile } from "@/services/documentTransfer"

export type SharedFile = { name: string; text: string }

export class FakeDocumentTransfer implements DocumentTransfer {
  /** The outgoing and incoming files that have not been removed. */
  readonly temporaryFiles = new Set<object>()
  readonly sharedFiles: SharedFile[] = []
  isFull = false
  /** Stands for the document picker. By default the user cancels. */
  showPicker: () => Promise<Uint8Array | null> = async () => null
  /** Stands for the share sheet. */
  showShareSheet: (file: SharedFile) => Promise<unknown> = async file => this.sharedFiles.push(file)

  /** Makes the user pick a file with `content` from now on. */
  setPickedFile(content: string | Uint8Array) {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
    this.showPicker = async () => bytes
  }

  async createJsonFile(fileName: string) {
    const parts: string[] = []
    const file: OutgoingTextFile = {
      append: async text => {
        if (this.isFull) throw new Error(`Cannot write ${fileName}: the disk is full`)
        parts.push(text)
      },
      share: async () => void (await this.showShareSheet({ name: fileName, text: parts.join("") })),
      remove: async () => void this.temporaryFiles.delete(file),
    }
    this.temporaryFiles.add(file)
    return file
  }

  async pickFile() {
    const bytes = await this.showPicker()
    if (!bytes) return null
    let offset = 0
    const file: IncomingFile = {
      byteCount: bytes.length,
      read: async maxByteCount => bytes.subarray(offset, (offset += maxByteCount)),
      remove: async () => void this.temporaryFiles.delete(file),
    }
    this.temporaryFiles.add(file)
    return file
  }

  async removeTemporaryFiles() {
    this.temporaryFiles.clear()
  }
}
