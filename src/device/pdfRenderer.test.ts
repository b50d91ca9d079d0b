import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

import { files } from "@test/fixtures/mockFileSystem"

import { createPdfRenderer } from "./pdfRenderer"

jest.mock("expo-file-system", () => jest.requireActual("@test/fixtures/mockFileSystem"))
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }))
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const PRINTED_URI = "file:///cache/Print/random.pdf"

function renderPdf() {
  const page = { widthPt: 595, heightPt: 842, marginPt: 36 }
  return createPdfRenderer().render({ html: "<p>Dana</p>", fileName: "people.pdf", page })
}

beforeEach(() => {
  files.clear()
  files.set(PRINTED_URI, "pdf")
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 })
})

test("passes the page size and the margins that iOS needs", async () => {
  await renderPdf()
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<p>Dana</p>",
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  })
})

test("shares the PDF under the requested name", async () => {
  await (await renderPdf()).share()
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/people\.pdf$/), {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  })
})

test("removing the PDF leaves no copy", async () => {
  await (await renderPdf()).remove()
  expect(files.size).toBe(0)
})

test("rejects when the web view never answers", async () => {
  jest.useFakeTimers()
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}))
  const assertion = expect(renderPdf()).rejects.toThrow("timed out")
  await jest.advanceTimersByTimeAsync(120_000)
  await assertion
})
