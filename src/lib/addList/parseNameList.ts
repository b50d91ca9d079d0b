export const MAX_LINE_COUNT = 1000

export type ListedPerson = { lineNumber: number; name: string; hook: string }

export class TooManyLinesError extends Error {
  constructor(readonly lineCount: number) {
    super(`lineCount ${lineCount} exceeds the limit of ${MAX_LINE_COUNT}`)
  }
}

const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/
/** A spreadsheet quotes a cell that contains a line break, a tab or a quotation mark. */
const QUOTED_CELL_PATTERN = /(^|\t)"((?:[^"]|"")*)"(?=\t|$)/gm
/** "- ", "• ", "[x] ", "1. ", "(2) ", "3 - ", "#4 ", or a first column that is a number. */
const LIST_MARKER_PATTERN =
  /^(?:[-–—*+•·◦▪‣●○■☐☑✓\uf0b7]|\[[ x]?\]|\(?\d+[.):]|\d+ [-–—] |\d+\t|#\d+) *\t?/i
const BARE_NUMBER_PATTERN = /^\d+ +/
const DASH_SEPARATOR_PATTERN = / [-–—](?: |$)/
const HEADER_PATTERN = /^((full|first) )?names?$|^(vor)?namen?$|^nombres?$|^(pré)?noms?$/i

function unquoteCells(text: string) {
  return text.replace(
    QUOTED_CELL_PATTERN,
    (_match, separator: string, content: string) =>
      separator + content.replaceAll('""', '"').replace(/\s+/g, " ")
  )
}

function removeListMarkers(line: string): string {
  const remainder = line.replace(LIST_MARKER_PATTERN, "")
  // A checklist has two markers: "- [ ] Ana".
  return remainder.replace(LIST_MARKER_PATTERN, "")
}

function splitColumns(line: string) {
  const separator = line.includes("\t") ? /\t/.exec(line) : DASH_SEPARATOR_PATTERN.exec(line)
  if (!separator) return { name: line.trim(), hook: "" }
  const otherCells = line.slice(separator.index + separator[0].length).split("\t")
  const hook = otherCells
    .map(cell => cell.trim())
    .filter(Boolean)
    .join(", ")
  return { name: line.slice(0, separator.index).trim(), hook }
}

/** Reads one person per line. It does not validate. Throws `TooManyLinesError` past the limit. */
export function parseNameList(text: string): ListedPerson[] {
  const lines = unquoteCells(text.replaceAll("\ufeff", "").replaceAll("\u00a0", " "))
    .split(LINE_BREAK_PATTERN)
    .map((content, index) => ({ content, lineNumber: index + 1 }))
    .filter(({ content }) => content.trim() !== "")
  if (lines.length > MAX_LINE_COUNT) throw new TooManyLinesError(lines.length)

  // In a table, a leading tab is an empty name. Elsewhere it is indentation.
  const isTable = lines.some(({ content }) => /^ *\S.*\t *\S/.test(content))
  // "50 Cent" is a name, unless every line starts with a number.
  const isNumbered = lines.length > 1 && lines.every(({ content }) => /^\s*\d/.test(content))

  const people = lines.map(({ content, lineNumber }) => {
    const unmarked = removeListMarkers(content.replace(isTable ? /^ +/ : /^\s+/, ""))
    const line = isNumbered ? unmarked.replace(BARE_NUMBER_PATTERN, "") : unmarked
    return { lineNumber, ...splitColumns(line) }
  })
  return HEADER_PATTERN.test(people[0]?.name ?? "") ? people.slice(1) : people
}

/** The inverse of `parseNameList`. */
export function formatNameList(people: ListedPerson[]) {
  return people.map(({ name, hook }) => (hook ? `${name}\t${hook}` : name)).join("\n")
}
