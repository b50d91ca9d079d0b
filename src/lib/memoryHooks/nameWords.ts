export const MAX_HOOK_WORD_COUNT = 6

const TITLE_PATTERN =
  /^(dr|prof|mr|mrs|ms|mx|miss|herr|frau|sr|sra|srta|dra|mme|mlle|\p{L}(?=\.))\.?$/iu

export function splitWords(text: string) {
  return text.split(/\s+/).filter(word => word !== "")
}

/** The words of `name` from the first that is not a title or an initial. */
export function listNameWords(name: string) {
  const words = splitWords(name)
  const startIndex = words.findIndex(word => !TITLE_PATTERN.test(word))
  return words.slice(Math.max(0, startIndex))
}
