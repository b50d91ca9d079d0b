// Usage: npm run screenshots -- [--name people,quiz] [--width 320,390] [--theme dark]
//                               [--language de] [--scale 2] [--sheet]
// --name keeps the scenes whose name or feature contains one of its values.
// --language runs the app and the scenes in that language, and writes to screenshots/<language>.
// --sheet also writes one contact sheet per feature.
import path from "node:path"
import { parseArgs } from "node:util"

import { i18n, LANGUAGES, type Language } from "@/lib/i18n"

import { closeBrowser, type ColorScheme } from "../support/openApp"
import { loadScenes, type FeatureScene } from "../support/scenes"
import { captureScene, type CaptureOptions, type Screenshot } from "./captureScene"
import { writeContactSheet } from "./writeContactSheet"

const { values: flags } = parseArgs({
  options: {
    name: { type: "string", default: "" },
    width: { type: "string", default: "320,390,1024" },
    theme: { type: "string", default: "light,dark" },
    language: { type: "string" },
    scale: { type: "string", default: "1" },
    sheet: { type: "boolean", default: false },
  },
})

function parseTheme(value: string): ColorScheme {
  if (value === "light" || value === "dark") return value
  throw new Error(`--theme must be light or dark, not "${value}".`)
}

function parseLanguage(value: string): Language {
  const language = LANGUAGES.find(supported => supported === value)
  if (language) return language
  throw new Error(`--language must be one of ${LANGUAGES.join(", ")}, not "${value}".`)
}

function matchesNameFlag({ name, feature }: FeatureScene): boolean {
  return flags.name.split(",").some(filter => name.includes(filter) || feature.includes(filter))
}

/** Reports a failed scene and continues, so that one failure does not hide the other scenes. */
async function captureScenes(scenes: FeatureScene[], options: CaptureOptions) {
  const screenshots: Screenshot[] = []
  for (const scene of scenes) {
    for (const width of options.widths) {
      try {
        screenshots.push(...(await captureScene(scene, width, options)))
        console.log(`Captured ${scene.name} at ${width}`)
      } catch (error) {
        console.error(`Failed to capture ${scene.name} at ${width}:`, error)
        process.exitCode = 1
      }
    }
  }
  return screenshots
}

async function captureAll() {
  const options: CaptureOptions = {
    widths: flags.width.split(",").map(Number),
    themes: flags.theme.split(",").map(parseTheme),
    language: parseLanguage(flags.language ?? "en"),
    scale: Number(flags.scale),
    outputDirectory: path.resolve(__dirname, "../../screenshots", flags.language ?? ""),
  }
  // Scene files read their texts while they load.
  await i18n.changeLanguage(options.language)
  const scenes = loadScenes().filter(matchesNameFlag)
  if (scenes.length === 0) throw new Error(`No scene matches --name "${flags.name}".`)

  for (const feature of new Set(scenes.map(scene => scene.feature))) {
    const featureScenes = scenes.filter(scene => scene.feature === feature)
    const screenshots = await captureScenes(featureScenes, options)
    if (flags.sheet && screenshots.length > 0) {
      const sheetPath = path.join(options.outputDirectory, `${feature}.sheet.png`)
      await writeContactSheet(screenshots, sheetPath)
      console.log(`Wrote ${sheetPath}`)
    }
  }
}

void captureAll().finally(closeBrowser)
