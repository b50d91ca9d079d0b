import path from "node:path"

import type { Language } from "@/lib/i18n"
import type {} from "@dev/controls"

import { withApp, type ColorScheme } from "../support/openApp"
import type { Scene } from "../support/scenes"
import { waitForStablePage } from "../support/waitForStablePage"

const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 568, 390: 844, 768: 1024, 1024: 768 }
const DEFAULT_HEIGHT = 844

export type CaptureOptions = {
  widths: number[]
  themes: ColorScheme[]
  language?: Language
  scale: number
  outputDirectory: string
}

export type Screenshot = { filePath: string; width: number }

/** Runs `scene` once on a phone-sized page, then captures it at each width and theme. */
export function captureScene(scene: Scene, options: CaptureOptions): Promise<Screenshot[]> {
  const { widths, themes, language, scale, outputDirectory } = options

  return withApp({ deviceScaleFactor: scale }, async page => {
    await scene.run(page)
    // Scenes find controls by their English names. Text that the scene has already passed to a
    // toast, a menu or a dialog stays in English.
    if (language) {
      await page.evaluate(changes => window.namepeg.updateSettings(changes), { language })
    }

    const screenshots: Screenshot[] = []
    for (const width of widths) {
      await page.setViewportSize({ width, height: HEIGHTS_BY_WIDTH[width] ?? DEFAULT_HEIGHT })
      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme })
        await waitForStablePage(page)
        const filePath = path.join(outputDirectory, `${scene.name}.${width}.${theme}.png`)
        await page.screenshot({ path: filePath })
        screenshots.push({ filePath, width })
      }
    }
    return screenshots
  })
}
