import fc from "fast-check"

import { formatNameList, parseNameList, TooManyLinesError } from "./parseNameList"

const parseColumns = text => parseNameList(text).map(({ name, hook }) => [name, hook])

test.each([
  ["plain lines", "Ana\nBen"],
  ["CRLF and a BOM", "\ufeffAna\r\nBen\r\n"],
  ["blank lines", "\n\nAna\n \t\nBen\n"],
  ["dashes", "- Ana\n-Ben"],
  ["bullets from a word processor", "•\tAna\n•\tBen"],
  ["numbers", "1. Ana\n(2) Ben"],
  ["numbers and tabs", "1.\tAna\n2.\tBen"],
  ["numbers and dashes", "1 - Ana\n2 - Ben"],
  ["bare numbers", "01 Ana\n02 Ben"],
  ["a number column", "1\tAna\n2\tBen"],
  ["a checklist", "- [ ] Ana\n- [x] Ben"],
  ["indentation", "\tAna\n    Ben"],
  ["a header", "Name\tHook\nAna\t\nBen\t"],
  ["dashes from Apple Notes", "\t\u2043\tAna\n\t\u2043\tBen"],
  ["bullets from WhatsApp", "•\u2060  \u2060Ana\n•\u2060  \u2060Ben"],
  ["directional marks from a contact card", "\u202a1. Ana\u202c\n\u202a2. Ben\u202c"],
  ["symbols as bullets", "✅ Ana\n➡️ Ben"],
  ["nested bullets from Word", "\uf0b7\tAna\n\to\tBen"],
  ["Word's manual line breaks", "Ana\vBen"],
  ["Markdown", "```text\n1. **Ana**\n2. **Ben**\n```"],
  ["a rule between lines", "Ana\n-----\nBen"],
  ["a header above bare numbers", "Name\n1 Ana\n2 Ben"],
  ["a header above a number column", "No.\tStudent name\n1\tAna\n2\tBen"],
  ["an empty header above a number column", "\tName\n1\tAna\n2\tBen"],
  ["a header with a colon", "Names:\nAna\nBen"],
])("reads %s", (_description, text) => {
  expect(parseColumns(text)).toEqual([
    ["Ana", ""],
    ["Ben", ""],
  ])
})

test.each([
  ["Ana\tRed glasses", "Ana", "Red glasses"],
  ["Ana - Red glasses - tall", "Ana", "Red glasses - tall"],
  ["Ana\u00a0–\u00a0Red glasses", "Ana", "Red glasses"],
  ["Ana\t7B\t\tCello", "Ana", "7B, Cello"],
  ['Ana\t"Says ""hi""\ntwice"', "Ana", 'Says "hi" twice'],
  ["Jean-Luc O’Neill", "Jean-Luc O’Neill", ""],
  ['"Duke" Ellington', '"Duke" Ellington', ""],
  ["50 Cent", "50 Cent", ""],
  ["Costa, Ana", "Costa, Ana", ""],
  ["de la Cruz, Ana", "de la Cruz, Ana", ""],
  ["King, Martin, Jr.", "King, Martin, Jr.", ""],
  ["Ana - front row, red glasses; tall", "Ana", "front row, red glasses; tall"],
  ["Costa, Ana - tall, plays cello", "Costa, Ana", "tall, plays cello"],
  ["Costa, Ana\ttall, kind, loud", "Costa, Ana", "tall, kind, loud"],
])("splits %j", (line, name, hook) => {
  expect(parseColumns(line)).toEqual([[name, hook]])
})

test.each([
  "First name\tLast name\tHook\nAna\tCosta\tCello",
  "#\tSurname\tFirst Name\tHook\n1\tCosta\tAna\tCello",
  "Name\tVorname\tNotiz\nCosta\tAna\tCello",
  "Apellidos\tNombre\tNota\nCosta\tAna\tCello",
  "Nom\tPrénom\tNote\nCosta\tAna\tCello",
  "Hook\tName\nCello\tAna Costa",
  "Class 7B\n\nName\tHook\nAna Costa\tCello",
])("takes the name from the columns that the header of %j names", text => {
  expect(parseColumns(text)).toEqual([["Ana Costa", "Cello"]])
})

describe("a list on one line", () => {
  test.each([
    ["Ana, Ben, Cleo", ["Ana", "Ben", "Cleo"]],
    ["Ana,Ben,Cleo,\n", ["Ana", "Ben", "Cleo"]],
    ["Ana, Ben and Cleo", ["Ana", "Ben", "Cleo"]],
    ["Ana, Ben, and Cleo", ["Ana", "Ben", "Cleo"]],
    ["Names:\nAna, Ben, Cleo", ["Ana", "Ben", "Cleo"]],
    ["Ana Costa, Ben Okoro", ["Ana Costa", "Ben Okoro"]],
    ["Ana; Ben", ["Ana", "Ben"]],
    ["Costa, Ana; Okoro, Ben;", ["Costa, Ana", "Okoro, Ben"]],
    ["Ana Costa, Ben Okoro, Jr., Cleo", ["Ana Costa", "Ben Okoro, Jr.", "Cleo"]],
    ['"Costa, Ana" <ana@example.com>, Ben <ben@example.com>', ["Costa, Ana", "Ben"]],
    ["森田葵、佐藤健、鈴木花", ["森田葵", "佐藤健", "鈴木花"]],
    ["森田葵、佐藤健", ["森田葵", "佐藤健"]],
    ["Ana - tall, Ben - beard and glasses", ["Ana", "Ben"]],
  ])("%j is split into %j", (text, names) => {
    expect(parseNameList(text).map(person => person.name)).toEqual(names)
  })

  test("keeps each person's hook", () => {
    expect(parseColumns("Ana - tall, cello; Ben - red glasses")).toEqual([
      ["Ana", "tall, cello"],
      ["Ben", "red glasses"],
    ])
  })

  test("gives each person their own line number", () => {
    expect(parseNameList("Ana; Ben").map(person => person.lineNumber)).toEqual([1, 2])
  })

  test("is refused with 1,001 names", () => {
    expect(() => parseNameList("Ana, ".repeat(1001))).toThrow(TooManyLinesError)
  })
})

test("several lines of Last, First stay one person each", () => {
  expect(parseColumns("García López, Ana María\nOkoro, Ben")).toEqual([
    ["García López, Ana María", ""],
    ["Okoro, Ben", ""],
  ])
})

test("a hook that reads like a column title removes no one", () => {
  expect(parseNameList("Ana\nBen\nCleo - surname\nDan")).toHaveLength(4)
})

test("an empty first cell is a missing name, not indentation", () => {
  expect(parseColumns("Ana\tCello\n\tRed glasses")[1]).toEqual(["", "Red glasses"])
})

test("accepts 1,000 lines with blank lines between them", () => {
  expect(parseNameList("Ana\n\n".repeat(1000))).toHaveLength(1000)
})

test("refuses 1,001 lines", () => {
  expect(() => parseNameList("Ana\n".repeat(1001))).toThrow(TooManyLinesError)
})

test("parsing a formatted list returns the same people", () => {
  const text = fc.stringMatching(/^[A-MØŁ][a-zé’-]{0,8}[a-z]( [A-Z][a-z]{1,8})?$/)
  const rows = fc.array(fc.tuple(text, fc.oneof(text, fc.constant(""))))
  fc.assert(
    fc.property(rows, columns => {
      const people = columns.map(([name, hook]) => ({ lineNumber: 0, name, hook }))
      expect(parseColumns(formatNameList(people))).toEqual(columns)
    }),
    { seed: 1 }
  )
})
