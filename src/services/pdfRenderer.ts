import type { OutgoingFile } from "./documentTransfer"

export type PdfRequest = {
  html: string
  fileName: string
  page: { widthPt: number; heightPt: number; marginPt: number }
}

export interface PdfRenderer {
  render(request: PdfRequest): Promise<OutgoingFile>
}
