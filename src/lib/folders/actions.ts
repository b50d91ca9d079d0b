import { union } from "es-toolkit/array/union"
import { without } from "es-toolkit/array/without"

import { writeRecords } from "@/lib/records/access"
import type { RecordWriter } from "@/lib/records/RecordWriter"
import type { Folder, Person } from "@/lib/records/types"
import type { Services } from "@/services"

import { folderSchema, getFolderNameKey } from "./schema"

const MEMBER_CLAUSE = "WHERE EXISTS (SELECT 1 FROM json_each(folderIds) WHERE value = ?)"

export class DuplicateFolderNameError extends Error {
  constructor(conflictingFolderId: string) {
    super(`name is already used by folderId ${conflictingFolderId}`)
  }
}

async function requireFolder(writer: RecordWriter, folderId: string) {
  const folder = await writer.get("folders", folderId)
  if (!folder) throw new Error(`No folder with folderId ${folderId}`)
  return folder
}

/** Another folder that has the name of `folder`, ignoring case. */
async function findConflictingFolder(writer: RecordWriter, folder: Folder) {
  const nameKey = getFolderNameKey(folder.name)
  return (await writer.list("folders")).find(
    other => other.id !== folder.id && getFolderNameKey(other.name) === nameKey
  )
}

async function putFolder(writer: RecordWriter, fields: Folder) {
  const folder = folderSchema.validateSync(fields)
  const conflictingFolder = await findConflictingFolder(writer, folder)
  if (conflictingFolder) throw new DuplicateFolderNameError(conflictingFolder.id)
  await writer.put("folders", [folder])
  return folder
}

/** Throws `DuplicateFolderNameError` when another folder has `name`, ignoring case. */
export function createFolder(services: Services, name: string) {
  const now = services.clock.getNow()
  const folder = { id: services.host.createUuid(), name, createdAt: now, updatedAt: now }
  return writeRecords(services, writer => putFolder(writer, folder))
}

/** Throws `DuplicateFolderNameError` when another folder has `name`, ignoring case. */
export function renameFolder(services: Services, folderId: string, name: string) {
  return writeRecords(services, async writer => {
    const folder = await requireFolder(writer, folderId)
    return putFolder(writer, { ...folder, name, updatedAt: services.clock.getNow() })
  })
}

function addMembers(writer: RecordWriter, people: Person[], folderId: string, updatedAt: number) {
  const members = people
    .filter(person => !person.folderIds.includes(folderId))
    .map(person => ({ ...person, folderIds: union(person.folderIds, [folderId]), updatedAt }))
  return writer.put("people", members)
}

function removeMembers(
  writer: RecordWriter,
  people: Person[],
  folderId: string,
  updatedAt: number
) {
  const formerMembers = people
    .filter(person => person.folderIds.includes(folderId))
    .map(person => ({ ...person, folderIds: without(person.folderIds, folderId), updatedAt }))
  return writer.put("people", formerMembers)
}

export function addToFolder(services: Services, folderId: string, personIds: string[]) {
  return writeRecords(services, async writer => {
    await requireFolder(writer, folderId)
    const people = await writer.listWhere("people", "id", personIds)
    await addMembers(writer, people, folderId, services.clock.getNow())
  })
}

export function removeFromFolder(services: Services, folderId: string, personIds: string[]) {
  return writeRecords(services, async writer => {
    const people = await writer.listWhere("people", "id", personIds)
    await removeMembers(writer, people, folderId, services.clock.getNow())
  })
}

type DeletedFolder = { folder: Folder; memberIds: string[] }

/** Deletes the folder and keeps its people. Pass the result to `restoreFolder` to undo it. */
export function deleteFolder(services: Services, folderId: string) {
  return writeRecords(services, async (writer): Promise<DeletedFolder> => {
    const folder = await requireFolder(writer, folderId)
    const members = await writer.list("people", MEMBER_CLAUSE, [folderId])
    await removeMembers(writer, members, folderId, services.clock.getNow())
    await writer.remove("folders", [folderId])
    return { folder, memberIds: members.map(person => person.id) }
  })
}

/** When another folder has taken the name since, the members join that one. */
export function restoreFolder(services: Services, { folder, memberIds }: DeletedFolder) {
  return writeRecords(services, async writer => {
    const target =
      (await findConflictingFolder(writer, folder)) ?? (await putFolder(writer, folder))
    const people = await writer.listWhere("people", "id", memberIds)
    await addMembers(writer, people, target.id, services.clock.getNow())
  })
}
