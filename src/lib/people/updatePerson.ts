import { removeUnusedImages } from "@/lib/images/removeUnusedImages"
import { writeRecords } from "@/lib/records/access"
import type { RecordWriter } from "@/lib/records/RecordWriter"
import type { Person } from "@/lib/records/types"
import type { Services } from "@/services"

import { personSchema } from "./schema"

type PersonChanges = Partial<Omit<Person, "id" | "createdAt" | "updatedAt">>

export async function requirePerson(writer: RecordWriter, personId: string) {
  const person = await writer.get("people", personId)
  if (!person) throw new Error(`No person with personId ${personId}`)
  return person
}

/** Validates and saves `changes`, then deletes a photo or sketch that they replaced. */
export async function updatePerson(services: Services, personId: string, changes: PersonChanges) {
  const replacedFileNames = await writeRecords(services, async writer => {
    const previous = await requirePerson(writer, personId)
    const person = personSchema.validateSync({
      ...previous,
      ...changes,
      updatedAt: services.clock.getNow(),
    })
    await writer.put("people", [person])
    return [previous.photoUri, previous.sketchUri].filter(
      fileName => fileName !== person.photoUri && fileName !== person.sketchUri
    )
  })
  await removeUnusedImages(services, replacedFileNames)
}
