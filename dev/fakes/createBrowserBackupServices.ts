import type { PdfRequest } from "@/services/pdfRenderer"
import { FakeDocumentTransfer, type SharedFile } from "@test/fakes/FakeDocumentTransfer"
import { FakePdfRenderer } from "@test/fakes/FakePdfRenderer"

const PRINT_FRAME_ID = "print-frame"

async function downloadFile({ name, text }: SharedFile) {
  const href = URL.createObjectURL(new Blob([text], { type: "application/json" }))
  Object.assign(document.createElement("a"), { href, download: name }).click()
  URL.revokeObjectURL(href)
}

async function showFileInput() {
  const input = Object.assign(document.createElement("input"), { type: "file" })
  await new Promise(resolve => {
    input.addEventListener("change", resolve)
    input.addEventListener("cancel", resolve)
    input.click()
  })
  const file = input.files?.[0]
  return file ? new Uint8Array(await file.arrayBuffer()) : null
}

function printHtml({ html }: PdfRequest) {
  document.getElementById(PRINT_FRAME_ID)?.remove()
  const frame = document.createElement("iframe")
  Object.assign(frame, { id: PRINT_FRAME_ID, hidden: true, srcdoc: html })
  frame.addEventListener("load", () => frame.contentWindow?.print())
  document.body.append(frame)
}

/** A backup is downloaded, a restore reads a real file, and a PDF opens the print dialog. */
export async function createBrowserBackupServices() {
  const documentTransfer = new FakeDocumentTransfer()
  documentTransfer.showShareSheet = downloadFile
  documentTransfer.showPicker = showFileInput
  const pdfRenderer = new FakePdfRenderer()
  pdfRenderer.onShare = printHtml
  return { documentTransfer, pdfRenderer }
}
