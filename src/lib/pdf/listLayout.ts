import { escape } from "es-toolkit/string/escape"

import { i18n } from "@/lib/i18n"

import { buildPictureHtml, buildTextHtml, type Layout, type PrintedPerson } from "./documentHtml"
import { CONTENT_WIDTH_PX, estimateTextHeight, LINE_HEIGHT_PX, type Row } from "./pagination"

/** Fractions of the page width. */
const COLUMN_WIDTHS = {
  picture: 0.075,
  name: 0.185,
  hook: 0.22,
  place: 0.17,
  date: 0.12,
  note: 0.23,
}
const TEXT_COLUMNS = ["name", "hook", "place", "date", "note"] as const

const PICTURE_SIZE_PX = 38
const PADDING_PX = 6
const COLUMN_GAP_PX = 10
/** A taller note goes under its row at full width, so that the longest one still fits a page. */
const MAX_NOTE_CELL_HEIGHT_PX = 6 * LINE_HEIGHT_PX

/** A note of so many lines that it is taller than this loses its line breaks. */
const MAX_NOTE_HEIGHT_PX = 45 * LINE_HEIGHT_PX
const FULL_NOTE_WIDTH = 1 - COLUMN_WIDTHS.picture

const STYLE = `
  th, td { padding: ${PADDING_PX}px ${COLUMN_GAP_PX}px ${PADDING_PX}px 0; text-align: left; vertical-align: top }
  th { border-bottom: 2px solid #2557e0; color: #1c44b3 }
  td p { text-align: left }
  tbody { border-bottom: 1px solid #dcdce3 }
  tr + tr td { padding-top: 0 }
  .picture { width: ${PICTURE_SIZE_PX}px; height: ${PICTURE_SIZE_PX}px; font-size: 16px; line-height: ${PICTURE_SIZE_PX}px }`

function estimateCellHeight(text: string, widthFraction: number) {
  return text ? estimateTextHeight(text, widthFraction * CONTENT_WIDTH_PX - COLUMN_GAP_PX) : 0
}

function buildRow(person: PrintedPerson): Row {
  const isNoteLong = estimateCellHeight(person.note, COLUMN_WIDTHS.note) > MAX_NOTE_CELL_HEIGHT_PX
  const shortNote = isNoteLong ? "" : person.note
  const cells = [
    buildPictureHtml(person),
    buildTextHtml(person.name, "name") + buildTextHtml(person.pronunciation, "muted"),
    buildTextHtml(person.hook),
    buildTextHtml(person.place),
    buildTextHtml(person.date),
    buildTextHtml(shortNote),
  ]
  const contentHeightPx = Math.max(
    PICTURE_SIZE_PX,
    estimateCellHeight(person.name, COLUMN_WIDTHS.name) +
      estimateCellHeight(person.pronunciation, COLUMN_WIDTHS.name),
    estimateCellHeight(person.hook, COLUMN_WIDTHS.hook),
    estimateCellHeight(person.place, COLUMN_WIDTHS.place),
    estimateCellHeight(shortNote, COLUMN_WIDTHS.note)
  )
  const html = `<tr>${cells.map(cell => `<td>${cell}</td>`).join("")}</tr>`
  const heightPx = contentHeightPx + 2 * PADDING_PX + 1
  if (!isNoteLong) return { html, heightPx }

  const fitsPage = estimateCellHeight(person.note, FULL_NOTE_WIDTH) <= MAX_NOTE_HEIGHT_PX
  const longNote = fitsPage ? person.note : person.note.replace(/\s+/g, " ")
  return {
    html: `${html}<tr><td></td><td colspan="${TEXT_COLUMNS.length}">${buildTextHtml(longNote)}</td></tr>`,
    heightPx: heightPx + estimateCellHeight(longNote, FULL_NOTE_WIDTH) + PADDING_PX,
  }
}

/** One row per person. */
export function buildListLayout(people: PrintedPerson[]): Layout {
  const columns = Object.values(COLUMN_WIDTHS).map(width => `<col style="width: ${width * 100}%">`)
  const headers = TEXT_COLUMNS.map(column => `<th>${escape(i18n.t(`pdf.columns.${column}`))}</th>`)
  return {
    style: STYLE,
    headerHtml: `<colgroup>${columns.join("")}</colgroup><thead><tr><th></th>${headers.join("")}</tr></thead>`,
    rows: people.map(buildRow),
  }
}
