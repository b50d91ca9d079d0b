import type { DocumentTransfer } from "@/services/documentTransfer"

export function createDocumentTransfer(): DocumentTransfer {
  throw new Error("Not implemented")
}
