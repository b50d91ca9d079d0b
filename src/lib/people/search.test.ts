import fc from "fast-check"

import { indexRecords } from "@/lib/records/RecordReader"
import { EMPTY_RECORDS } from "@/lib/records/store"
import { buildPerson } from "@dev/samples/buildPerson"
import { createSampleRecords } from "@dev/samples/createSampleRecords"

import { selectEntries } from "./entries"
import { findNamesakes, searchEntries } from "./search"
import { findSimilarNames } from "./similarNames"

const samples = createSampleRecords(Date.UTC(2027, 0, 13), null)
const sampleEntries = selectEntries({
  ...EMPTY_RECORDS,
  people: indexRecords("people", samples.people),
  places: indexRecords("places", samples.places),
  folders: indexRecords("folders", samples.folders),
})

function createEntries(...people) {
  const records = people.map((fields, index) =>
    buildPerson({ id: `${index}`, metAt: -index, ...fields })
  )
  return selectEntries({ ...EMPTY_RECORDS, people: indexRecords("people", records) })
}

const getNames = entries => entries.map(entry => entry.person.name)

describe("searchEntries", () => {
  test.each([
    ["ines", "Inés Roldán"],
    ["lucja", "Łucja Nowak"],
    ["soren", "Søren Lund"],
    ["o'dwyer", "Orla O’Dwyer"],
    ["lark barista", "Teo Marín"],
    ["fieldnote", "Priya Raman"],
    ["keynote", "Priya Raman"],
    ["ladder neighbours", "Łucja Nowak"],
    ["森田", "森田葵"],
  ])("%j finds %s", (query, expectedName) => {
    expect(getNames(searchEntries(sampleEntries, query))).toEqual([expectedName])
  })

  test.each(["%", "_", "(", "\\", ".*"])("%j is matched as text", query => {
    const entries = createEntries({ name: "Ana", note: `a ${query} b` }, { name: "Ben" })

    expect(getNames(searchEntries(entries, query))).toEqual(["Ana"])
  })

  test("name matches rank first", () => {
    const entries = createEntries({ name: "Ana", hook: "Rose garden" }, { name: "Rose" })

    expect(getNames(searchEntries(entries, "rose"))).toEqual(["Rose", "Ana"])
  })

  test("any name finds its own person", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme", minLength: 1 }), name => {
        expect(searchEntries(createEntries({ name }), name)).toHaveLength(1)
      }),
      { seed: 1 }
    )
  })
})

describe("findNamesakes", () => {
  test.each([
    ["Mary  Ann", "mary ann"],
    ["Zoë", "ZOE"],
    ["Zoe\u0308", "Zoë"],
    ["Nguyễn", "Nguyen"],
    ["Νίκος", "ΝΙΚΟΣ"],
    ["İpek", "ipek"],
    ["\u202aDana\u202c", "Dana"],
    ["Anne\u00adliese", "Anneliese"],
  ])("%j and %j are the same name", (savedName, newName) => {
    expect(findNamesakes(createEntries({ name: savedName }), newName)).toHaveLength(1)
  })

  test.each([
    ["किरण", "करण"],
    ["ケン", "ゲン"],
    ["Май", "Маи"],
    ["Sam", "Samuel"],
  ])("%j and %j are different names", (savedName, newName) => {
    expect(findNamesakes(createEntries({ name: savedName }), newName)).toEqual([])
  })
})

describe("findSimilarNames", () => {
  test.each([
    ["Katherine", "Catherine Blay"],
    ["Kath", "Catherine Blay"],
    ["Jon", "Joan Ferrer"],
    ["Pria Ramen", "Priya Raman"],
  ])("%j finds %s", (query, expectedName) => {
    expect(getNames(findSimilarNames(sampleEntries, query))).toEqual([expectedName])
  })

  test("an unrelated name finds no one", () => {
    expect(findSimilarNames(sampleEntries, "Zebulon")).toEqual([])
  })

  test("the closest spelling is first", () => {
    const entries = createEntries({ name: "Marcie" }, { name: "Marcus" })

    expect(getNames(findSimilarNames(entries, "Markus"))[0]).toBe("Marcus")
  })

  test("a name with one letter replaced is always found", () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-z]{3,12}$/),
        fc.nat(),
        fc.stringMatching(/^[a-z]$/),
        (name, position, letter) => {
          const query = [...name].with(position % name.length, letter).join("")
          expect(findSimilarNames(createEntries({ name }), query)).toHaveLength(1)
        }
      ),
      { seed: 1 }
    )
  })
})
