import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"
import { shareAsync, type SharingOptions } from "expo-sharing"
import { Platform } from "react-native"

import type { OutgoingFile } from "@/services/documentTransfer"

export const OUTGOING_DIRECTORY_NAME = "Outgoing"

/** On Android the receiving app can still be reading the file after the share sheet closes. */
const ANDROID_REMOVAL_DELAY_MS = 10 * 60_000

/** Does not throw: the next launch deletes what is left. */
export function deleteIfPresent(entry: File | Directory) {
  try {
    if (entry.exists) entry.delete()
  } catch (error) {
    console.warn(`Failed to delete ${entry.uri}`, error)
  }
}

/** Returns a path in a new directory, so that two files may have the same `fileName`. */
export function createOutgoingPath(fileName: string) {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME, randomUUID())
  directory.create({ intermediates: true })
  return new File(directory, fileName)
}

/** `file` comes from `createOutgoingPath`. */
export function toOutgoingFile(file: File, options: SharingOptions): OutgoingFile {
  let isShared = false
  return {
    async share() {
      await shareAsync(file.uri, options)
      isShared = true
    },
    async remove() {
      const removeDirectory = () => deleteIfPresent(file.parentDirectory)
      if (isShared && Platform.OS === "android") {
        setTimeout(removeDirectory, ANDROID_REMOVAL_DELAY_MS)
      } else {
        removeDirectory()
      }
    },
  }
}
