import type { PdfRenderer } from "@/services/pdfRenderer"

export function createPdfRenderer(): PdfRenderer {
  throw new Error("Not implemented")
}
