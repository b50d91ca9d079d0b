import { getInitial } from "./characters"

test.each([
  ["dana", "D"],
  ["森田葵", "森"],
  ["𠮷田", "𠮷"],
  ["किरण", "कि"],
  ["“Duke”", "D"],
  ["🙂", "🙂"],
])("the initial of %s is %s", (name, expected) => {
  expect(getInitial(name)).toBe(expected)
})
