import { SCHEMA_VERSION } from "./format"

export type BackupFault = {
  kind: keyof typeof import("@/lib/i18n/locales/en/backup").restore.faults
  /** A position in the file, such as `people[2].name`. */
  path?: string
  limit?: number
}

/** The content of the file is at fault, as opposed to the device's storage. */
export class InvalidBackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Invalid backup: ${JSON.stringify(fault)}`)
  }
}

export class NewerBackupError extends Error {
  constructor(schemaVersion: number) {
    super(`Backup schemaVersion ${schemaVersion} exceeds the supported version ${SCHEMA_VERSION}`)
  }
}
