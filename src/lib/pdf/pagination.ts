/**
 * WebKit does not repeat a table's header when it prints, so the document has one table per page.
 * Heights are estimated from the text, on the high side.
 */

/** A4. */
export const PAGE = { widthPt: 595, heightPt: 842, marginPt: 36 }

/** The printable area in CSS pixels at WebKit's scale, which is the smaller of the two engines. */
export const CONTENT_WIDTH_PX = 650
const CONTENT_HEIGHT_PX = 955

const TITLE_HEIGHT_PX = 72
export const LINE_HEIGHT_PX = 15
export const FONT_SIZE_PX = 11

/** From here on most characters are one em wide: Hangul, kana, Han and emoji. */
const FIRST_WIDE_CODE_POINT = 0x2e80
const NARROW_CHARACTER_WIDTH_EM = 0.6

export type Row = { html: string; heightPx: number }

function estimateLineCount(paragraph: string, widthPx: number) {
  let widthEm = 0
  for (const character of paragraph) {
    const isWide = (character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT
    widthEm += isWide ? 1.1 : NARROW_CHARACTER_WIDTH_EM
  }
  return Math.max(1, Math.ceil((widthEm * FONT_SIZE_PX) / widthPx))
}

export function estimateTextHeight(text: string, widthPx: number) {
  const lineCounts = text.split("\n").map(paragraph => estimateLineCount(paragraph, widthPx))
  return lineCounts.reduce((total, lineCount) => total + lineCount) * LINE_HEIGHT_PX
}

/** Fills pages in order. The first also holds the title, and each holds `headerHeightPx`. */
export function paginateRows(rows: Row[], headerHeightPx: number) {
  let pageRows: Row[] = []
  const pages = [pageRows]
  let usedHeightPx = TITLE_HEIGHT_PX + headerHeightPx
  for (const row of rows) {
    if (pageRows.length > 0 && usedHeightPx + row.heightPx > CONTENT_HEIGHT_PX) {
      pageRows = []
      pages.push(pageRows)
      usedHeightPx = headerHeightPx
    }
    pageRows.push(row)
    usedHeightPx += row.heightPx
  }
  return pages
}
