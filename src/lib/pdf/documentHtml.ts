import { escape } from "es-toolkit/string/escape"

import { i18n } from "@/lib/i18n"
import { getInitial } from "@/lib/text/characters"

import { FONT_SIZE_PX, LINE_HEIGHT_PX, PAGE, paginateRows, type Row } from "./pagination"

/** One person as printed. Absent text is an empty string. */
export type PrintedPerson = {
  name: string
  pronunciation: string
  hook: string
  place: string
  date: string
  note: string
  /** A data URI. */
  thumbnailUri: string | null
}

type Heading = { title: string; subtitle: string }

export type Layout = { style: string; headerHtml: string; rows: Row[] }

/** The page label and the table header. */
const HEADER_HEIGHT_PX = 48

const BASE_STYLE = `
  @page { size: ${PAGE.widthPt}pt ${PAGE.heightPt}pt; margin: ${PAGE.marginPt}pt }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body {
    margin: 0; color: #15151c; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
    font: ${FONT_SIZE_PX}px/${LINE_HEIGHT_PX}px -apple-system, Roboto, Helvetica, Arial, sans-serif;
  }
  section + section { break-before: page }
  h1 { margin: 0; font-size: 24px; line-height: 30px; letter-spacing: -0.4px }
  p { margin: 0; white-space: pre-wrap }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  tbody { break-inside: avoid }
  .subtitle { margin: 2px 0 14px; font-size: 13px; line-height: 18px }
  .page-label { display: flex; justify-content: space-between; margin-bottom: 6px; font-size: 9px }
  .muted { color: #62626f }
  .name { font-weight: 700 }
  .picture { display: block; object-fit: cover; border-radius: 22%; text-align: center }
  div.picture { background: #e2eafe; color: #1c44b3; font-weight: 800 }`

/** `dir="auto"` lets each value take the direction of its own script. */
export function buildTextHtml(text: string, className = "") {
  return text ? `<p dir="auto" class="${className}">${escape(text)}</p>` : ""
}

export function buildPictureHtml({ name, thumbnailUri }: PrintedPerson) {
  return thumbnailUri
    ? `<img class="picture" alt="" src="${escape(thumbnailUri)}">`
    : `<div class="picture">${escape(getInitial(name))}</div>`
}

export function buildDocumentHtml({ title, subtitle }: Heading, layout: Layout) {
  const titleHtml = `<h1 dir="auto">${escape(title)}</h1>${buildTextHtml(subtitle, "subtitle muted")}`
  const pages = paginateRows(layout.rows, HEADER_HEIGHT_PX)
  const sections = pages.map((rows, index) => {
    const pageLabel = i18n.t("pdf.pageLabel", { page: index + 1, pageCount: pages.length })
    const labelHtml = `<div class="page-label muted">${buildTextHtml(title)}${buildTextHtml(pageLabel)}</div>`
    const bodyHtml = rows.map(row => `<tbody>${row.html}</tbody>`).join("\n")
    return `<section>${index === 0 ? titleHtml : labelHtml}<table>${layout.headerHtml}${bodyHtml}</table></section>`
  })
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escape(title)}</title>
<style>${BASE_STYLE}${layout.style}</style>
</head>
<body>${sections.join("\n")}</body>
</html>`
}
