import type { TFunction } from "i18next"

import { formatMetLabel } from "@/lib/quiz/labels"
import { maskHook, maskText } from "@/lib/quiz/mask"
import type { Person, Records } from "@/lib/records/types"
import type { Settings } from "@/lib/settings/schema"
import { countCalendarDays, createDateFormat } from "@/lib/time/dateFormat"
import type { LocalNotification, NotificationBody, NotificationRoute } from "@/services/notifier"

import {
  getOccurrenceId,
  listOccurrences,
  type Occurrence,
  type Recall,
  type ScheduleRecords,
} from "./occurrences"

export type NotificationRecords = ScheduleRecords & Pick<Records, "people" | "places">

type PlanSettings = Pick<Settings, "hideOnLockScreen"> & {
  pendingLimit: number
  t: TFunction
  language: string
  uses24HourClock: boolean
}

type Content = Pick<NotificationBody, "title" | "text"> & Pick<LocalNotification, "mode">

/** A longer note is left out: it would not fit, and a cut could expose part of the name. */
const MAX_NOTE_LENGTH = 200

/** The notifications that should be pending at `now`, soonest first. */
export function planNotifications(
  records: NotificationRecords,
  settings: PlanSettings,
  now: number
) {
  const isPrivate = settings.hideOnLockScreen
  return listOccurrences(records, now, settings.pendingLimit).map(
    (occurrence): LocalNotification => {
      const { title, text, mode } = isPrivate
        ? createPrivateContent(occurrence, settings.t)
        : createDetailedContent(occurrence, records, settings)
      const personId = getPersonId(occurrence)
      const body = { title, text, personId, route: getRoute(occurrence), isPrivate }
      return { id: getOccurrenceId(occurrence), at: occurrence.at, body, mode }
    }
  )
}

function getPersonId(occurrence: Occurrence) {
  if (occurrence.type === "group") return null
  return occurrence.type === "recall" ? occurrence.personId : occurrence.followUp.personId
}

function getRoute(occurrence: Occurrence): NotificationRoute {
  if (occurrence.type === "group") return { type: "quiz" }
  if (occurrence.type === "followUp") return { type: "followUps" }
  return { type: occurrence.mode === "quiz" ? "quiz" : "person", personId: occurrence.personId }
}

/** Receives no records. A reminder has no answer actions, as the user cannot tell who is meant. */
function createPrivateContent({ type }: Occurrence, t: TFunction): Content {
  return type === "followUp"
    ? { title: null, text: t("notifications.privateFollowUp"), mode: "followUp" }
    : { title: null, text: t("notifications.privateReminder"), mode: "show" }
}

function createDetailedContent(
  occurrence: Occurrence,
  records: NotificationRecords,
  settings: PlanSettings
): Content {
  const { t } = settings
  if (occurrence.type === "group") {
    const text = t("notifications.group", { count: occurrence.personCount })
    return { title: null, text, mode: "show" }
  }
  if (occurrence.type === "followUp") {
    const { label, personId } = occurrence.followUp
    return { title: label, text: getPerson(records, personId).name, mode: "followUp" }
  }

  const person = getPerson(records, occurrence.personId)
  const { name, hook } = person
  const note = person.note && person.note.length <= MAX_NOTE_LENGTH ? person.note : null
  const meeting = describeMeeting(person, records, settings, occurrence)
  if (occurrence.mode === "show") {
    return { title: name, text: joinLines(hook ?? note, meeting), mode: "show" }
  }
  const cue = hook ? maskHook(hook, name) : note && maskText(note, name)
  const text = joinLines(cue, maskText(meeting, name))
  return { title: t("notifications.quizTitle"), text, mode: "quiz" }
}

function getPerson({ people }: NotificationRecords, personId: string) {
  const person = people.get(personId)
  if (!person) throw new Error(`No person with personId ${personId}`)
  return person
}

/** "Café Lark · Yesterday, 9:40", relative to the delivery of `recall`. */
function describeMeeting(
  { placeId, metAt }: Person,
  { places }: NotificationRecords,
  settings: PlanSettings,
  recall: Recall
) {
  const placeLabel = placeId && places.get(placeId)?.label
  // An earlier day is written with its month, and "13 _____" would reveal the name Jan.
  const hidesDate = recall.mode === "quiz" && countCalendarDays(metAt, recall.at) > 1
  const time = hidesDate
    ? formatMetLabel(settings.t, metAt, recall.at)
    : createDateFormat({ ...settings, now: recall.at }).formatDayAndTime(metAt)
  return placeLabel ? `${placeLabel} · ${time}` : time
}

function joinLines(cue: string | null, meeting: string) {
  return cue ? `${cue}\n${meeting}` : meeting
}
