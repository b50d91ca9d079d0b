import { readdirSync } from "node:fs"
import { createRequire } from "node:module"
import path from "node:path"
import type { Page } from "playwright-core"

const SCENES_DIRECTORY = path.resolve(__dirname, "../scenes")

/** One state of the app. `run` starts from a fresh install and resolves once the state is visible. */
export type Scene = { name: string; run(page: Page): Promise<void> }

export type FeatureScene = Scene & { feature: string }

const requireModule = createRequire(__filename)

/** Loads the `scenes` export of every file in e2e/scenes. A file's name is its feature. */
export function loadScenes(): FeatureScene[] {
  const featureScenes = readdirSync(SCENES_DIRECTORY)
    .filter(fileName => fileName.endsWith(".ts"))
    .flatMap(fileName => {
      const { scenes }: { scenes?: Scene[] } = requireModule(path.join(SCENES_DIRECTORY, fileName))
      if (!scenes) throw new Error(`e2e/scenes/${fileName} does not export \`scenes\`.`)
      return scenes.map(scene => ({ ...scene, feature: path.basename(fileName, ".ts") }))
    })

  const names = featureScenes.map(scene => scene.name)
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index)
  if (duplicateName) throw new Error(`Two scenes are named "${duplicateName}".`)

  return featureScenes
}
