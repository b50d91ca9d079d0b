// Writes the app icons and splash images to assets/images: npx tsx scripts/icons/render.ts
import { execFileSync } from "node:child_process"
import { readFileSync } from "node:fs"
import path from "node:path"
import { chromium } from "playwright-core"

import { ARTWORK } from "./artwork"

const IMAGE_SIZE = 1024
const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/images")

function createFontFace(weight: number, styleName: string): string {
  const variant = `${weight}${styleName}`
  const fontPath = require.resolve(`@expo-google-fonts/figtree/${variant}/Figtree_${variant}.ttf`)
  const source = `url(data:font/ttf;base64,${readFileSync(fontPath, "base64")})`
  return `@font-face { font-family: Figtree; font-weight: ${weight}; src: ${source} }`
}

function createDocument(svgContent: string): string {
  return `
    <style>
      ${createFontFace(600, "SemiBold")}
      ${createFontFace(800, "ExtraBold")}
      body { margin: 0 }
    </style>
    <svg viewBox="-512 -512 1024 1024" display="block">${svgContent}</svg>`
}

async function renderImages(): Promise<void> {
  const executablePath = execFileSync("which", ["chromium"], { encoding: "utf8" }).trim()
  const browser = await chromium.launch({ executablePath, args: ["--disable-lcd-text"] })
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } })
    for (const [fileName, svgContent] of Object.entries(ARTWORK)) {
      await page.setContent(createDocument(svgContent))
      await page.evaluate("document.fonts.ready")
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true })
    }
  } finally {
    await browser.close()
  }
}

void renderImages()
