import * as ImagePicker from "expo-image-picker"

import type { PhotoSource } from "@/services/photoSource"

export function createPhotoSource(): PhotoSource {
  return {
    async pickPhoto() {
      // At quality 1 the picker copies the file, so the image store's encoding is the only one.
      const result = await ImagePicker.launchImageLibraryAsync({ mediaTypes: "images", quality: 1 })
      return result.assets?.[0]?.uri ?? null
    },
    async getPendingPhoto() {
      const result = await ImagePicker.getPendingResultAsync()
      if (!result || !("assets" in result)) return null
      return result.assets?.[0]?.uri ?? null
    },
  }
}
