// Every time is in epoch milliseconds.

export type Person = {
  id: string
  name: string
  pronunciation: string | null
  hook: string | null
  hookSource: "manual" | "ai"
  note: string | null
  /** A file name in the `ImageStore`, not an absolute URI. */
  photoUri: string | null
  /** A file name in the `ImageStore`, not an absolute URI. */
  sketchUri: string | null
  company: string | null
  role: string | null
  meetingContext: string | null
  birthdayMonth: number | null
  birthdayDay: number | null
  metAt: number
  placeId: string | null
  folderIds: string[]
  createdOn: "phone" | "tablet" | "watch"
  contactSaved: boolean
  createdAt: number
  updatedAt: number
}

/** Where one meeting took place. It has a pin, a label, both or neither. */
export type Place = {
  id: string
  lat: number | null
  lng: number | null
  accuracyM: number | null
  label: string | null
  locality: string | null
  country: string | null
  /** The origin of `label`. */
  source: "geocoded" | "manual" | "none"
  updatedAt: number
}

export type Folder = {
  id: string
  name: string
  createdAt: number
  updatedAt: number
}

export type ReminderMode = "show" | "quiz"

/** At most one per person. */
export type ReminderPlan = {
  id: string
  personId: string
  /** Minutes after `startedAt`. */
  offsetsMin: number[]
  mode: ReminderMode
  startedAt: number
  updatedAt: number
}

export type QuizResult = "got" | "missed"

/** A person without one is new and due. */
export type QuizStat = {
  personId: string
  gotCount: number
  missedCount: number
  streak: number
  lastResult: QuizResult | null
  nextDueAt: number | null
  state: "new" | "learning" | "known"
  updatedAt: number
}

export type FollowUp = {
  id: string
  personId: string
  label: string
  dueAt: number
  /** False when the user chose only a day, and `dueAt` is 09:00 on it. */
  hasTime: boolean
  state: "pending" | "done" | "snoozed"
  updatedAt: number
}

/** A meeting after the first one. */
export type Encounter = {
  id: string
  personId: string
  metAt: number
  placeId: string | null
  note: string | null
  updatedAt: number
}

export type RecordTypes = {
  places: Place
  folders: Folder
  people: Person
  reminderPlans: ReminderPlan
  quizStats: QuizStat
  followUps: FollowUp
  encounters: Encounter
}

export type TableName = keyof RecordTypes

/** Records by primary key, which is `personId` for `quizStats` and `id` otherwise. */
export type Records = { [Table in TableName]: ReadonlyMap<string, RecordTypes[Table]> }

export type RecordLists = { [Table in TableName]: RecordTypes[Table][] }
