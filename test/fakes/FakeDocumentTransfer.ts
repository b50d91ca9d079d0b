import type { DocumentTransfer } from "@/services/documentTransfer"

export class FakeDocumentTransfer implements DocumentTransfer {}
