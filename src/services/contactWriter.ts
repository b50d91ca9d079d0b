import type { PermissionStatus } from "./types"

export type NewContact = {
  givenName: string
  familyName?: string
  company?: string
  jobTitle?: string
  /** A local file. */
  imageUri?: string
  /** `month` is from 1 to 12. There is no year, so no time zone can move it. */
  birthday?: { month: number; day: number }
}

export interface ContactWriter {
  requestPermission(): Promise<PermissionStatus>
  createContact(contact: NewContact): Promise<void>
}
