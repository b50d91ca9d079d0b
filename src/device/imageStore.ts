import type { ImageStore } from "@/services/imageStore"

export function createImageStore(): ImageStore {
  throw new Error("Not implemented")
}
