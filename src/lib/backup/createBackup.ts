import dayjs from "dayjs"
import { chunk } from "es-toolkit/array/chunk"
import { partition } from "es-toolkit/array/partition"

import { readRecords } from "@/lib/records/access"
import { TABLE_NAMES } from "@/lib/records/tables"
import type { Records, TableName } from "@/lib/records/types"
import { useSettingsStore } from "@/lib/settings/store"
import type { Services } from "@/services"
import type { OutgoingTextFile } from "@/services/documentTransfer"

import { updateBackupHistory } from "./backupHistory"
import { SCHEMA_VERSION, TIME_FIELDS } from "./format"
import { listImageFileNames } from "./imageFileNames"
import { shareFile } from "./shareFile"
import { scaleProgress, type TaskOptions } from "./task"

const RECORDS_PER_WRITE = 500
const RECORD_PROGRESS_FRACTION = 0.1

type Snapshot = { exportedAt: number; records: Records; imageFileNames: string[] }

/** A restore refuses a broken reference, so none may be written. */
function removeBrokenReferences(records: Records, storedFileNames: Set<string | null>): Records {
  const people = new Map(records.people)
  for (const [id, person] of people) {
    people.set(id, {
      ...person,
      photoUri: storedFileNames.has(person.photoUri) ? person.photoUri : null,
      sketchUri: storedFileNames.has(person.sketchUri) ? person.sketchUri : null,
      folderIds: person.folderIds.filter(folderId => records.folders.has(folderId)),
    })
  }
  return { ...records, people }
}

function encodeRecord(table: TableName, record: Record<string, unknown>) {
  const entry = { ...record }
  for (const field of TIME_FIELDS[table]) {
    const timestamp = record[field]
    if (typeof timestamp === "number") entry[field] = new Date(timestamp).toISOString()
  }
  return JSON.stringify(entry)
}

/** Appends `, "key": [...]` with one write for each of `batches`. */
async function appendCollection<Batch>(
  file: OutgoingTextFile,
  key: string,
  batches: Batch[],
  encodeBatch: (batch: Batch) => string | Promise<string>,
  task: TaskOptions
) {
  await file.append(`,\n"${key}":[`)
  for (const [index, batch] of batches.entries()) {
    task.signal.throwIfAborted()
    await file.append(`${index === 0 ? "" : ","}\n${await encodeBatch(batch)}`)
    task.onProgress((index + 1) / batches.length)
  }
  await file.append("]")
}

async function writeSnapshot(
  { imageStore }: Services,
  file: OutgoingTextFile,
  { exportedAt, records, imageFileNames }: Snapshot,
  task: TaskOptions
) {
  const settingsJson = JSON.stringify(useSettingsStore.getState())
  await file.append(
    `{"schemaVersion":${SCHEMA_VERSION},\n"exportedAt":"${new Date(exportedAt).toISOString()}",\n"settings":${settingsJson}`
  )
  const tableFraction = RECORD_PROGRESS_FRACTION / TABLE_NAMES.length
  for (const [index, table] of TABLE_NAMES.entries()) {
    await appendCollection(
      file,
      table,
      chunk([...records[table].values()], RECORDS_PER_WRITE),
      batch => batch.map(record => encodeRecord(table, record)).join(",\n"),
      scaleProgress(task, index * tableFraction, (index + 1) * tableFraction)
    )
  }
  await appendCollection(
    file,
    "images",
    imageFileNames,
    async fileName => JSON.stringify({ fileName, base64: await imageStore.readBase64(fileName) }),
    scaleProgress(task, RECORD_PROGRESS_FRACTION, 1)
  )
  await file.append("}\n")
}

/** Streams everything to a file, holding one image at a time, then shares and deletes the file. */
export async function createBackup(services: Services, task: TaskOptions) {
  const exportedAt = services.clock.getNow()
  const storedRecords = await readRecords(services, reader => reader.getAll())
  const storedFileNames = new Set(await services.imageStore.list())
  const [imageFileNames, missingFileNames] = partition(
    listImageFileNames(storedRecords.people.values()),
    fileName => storedFileNames.has(fileName)
  )
  const records = removeBrokenReferences(storedRecords, storedFileNames)

  const fileName = `namepeg-backup-${dayjs(exportedAt).format("YYYY-MM-DD-HHmm")}.json`
  const file = await services.documentTransfer.createJsonFile(fileName)
  try {
    await writeSnapshot(services, file, { exportedAt, records, imageFileNames }, task)
    await shareFile(services, file, task)
  } finally {
    await file.remove()
  }
  await updateBackupHistory(services, { lastBackupAt: exportedAt })
  return { missingImageCount: missingFileNames.length }
}
