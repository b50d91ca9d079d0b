import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system"

import type { DocumentTransfer, IncomingFile } from "@/services/documentTransfer"

import {
  createOutgoingPath,
  deleteIfPresent,
  OUTGOING_DIRECTORY_NAME,
  toOutgoingFile,
} from "./outgoingFiles"

/** expo-document-picker and expo-print leave their files in the last two. */
const TEMPORARY_DIRECTORY_NAMES = [OUTGOING_DIRECTORY_NAME, "DocumentPicker", "Print"]

function toIncomingFile(file: File): IncomingFile {
  let handle: FileHandle | null = null
  return {
    byteCount: file.size,
    async read(maxByteCount) {
      handle ??= file.open(FileMode.ReadOnly)
      return handle.readBytes(maxByteCount)
    },
    async remove() {
      try {
        handle?.close()
      } catch (error) {
        console.warn(`Failed to close ${file.uri}`, error)
      }
      deleteIfPresent(file)
    },
  }
}

export function createDocumentTransfer(): DocumentTransfer {
  return {
    async createJsonFile(fileName) {
      const file = createOutgoingPath(fileName)
      file.create()
      return {
        ...toOutgoingFile(file, { mimeType: "application/json", UTI: "public.json" }),
        append: text => file.write(text, { append: true }),
      }
    },
    async pickFile() {
      // Providers disagree on the MIME type of JSON, so the caller validates the content.
      const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })
      const asset = result.assets?.[0]
      return asset ? toIncomingFile(new File(asset.uri)) : null
    },
    async removeTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORY_NAMES) {
        deleteIfPresent(new Directory(Paths.cache, name))
      }
    },
  }
}
