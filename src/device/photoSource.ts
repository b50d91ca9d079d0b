import type { PhotoSource } from "@/services/photoSource"

export function createPhotoSource(): PhotoSource {
  throw new Error("Not implemented")
}
