import { type AndroidConfig, XML } from "expo/config-plugins"
import { existsSync, readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { inflateRawSync } from "node:zlib"

import { type LinkedModule, type NativeProject } from "./nativeProject"

export type Manifest = AndroidConfig.Manifest.AndroidManifest["manifest"]

const MANIFEST_NAME = "AndroidManifest.xml"
const NOTIFEE_REPOSITORY = "node_modules/@notifee/react-native/android/libs"

export async function parseManifest(xml: string): Promise<Manifest> {
  return (await XML.parseXMLAsync(xml)).manifest as Manifest
}

/** Reads the manifest of an .aar, a ZIP archive, through its central directory record. */
function readArchiveManifest(archivePath: string): string {
  const archive = readFileSync(archivePath)
  const recordOffset = archive.lastIndexOf(MANIFEST_NAME) - 46
  const compressedSize = archive.readUInt32LE(recordOffset + 20)
  const headerOffset = archive.readUInt32LE(recordOffset + 42)
  const nameLength = archive.readUInt16LE(headerOffset + 26)
  const extraLength = archive.readUInt16LE(headerOffset + 28)
  const dataOffset = headerOffset + 30 + nameLength + extraLength
  return inflateRawSync(archive.subarray(dataOffset, dataOffset + compressedSize)).toString()
}

function listReactNativeLibraryDirectories(project: NativeProject): string[] {
  type Dependency = { platforms: { android?: { sourceDir: string } | null } }
  const args = ["react-native-config", "--platform", "android", "--json"]
  const config = JSON.parse(project.runCommand("autolinking", args)) as {
    dependencies: Record<string, Dependency>
  }
  return Object.values(config.dependencies).flatMap(
    dependency => dependency.platforms.android?.sourceDir ?? []
  )
}

/**
 * Returns the manifests that Gradle merges into the app's: those of the linked libraries and of
 * Notifee's bundled archive. Dependencies that Gradle downloads are not included.
 */
export function readLibraryManifests(
  project: NativeProject,
  expoModules: LinkedModule[]
): Promise<Manifest[]> {
  const sourceManifests = [
    ...expoModules.flatMap(module => module.projects ?? []).map(({ sourceDir }) => sourceDir),
    ...listReactNativeLibraryDirectories(project),
  ]
    .map(directory => path.join(directory, "src/main", MANIFEST_NAME))
    .filter(existsSync)
    .map(project.readFile)

  const repository = project.resolvePath(NOTIFEE_REPOSITORY)
  const archiveManifests = readdirSync(repository, { recursive: true, encoding: "utf8" })
    .filter(fileName => fileName.endsWith(".aar"))
    .map(fileName => readArchiveManifest(path.join(repository, fileName)))

  return Promise.all([...sourceManifests, ...archiveManifests].map(parseManifest))
}

/** Applies the manifest merger's rule: the union, less what `appManifest` marks for removal. */
export function mergePermissions(appManifest: Manifest, libraryManifests: Manifest[]): string[] {
  const permissionNames = new Set(
    [appManifest, ...libraryManifests]
      .flatMap(manifest => manifest["uses-permission"] ?? [])
      .map(permission => permission.$["android:name"])
  )
  for (const permission of appManifest["uses-permission"] ?? []) {
    if (permission.$["tools:node"] === "remove")
      permissionNames.delete(permission.$["android:name"])
  }
  return [...permissionNames].sort()
}
