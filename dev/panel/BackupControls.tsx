import type { DevServices } from "../createDevServices"
import { PanelChoice } from "./parts"

export function BackupControls({ services }: { services: DevServices }) {
  const { documentTransfer, pdfRenderer } = services
  return (
    <>
      <PanelChoice
        title="Backup file"
        options={{ Works: false, "Disk full": true }}
        getValue={() => documentTransfer.isFull}
        setValue={isFull => Object.assign(documentTransfer, { isFull })}
      />
      <PanelChoice
        title="PDF"
        options={{ Works: false, Fails: true }}
        getValue={() => pdfRenderer.isFailing}
        setValue={isFailing => Object.assign(pdfRenderer, { isFailing })}
      />
    </>
  )
}
