import { union } from "es-toolkit/array/union"
import { uniq } from "es-toolkit/array/uniq"

import { removeUnusedImages } from "@/lib/images/removeUnusedImages"
import type { Person, RecordLists, ReminderPlan } from "@/lib/records/types"
import type { Settings } from "@/lib/settings/schema"
import type { Services } from "@/services"
import type { IncomingFile } from "@/services/documentTransfer"

import { BackupParser } from "./BackupParser"
import { checkIntegrity } from "./checkIntegrity"
import { decodeSettings } from "./decodeEntry"
import { getImageExtension, type BackupImage } from "./decodeImage"
import { decodeRecords } from "./decodeRecords"
import { decodeTime } from "./decodeTime"
import { scaleProgress, type TaskOptions } from "./task"

/** A valid backup whose images are on disk. Pass it to `restoreBackup` or `discardBackup`. */
export type StagedBackup = {
  exportedAt: number
  settings: Partial<Settings>
  /** `photoUri` and `sketchUri` name staged images. */
  records: RecordLists
  stagedFileNames: string[]
}

const CHUNK_BYTES = 256 * 1024
const PARSING_PROGRESS_FRACTION = 0.7

async function parseFile(
  file: IncomingFile,
  stageImage: (image: BackupImage) => Promise<void>,
  task: TaskOptions
) {
  const parser = new BackupParser()
  let readByteCount = 0
  while (true) {
    task.signal.throwIfAborted()
    const chunk = await file.read(CHUNK_BYTES)
    if (chunk.length === 0) return parser.end()
    for (const image of parser.write(chunk)) await stageImage(image)
    readByteCount += chunk.length
    task.onProgress(readByteCount / file.byteCount)
  }
}

function linkStagedImages(person: Person, stagedNames: Map<string | null, string>): Person {
  return {
    ...person,
    photoUri: stagedNames.get(person.photoUri) ?? null,
    sketchUri: stagedNames.get(person.sketchUri) ?? null,
    folderIds: uniq(person.folderIds),
  }
}

/** The format allows a person several plans and the database one, which gets all their offsets. */
function combinePlansPerPerson(plans: ReminderPlan[]) {
  const plansByPersonId = new Map<string, ReminderPlan>()
  for (const plan of plans) {
    const firstPlan = plansByPersonId.get(plan.personId)
    if (!firstPlan) {
      plansByPersonId.set(plan.personId, plan)
      continue
    }
    const offsetsMin = union(firstPlan.offsetsMin, plan.offsetsMin).sort((a, b) => a - b)
    plansByPersonId.set(plan.personId, { ...firstPlan, offsetsMin })
  }
  return [...plansByPersonId.values()]
}

/**
 * Streams and validates `file`, then deletes it. Images are written under new names that no record
 * refers to, so nothing that the user can see changes. A failure deletes them again.
 */
export async function stageBackup(
  services: Services,
  file: IncomingFile,
  task: TaskOptions
): Promise<StagedBackup> {
  /** By the name in the file, which is never used as a path. */
  const stagedNames = new Map<string, string>()

  function stageImage(image: BackupImage) {
    const stagedName = `${services.host.createUuid()}.${getImageExtension(image)}`
    stagedNames.set(image.fileName, stagedName)
    return services.imageStore.writeBase64(stagedName, image.base64)
  }

  try {
    const parsingTask = scaleProgress(task, 0, PARSING_PROGRESS_FRACTION)
    const parsed = await parseFile(file, stageImage, parsingTask).finally(() => file.remove())
    const exportedAt = decodeTime(parsed.exportedAt, "exportedAt")
    const settings = decodeSettings(parsed.settings)
    const decodingTask = scaleProgress(task, PARSING_PROGRESS_FRACTION, 1)
    const lists = await decodeRecords(parsed.entriesByTable, exportedAt, decodingTask)
    checkIntegrity(lists, stagedNames)
    task.signal.throwIfAborted()
    const records = {
      ...lists,
      people: lists.people.map(person => linkStagedImages(person, stagedNames)),
      reminderPlans: combinePlansPerPerson(lists.reminderPlans),
    }
    return { exportedAt, settings, records, stagedFileNames: [...stagedNames.values()] }
  } catch (error) {
    await removeUnusedImages(services, [...stagedNames.values()])
    throw error
  }
}

/** Deletes the staged images that no restored person refers to. Never rejects. */
export function discardBackup(services: Services, backup: StagedBackup) {
  return removeUnusedImages(services, backup.stagedFileNames)
}
