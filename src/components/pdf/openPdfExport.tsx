import { openOverlay } from "@/components/ui/overlay/overlayStore"
import type { PdfOptions } from "@/lib/pdf/sharePdf"
import type { Services } from "@/services"

import { PdfExportDialog } from "./PdfExportDialog"

export function openPdfExport(services: Services, options: PdfOptions) {
  openOverlay(<PdfExportDialog services={services} options={options} />, {
    exclusiveKey: "pdfExport",
  })
}
