import { range } from "es-toolkit/math"

import type { NewPerson } from "@/lib/people/addPeople"
import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { loadAllRecords } from "@/lib/records/load"
import { SILENT_TASK } from "@test/fixtures/backups"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { seedPeople, seedRecords } from "@test/support/seed"

import { sharePdf, type PdfOptions } from "./sharePdf"

let services: TestServices

beforeEach(async () => {
  services = await createTestServices()
  services.clock.setNow(Date.UTC(2027, 0, 13, 10))
  await seedRecords(services, {
    folders: [{ id: "class", name: "7/B <i>", createdAt: 0, updatedAt: 0 }],
  })
  await loadAllRecords(services)
})

async function exportPeople(people: NewPerson[], options: PdfOptions = { layout: "list" }) {
  await seedPeople(services, people)
  await sharePdf(services, options, SILENT_TASK)
  return services.pdfRenderer.sharedRequests[0]
}

function countMatches(html: string, text: string) {
  return html.split(text).length - 1
}

test("a row has the thumbnail, name, hook, place, date and note", async () => {
  await services.imageStore.writeBase64("dana.jpg", "ZGFuYQ==")
  const place = { ...EMPTY_PLACE_DETAILS, label: "Café Lark" }
  const dana = { name: "Dana", hook: "Scarf", note: "Tiles", photoUri: "dana.jpg", place }
  const { html } = await exportPeople([dana])
  expect(html).toMatch(/<tr>.*base64,ZGFuYQ==.*Dana.*Scarf.*Café Lark.*13 Jan 2027.*Tiles.*<\/tr>/)
})

test("a note is printed as typed", async () => {
  const { html } = await exportPeople([{ name: "Dana", note: '<b>Tom & "Jo"</b>' }])
  expect(html).toContain("&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;")
})

test.each(["list", "grid"] as const)("no text of the user becomes markup in a %s", async layout => {
  const text = "<i>"
  const place = { ...EMPTY_PLACE_DETAILS, label: text }
  const person = { name: text, pronunciation: text, hook: text, place, folderIds: ["class"] }
  const people = range(40).map(() => ({ ...person, note: text.repeat(100) }))
  const { html } = await exportPeople(people, { layout, folderId: "class" })
  expect(html).not.toContain(text)
})

test("people are in name order, whatever their case and accents", async () => {
  const { html } = await exportPeople([{ name: "Zoë" }, { name: "Émile" }, { name: "ada" }])
  expect(html).toMatch(/ada.*Émile.*Zoë/s)
})

test("every page has the column header", async () => {
  const { html } = await exportPeople(range(40).map(() => ({ name: "Sam" })))
  expect([countMatches(html, "<section>"), countMatches(html, "<thead>")]).toEqual([3, 3])
})

test("a long note takes up more of its page", async () => {
  const { html } = await exportPeople(range(3).map(() => ({ name: "葵", note: "森".repeat(2000) })))
  expect(countMatches(html, "<section>")).toBe(3)
})

test("a note with more lines than a page is printed as one paragraph", async () => {
  const { html } = await exportPeople([{ name: "Dana", note: range(200).join("\n") }])
  expect(html).toContain(range(200).join(" "))
})

test("a folder's PDF has only its members", async () => {
  const people = [{ name: "Dana", folderIds: ["class"] }, { name: "Teo" }]
  const { html } = await exportPeople(people, { layout: "grid", folderId: "class" })
  expect([html.includes("Dana"), html.includes("Teo")]).toEqual([true, false])
})

test("the file name has no path characters of the folder's name", async () => {
  const people = [{ name: "Dana", folderIds: ["class"] }]
  const { fileName } = await exportPeople(people, { layout: "grid", folderId: "class" })
  expect(fileName).toBe("namepeg-7-B-i-2027-01-13.pdf")
})

test("a missing photo leaves the initial", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {})
  const { html } = await exportPeople([{ name: "森田葵", photoUri: "gone.jpg" }])
  expect(html).toContain('<div class="picture">森</div>')
})

test("the file is deleted after sharing", async () => {
  await exportPeople([{ name: "Dana" }])
  expect(services.pdfRenderer.temporaryFiles.size).toBe(0)
})

test("a cancelled export shares nothing and leaves no file", async () => {
  await seedPeople(services, [{ name: "Dana" }])
  const controller = new AbortController()
  const task = { signal: controller.signal, onProgress: () => controller.abort() }

  const sharing = sharePdf(services, { layout: "list" }, task)

  await expect(sharing).rejects.toMatchObject({ name: "AbortError" })
  expect(services.pdfRenderer.sharedRequests).toEqual([])
  expect(services.pdfRenderer.temporaryFiles.size).toBe(0)
})
