import dayjs from "dayjs"
import { sortBy } from "es-toolkit/array/sortBy"

import { shareFile } from "@/lib/backup/shareFile"
import type { TaskOptions } from "@/lib/backup/task"
import { i18n } from "@/lib/i18n"
import { selectEntries, type PersonEntry } from "@/lib/people/entries"
import { waitForRecords } from "@/lib/records/store"
import type { Person } from "@/lib/records/types"
import { normalizeText } from "@/lib/text/normalizeText"
import { createDateFormat } from "@/lib/time/dateFormat"
import type { Services } from "@/services"

import { buildDocumentHtml, type PrintedPerson } from "./documentHtml"
import { buildGridLayout } from "./gridLayout"
import { buildListLayout } from "./listLayout"
import { PAGE } from "./pagination"

/** Without `folderId`, everyone. */
export type PdfOptions = { layout: "list" | "grid"; folderId?: string }

/** Thumbnails are embedded in one HTML string, so they are no larger than print needs. */
const LAYOUTS = {
  list: { buildLayout: buildListLayout, thumbnailEdgePx: 128 },
  grid: { buildLayout: buildGridLayout, thumbnailEdgePx: 360 },
}

/** The rest of the progress bar belongs to the renderer, which reports none. */
const THUMBNAIL_PROGRESS_FRACTION = 0.9

/** The photo, or else the sketch. For an unreadable image, the PDF shows the initial. */
async function createThumbnail({ imageStore }: Services, person: Person, maxEdgePx: number) {
  const fileName = person.photoUri ?? person.sketchUri
  if (!fileName) return null
  return imageStore.createThumbnail(fileName, maxEdgePx).catch((error: unknown) => {
    console.warn(`Failed to create a thumbnail of ${fileName}`, error)
    return null
  })
}

function sortByName(entries: PersonEntry[]) {
  const keyedEntries = entries.map(entry => ({ entry, key: normalizeText(entry.person.name) }))
  return sortBy(keyedEntries, ["key"]).map(({ entry }) => entry)
}

function getFileName(folderName: string | undefined, now: number) {
  const safeFolderName = folderName?.match(/[\p{L}\p{M}\p{N}]+/gu)?.join("-") ?? "people"
  return `namepeg-${safeFolderName}-${dayjs(now).format("YYYY-MM-DD")}.pdf`
}

/** Renders people in name order, opens the share sheet, and deletes the file. */
export async function sharePdf(services: Services, options: PdfOptions, task: TaskOptions) {
  const { folderId } = options
  const { buildLayout, thumbnailEdgePx } = LAYOUTS[options.layout]
  const records = await waitForRecords()
  const folder = folderId === undefined ? undefined : records.folders.get(folderId)
  const entries = selectEntries(records).filter(
    ({ person }) => folderId === undefined || person.folderIds.includes(folderId)
  )
  const now = services.clock.getNow()
  const { formatFullDate } = createDateFormat({
    t: i18n.t,
    language: i18n.language,
    now,
    uses24HourClock: services.host.uses24HourClock(),
  })

  const people: PrintedPerson[] = []
  for (const { person, place } of sortByName(entries)) {
    task.signal.throwIfAborted()
    people.push({
      name: person.name,
      pronunciation: person.pronunciation ?? "",
      hook: person.hook ?? "",
      place: place?.label ?? "",
      date: formatFullDate(person.metAt),
      note: person.note ?? "",
      thumbnailUri: await createThumbnail(services, person, thumbnailEdgePx),
    })
    task.onProgress((people.length / entries.length) * THUMBNAIL_PROGRESS_FRACTION)
  }

  const heading = {
    title: folder?.name ?? i18n.t("pdf.title"),
    subtitle: i18n.t("pdf.subtitle", { count: people.length, date: formatFullDate(now) }),
  }
  const file = await services.pdfRenderer.render({
    html: buildDocumentHtml(heading, buildLayout(people)),
    fileName: getFileName(folder?.name, now),
    page: PAGE,
  })
  try {
    await shareFile(services, file, task)
  } finally {
    await file.remove()
  }
}
