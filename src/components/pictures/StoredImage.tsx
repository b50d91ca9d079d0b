import { Image, type ImageProps } from "expo-image"
import { StyleSheet } from "react-native"

import { useServices } from "@/hooks/useServices"

type StoredImageProps = Pick<ImageProps, "contentFit" | "onError"> & {
  fileName: string
  /** Leave it out when the control around the image has a label. */
  description?: string
}

/** An image from the `ImageStore` that fills its parent. */
export function StoredImage({ fileName, description = "", ...props }: StoredImageProps) {
  const { imageStore } = useServices()
  return (
    <Image
      accessible={description !== ""}
      accessibilityLabel={description}
      source={{ uri: imageStore.getUri(fileName) }}
      // A disk cache would keep a copy of the picture after it is deleted.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  )
}
