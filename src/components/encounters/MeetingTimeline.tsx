import type { PersonEntry } from "@/lib/people/entries"

export function MeetingTimeline(_props: { entry: PersonEntry }) {
  return null
}
