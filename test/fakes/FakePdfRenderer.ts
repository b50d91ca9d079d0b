import type { PdfRenderer } from "@/services/pdfRenderer"

export class FakePdfRenderer implements PdfRenderer {}
