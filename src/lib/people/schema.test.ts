import { personDetailsSchema } from "./schema"

const isValid = fields => personDetailsSchema.isValidSync({ name: "Dana", ...fields })

test("the name limit counts code points", () => {
  expect(isValid({ name: "𠮷".repeat(80) })).toBe(true)
  expect(isValid({ name: "a".repeat(81) })).toBe(false)
})

test.each(["\u200b", "\u202a\u202c", "\0"])("the invisible name %j is blank", name => {
  expect(isValid({ name })).toBe(false)
})

test("a note may have 2,000 characters and no more", () => {
  expect(isValid({ note: "a".repeat(2000) })).toBe(true)
  expect(isValid({ note: "a".repeat(2001) })).toBe(false)
})

test("a birthday is valid exactly when the date exists in a leap year", () => {
  for (let birthdayMonth = 1; birthdayMonth <= 12; birthdayMonth++) {
    for (let birthdayDay = 0; birthdayDay <= 32; birthdayDay++) {
      const exists = new Date(2024, birthdayMonth - 1, birthdayDay).getDate() === birthdayDay
      expect(isValid({ birthdayMonth, birthdayDay })).toBe(exists)
    }
  }
})

test.each([{ birthdayMonth: 3 }, { birthdayDay: 3 }, { birthdayMonth: 3, birthdayDay: "x" }])(
  "%j is not a birthday",
  fields => {
    expect(isValid(fields)).toBe(false)
  }
)
