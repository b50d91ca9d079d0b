import { readFileSync } from "node:fs"
import path from "node:path"

const LANGUAGES = ["de", "en", "es", "fr"]

type StringCatalog = {
  strings: Record<string, { localizations: Record<string, { stringSet?: { values: string[] } }> }>
}

function readRepositoryFile(relativePath: string): string {
  return readFileSync(path.join(__dirname, "..", relativePath), "utf8")
}

function readCatalogEntries(relativePath: string) {
  return Object.entries((JSON.parse(readRepositoryFile(relativePath)) as StringCatalog).strings)
}

function listAndroidStringNames(valuesDirectory: string) {
  const resourceDirectory = "modules/quick-capture/android/src/main/res"
  return readRepositoryFile(`${resourceDirectory}/${valuesDirectory}/strings.xml`).match(
    /name="\w+"/g
  )
}

const widgetEntries = readCatalogEntries("targets/widget/_shared/Localizable.xcstrings")
const shortcutEntries = readCatalogEntries("plugins/app-shortcut/AppShortcuts.xcstrings")

it.each([...widgetEntries, ...shortcutEntries])("translates %j into every language", (_, entry) => {
  expect(Object.keys(entry.localizations).sort()).toEqual(LANGUAGES)
})

it("names the app in every App Shortcut phrase, as Siri requires", () => {
  const phrases = shortcutEntries
    .flatMap(([, entry]) => Object.values(entry.localizations))
    .flatMap(localization => localization.stringSet?.values ?? [])
  expect(phrases).not.toHaveLength(0)
  expect(phrases.filter(phrase => !phrase.includes("${applicationName}"))).toEqual([])
})

it.each(["de", "es", "fr"])("has every Android widget string in %s", language => {
  expect(listAndroidStringNames(`values-${language}`)).toEqual(listAndroidStringNames("values"))
})
