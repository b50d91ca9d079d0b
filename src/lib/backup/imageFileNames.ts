import type { Person } from "@/lib/records/types"

/** The photos and sketches of `people`, each once. */
export function listImageFileNames(people: Iterable<Person>) {
  const fileNames = new Set<string>()
  for (const { photoUri, sketchUri } of people) {
    if (photoUri !== null) fileNames.add(photoUri)
    if (sketchUri !== null) fileNames.add(sketchUri)
  }
  return [...fileNames]
}
