import type { OutgoingFile } from "@/services/documentTransfer"
import type { PdfRenderer, PdfRequest } from "@/services/pdfRenderer"

export class FakePdfRenderer implements PdfRenderer {
  /** The PDFs that have not been removed. */
  readonly temporaryFiles = new Set<OutgoingFile>()
  readonly sharedRequests: PdfRequest[] = []
  isFailing = false
  /** Runs when a PDF is shared. */
  onShare: (request: PdfRequest) => void = () => {}

  async render(request: PdfRequest) {
    if (this.isFailing)
      throw new Error(`Cannot render ${request.fileName}: the web view was terminated`)
    const file: OutgoingFile = {
      share: async () => {
        this.sharedRequests.push(request)
        this.onShare(request)
      },
      remove: async () => void this.temporaryFiles.delete(file),
    }
    this.temporaryFiles.add(file)
    return file
  }
}
