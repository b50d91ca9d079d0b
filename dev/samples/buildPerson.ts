import type { Person, QuizStat } from "@/lib/records/types"

export function buildPerson(
  fields: Pick<Person, "id" | "name" | "metAt"> & Partial<Person>
): Person {
  return {
    pronunciation: null,
    hook: null,
    hookSource: "manual",
    note: null,
    photoUri: null,
    sketchUri: null,
    company: null,
    role: null,
    meetingContext: null,
    birthdayMonth: null,
    birthdayDay: null,
    placeId: null,
    folderIds: [],
    createdOn: "phone",
    contactSaved: false,
    createdAt: fields.metAt,
    updatedAt: fields.metAt,
    ...fields,
  }
}

export function buildQuizStat(
  person: Person,
  streak: number,
  missedCount: number,
  nextDueAt: number
): QuizStat {
  return {
    personId: person.id,
    gotCount: streak,
    missedCount,
    streak,
    lastResult: streak > 0 ? "got" : "missed",
    nextDueAt,
    state: streak >= 4 ? "known" : "learning",
    updatedAt: person.metAt,
  }
}
