import { normalizeText } from "@/lib/text/normalizeText"

/** `nameIndexes` are the columns that make up a name, in the order in which it is spoken. */
type Header = { lineIndex: number; hasColumns: boolean; nameIndexes: number[] }

/** A sheet's title and date can precede its header. */
const MAX_HEADER_LINE_INDEX = 4

const TITLE_PATTERNS = {
  fullName: /^(full name|vollstandiger name|nombre completo|nom complet)$/,
  givenName: /^((first|given) ?name|forename|vorname|prenom)[sn]?$/,
  familyName: /^((last|family) ?name|surname|nachname|familienname|apellido|nom de famille)[sn]?$/,
  /** The family name beside "Vorname" or "Prénom", and the given name beside "Apellidos". */
  name: /^(((student|pupil|guest|attendee) )?names?|namen|nombres?|noms?)$/,
}

function findNameIndexes(cells: string[]) {
  const titles = cells.map(cell => normalizeText(cell).replace(/ ?:$/, ""))
  const findIndex = (pattern: RegExp) => titles.findIndex(title => pattern.test(title))

  const fullNameIndex = findIndex(TITLE_PATTERNS.fullName)
  if (fullNameIndex !== -1) return [fullNameIndex]

  const givenIndex = findIndex(TITLE_PATTERNS.givenName)
  const familyIndex = findIndex(TITLE_PATTERNS.familyName)
  if (givenIndex !== -1 && familyIndex !== -1) return [givenIndex, familyIndex]
  return [givenIndex, findIndex(TITLE_PATTERNS.name), familyIndex].filter(index => index !== -1)
}

/** Finds the column titles: in the first line, or in the first that has tab-separated columns. */
export function findHeader(lines: string[]): Header | null {
  const firstTableIndex = lines.findIndex(line => /\S\t+\S/.test(line))
  for (const lineIndex of [0, firstTableIndex]) {
    const line = lines[lineIndex]
    if (line === undefined || lineIndex > MAX_HEADER_LINE_INDEX) continue
    const hasColumns = line.includes("\t")
    // Without tabs, only the text before a dash can be the title: "Name - Hook".
    const nameIndexes = findNameIndexes(hasColumns ? line.split("\t") : line.split(/ [-–—] /, 1))
    if (nameIndexes.length > 0) return { lineIndex, hasColumns, nameIndexes }
  }
  return null
}
