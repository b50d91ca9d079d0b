import type { PhotoSource } from "@/services/photoSource"

export const LIBRARY_PHOTO_BASE64 = btoa("library photo")

export class FakePhotoSource implements PhotoSource {
  /** "interrupted" never resolves, and leaves the photo for `getPendingPhoto`. */
  outcome: "picked" | "cancelled" | "failed" | "interrupted" = "picked"
  /** Resolves to the URI of the photo, or to null for a cancellation. */
  choosePhoto = async (): Promise<string | null> => `data:image/jpeg;base64,${LIBRARY_PHOTO_BASE64}`
  private pendingUri: string | null = null

  async pickPhoto() {
    if (this.outcome === "failed") throw new Error("The picker could not load the photo")
    if (this.outcome === "cancelled") return null
    const uri = await this.choosePhoto()
    if (this.outcome === "picked") return uri
    this.pendingUri = uri
    return new Promise<never>(() => {})
  }

  async getPendingPhoto() {
    const uri = this.pendingUri
    this.pendingUri = null
    return uri
  }
}
