import { withTimeout } from "es-toolkit/promise/withTimeout"
import { File } from "expo-file-system"
import { printToFileAsync } from "expo-print"

import type { PdfRenderer } from "@/services/pdfRenderer"

import { createOutgoingPath, toOutgoingFile } from "./outgoingFiles"

/** expo-print never settles when the system kills its web view. */
const RENDER_TIMEOUT_MS = 120_000

export function createPdfRenderer(): PdfRenderer {
  return {
    async render({ html, fileName, page: { widthPt, heightPt, marginPt } }) {
      // iOS reads `margins`, and Android the document's `@page` rule.
      const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt }
      const { uri } = await withTimeout(
        () => printToFileAsync({ html, width: widthPt, height: heightPt, margins }),
        RENDER_TIMEOUT_MS
      )
      const file = createOutgoingPath(fileName)
      await new File(uri).move(file)
      return toOutgoingFile(file, { mimeType: "application/pdf", UTI: "com.adobe.pdf" })
    },
  }
}
