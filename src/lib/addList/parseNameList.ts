import { findHeader } from "./header"
import { splitInlineList } from "./splitInlineList"

export const MAX_LINE_COUNT = 1000

export type ListedPerson = { lineNumber: number; name: string; hook: string }

export class TooManyLinesError extends Error {
  constructor(readonly lineCount: number) {
    super(`lineCount ${lineCount} exceeds the limit of ${MAX_LINE_COUNT}`)
  }
}

type Line = { content: string; lineNumber: number }

const LINE_BREAK_PATTERN = /\r\n|[\r\n\v\f\u2028\u2029]/
/** Chat apps and contact cards add these. The joiners U+200C and U+200D belong to a spelling. */
const INVISIBLE_PATTERN = /[\0\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g
const BOLD_PATTERN = /\*\*(.+?)\*\*/g
/** Nothing, a horizontal rule or a code fence. */
const BLANK_LINE_PATTERN = /^(?:[-–—=_*]{3,}|```\w*)?$/
/** A spreadsheet quotes a cell that contains a line break, a tab or a quotation mark. */
const QUOTED_CELL_PATTERN = /(^|\t)"((?:[^"]|"")*)"(?=\t|$)/gm
/** "- ", "• ", "✅ ", "[x] ", "1. ", "(2) ", "3 - ", "#4 ", or a first column that is a number. */
const LIST_MARKER_PATTERN =
  /^(?:[-–—⁃*+•·・◦▪‣●○■☐☑✓\p{Co}]|\p{S}\ufe0f?(?=\s)|o(?=\t)|\[[ xX]?\]|\(?\d+[.):]|\d+ [-–—] |\d+(?=\t)|#\d+) *\t?/u
const BARE_NUMBER_PATTERN = /^\d+ +/
const DASH_SEPARATOR_PATTERN = / [-–—](?: |$)/
const ROW_NUMBER_PATTERN = /^\s*\d+\.?\s*$/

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

function splitLines(text: string): Line[] {
  const plainText = text
    .replace(INVISIBLE_PATTERN, "")
    .replaceAll("\u00a0", " ")
    .replace(BOLD_PATTERN, "$1")
  return unquoteCells(plainText)
    .split(LINE_BREAK_PATTERN)
    .map((content, index) => ({ content, lineNumber: index + 1 }))
    .filter(({ content }) => !BLANK_LINE_PATTERN.test(content.trim()))
}

function splitCells(line: string) {
  return (line.includes("\t") ? line : line.replace(DASH_SEPARATOR_PATTERN, "\t")).split("\t")
}

function joinCells(cells: string[], separator: string) {
  return cells
    .map(cell => cell.trim())
    .filter(Boolean)
    .join(separator)
}

/** Reads a spreadsheet whose header says which columns hold the name. */
function parseTable(lines: Line[], nameIndexes: number[]): ListedPerson[] {
  return lines.map(({ content, lineNumber }) => {
    const cells = content.split("\t")
    const nameCells = nameIndexes.map(index => cells[index] ?? "")
    const hookCells = cells.filter(
      (cell, index) =>
        !nameIndexes.includes(index) && !(index === 0 && ROW_NUMBER_PATTERN.test(cell))
    )
    const name = removeListMarkers(joinCells(nameCells, " "))
    return { lineNumber, name, hook: joinCells(hookCells, ", ") }
  })
}

/** Reads lines that start with the name. */
function parseLines(lines: Line[]): ListedPerson[] {
  // In a table, a leading tab is an empty name. Elsewhere it is indentation.
  const isTable = lines.some(({ content }) => /^ *\S.*\t *\S/.test(removeListMarkers(content)))
  // "50 Cent" is a name, unless every line starts with a number.
  const isNumbered = lines.length > 1 && lines.every(({ content }) => /^\s*\d/.test(content))

  return lines.map(({ content, lineNumber }) => {
    const unmarked = removeListMarkers(content.replace(isTable ? /^ +/ : /^\s+/, ""))
    const line = isNumbered ? unmarked.replace(BARE_NUMBER_PATTERN, "") : unmarked
    const [name = "", ...hookCells] = splitCells(line)
    return { lineNumber, name: name.trim(), hook: joinCells(hookCells, ", ") }
  })
}

/** Only a lone line is split: among several, a separator can divide "Last, First" or columns. */
function expandInlineList(lines: Line[]): Line[] {
  const [line] = lines
  if (!line || lines.length > 1) return lines
  return splitInlineList(line.content).map((content, index) => ({
    content,
    lineNumber: line.lineNumber + index,
  }))
}

/** Reads the people in `text` without validating them. Throws `TooManyLinesError` past the limit. */
export function parseNameList(text: string): ListedPerson[] {
  const lines = splitLines(text)
  const header = findHeader(lines.map(({ content }) => content))
  const personLines = expandInlineList(header ? lines.slice(header.lineIndex + 1) : lines)
  if (personLines.length > MAX_LINE_COUNT) throw new TooManyLinesError(personLines.length)

  return header?.hasColumns ? parseTable(personLines, header.nameIndexes) : parseLines(personLines)
}

/** One line for each person, in the format that `parseNameList` reads as columns. */
export function formatNameList(people: ListedPerson[]) {
  return people.map(({ name, hook }) => (hook ? `${name}\t${hook}` : name)).join("\n")
}
