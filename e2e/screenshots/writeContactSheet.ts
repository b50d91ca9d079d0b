import { readFileSync } from "node:fs"
import path from "node:path"

import { launchChromium } from "../support/launchChromium"
import type { Screenshot } from "./captureScene"

// Fits five phone or two tablet screenshots in a row.
const SHEET_WIDTH = 2100

const STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 16px; width: fit-content; margin: 0; padding: 16px;
         background: #55555f; color: white; font: 15px/24px sans-serif; }
  figure { margin: 0; }
  img { display: block; }
`

function renderFigure({ filePath, width }: Screenshot): string {
  return `<figure>
    <figcaption>${path.basename(filePath, ".png")}</figcaption>
    <img width="${width}" src="data:image/png;base64,${readFileSync(filePath, "base64")}">
  </figure>`
}

/** Tiles captioned `screenshots` into one PNG at `filePath`. */
export async function writeContactSheet(screenshots: Screenshot[], filePath: string) {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 600 } })
    const figures = screenshots.map(renderFigure).join("")
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures}`)
    await page.locator("body").screenshot({ path: filePath })
  } finally {
    await browser.close()
  }
}
