import type { ImageStore } from "@/services/imageStore"

export class FakeImageStore implements ImageStore {
  /** Base64 content by file name. */
  readonly files = new Map<string, string>()
  isFull = false
  hasTemporaryFiles = false

  getUri(fileName: string) {
    const mimeType = fileName.endsWith(".png") ? "image/png" : "image/jpeg"
    return `data:${mimeType};base64,${this.files.get(fileName) ?? ""}`
  }

  /** `sourceUri` is a base64 data URI. */
  importPhoto(sourceUri: string, fileName: string) {
    return this.writeBase64(fileName, sourceUri.slice(sourceUri.indexOf(",") + 1))
  }

  async writeBase64(fileName: string, base64: string) {
    if (this.isFull) throw new Error(`Cannot write ${fileName}: the disk is full`)
    this.files.set(fileName, base64)
  }

  async readBase64(fileName: string) {
    const base64 = this.files.get(fileName)
    if (base64 === undefined) throw new Error(`No image with fileName ${fileName}`)
    return base64
  }

  async createThumbnail(fileName: string) {
    await this.readBase64(fileName)
    return this.getUri(fileName)
  }

  async list() {
    return [...this.files.keys()]
  }

  async remove(fileName: string) {
    this.files.delete(fileName)
  }

  async removeTemporaryFiles() {
    this.hasTemporaryFiles = false
  }
}
