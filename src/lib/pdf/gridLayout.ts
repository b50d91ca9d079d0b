import { chunk } from "es-toolkit/array/chunk"

import { buildPictureHtml, buildTextHtml, type Layout, type PrintedPerson } from "./documentHtml"
import { CONTENT_WIDTH_PX, estimateTextHeight, type Row } from "./pagination"

const COLUMN_COUNT = 5
const PICTURE_SIZE_PX = 98
const PICTURE_GAP_PX = 5
const PADDING_PX = 4
const TEXT_WIDTH_PX = CONTENT_WIDTH_PX / COLUMN_COUNT - 2 * PADDING_PX

const STYLE = `
  td { padding: ${PADDING_PX}px; text-align: center; vertical-align: top }
  .picture {
    width: ${PICTURE_SIZE_PX}px; height: ${PICTURE_SIZE_PX}px; margin: 0 auto ${PICTURE_GAP_PX}px;
    font-size: 40px; line-height: ${PICTURE_SIZE_PX}px;
  }`

function buildCellHtml(person: PrintedPerson) {
  const captionHtml =
    buildTextHtml(person.name, "name") + buildTextHtml(person.pronunciation, "muted")
  return `<td>${buildPictureHtml(person)}${captionHtml}</td>`
}

function buildRow(people: PrintedPerson[]): Row {
  const captionHeights = people.map(({ name, pronunciation }) =>
    estimateTextHeight(pronunciation ? `${name}\n${pronunciation}` : name, TEXT_WIDTH_PX)
  )
  return {
    html: `<tr>${people.map(buildCellHtml).join("")}</tr>`,
    heightPx: PICTURE_SIZE_PX + PICTURE_GAP_PX + Math.max(...captionHeights) + 2 * PADDING_PX,
  }
}

/** Faces with names, for a class or a team. */
export function buildGridLayout(people: PrintedPerson[]): Layout {
  return {
    style: STYLE,
    headerHtml: `<colgroup>${"<col>".repeat(COLUMN_COUNT)}</colgroup>`,
    rows: chunk(people, COLUMN_COUNT).map(buildRow),
  }
}
