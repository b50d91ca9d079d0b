import path from "node:path"

import type { Language } from "@/lib/i18n"

import { withApp, type ColorScheme } from "../support/openApp"
import type { Scene } from "../support/scenes"
import { waitForStablePage } from "../support/waitForStablePage"

const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 568, 390: 844, 768: 1024, 1024: 768 }
const DEFAULT_HEIGHT = 844

export type CaptureOptions = {
  widths: number[]
  themes: ColorScheme[]
  language: Language
  scale: number
  outputDirectory: string
}

export type Screenshot = { filePath: string; width: number }

/** Runs `scene` in a window of `width`, then captures it in each theme. */
export function captureScene(scene: Scene, width: number, options: CaptureOptions) {
  const { themes, language, scale, outputDirectory } = options
  const viewport = { width, height: HEIGHTS_BY_WIDTH[width] ?? DEFAULT_HEIGHT }

  return withApp({ ...viewport, locale: language, deviceScaleFactor: scale }, async page => {
    await scene.run(page)
    // A scene may have needed another size for its steps.
    await page.setViewportSize(viewport)

    const screenshots: Screenshot[] = []
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme })
      await waitForStablePage(page)
      const filePath = path.join(outputDirectory, `${scene.name}.${width}.${theme}.png`)
      await page.screenshot({ path: filePath })
      screenshots.push({ filePath, width })
    }
    return screenshots
  })
}
