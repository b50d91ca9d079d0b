import { removeSavedName } from "./typeAhead"

const saved = { name: "Al", clearedAt: 0 }

test("a keystroke that missed the clearing loses the saved name", () => {
  expect(removeSavedName("AlBe", "B", saved, 50)).toBe("Be")
})

test.each([
  ["A", "Al"],
  ["Al", "Ali"],
])("a similar name keeps its letters when %s becomes %s", (previousText, text) => {
  expect(removeSavedName(text, previousText, saved, 50)).toBe(text)
})

test("a name pasted later keeps its letters", () => {
  expect(removeSavedName("Alice", "", saved, 2000)).toBe("Alice")
})
