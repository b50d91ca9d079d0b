/** The name that was last saved from the field, and when the field was cleared. */
export type SavedName = { name: string; clearedAt: number }

/** How long after the clearing a change event can still carry the saved name. */
const STALE_EVENT_WINDOW_MS = 1000

/** What was typed after `savedName` in `fieldText`, or null when it does not start with it. */
export function getTextAfterName(fieldText: string, savedName: string) {
  const text = fieldText.trimStart().replace(/\s+/g, " ")
  return text.startsWith(savedName) ? text.slice(savedName.length).trimStart() : null
}

/**
 * A text input ignores a new value while a keystroke is in flight, and that keystroke's event
 * then starts with the saved name. Returns `text` without it. `previousText` tells such an event
 * from a similar name that is being typed letter by letter.
 */
export function removeSavedName(text: string, previousText: string, saved: SavedName, now: number) {
  if (now - saved.clearedAt > STALE_EVENT_WINDOW_MS) return text
  if (getTextAfterName(previousText, saved.name) !== null) return text
  return getTextAfterName(text, saved.name) || text
}
