import { createLanguageModel } from "./languageModel"

let mockNativeModel: object | null = null

jest.mock("../../modules/language-model", () => ({
  __esModule: true,
  get default() {
    return mockNativeModel
  },
}))

describe("without the native module", () => {
  beforeEach(() => {
    mockNativeModel = null
  })

  test("the model is unavailable", async () => {
    expect(await createLanguageModel().isAvailable()).toBe(false)
  })

  test("generateText rejects", async () => {
    await expect(createLanguageModel().generateText("a", "b")).rejects.toThrow("no LanguageModel")
  })
})

test.each([true, false])("the module's availability %s is passed on", async isAvailable => {
  mockNativeModel = { isAvailable: async () => isAvailable }

  expect(await createLanguageModel().isAvailable()).toBe(isAvailable)
})

test("instructions and prompt reach the module separately", async () => {
  const generateText = jest.fn().mockResolvedValue("Daring Dana")
  mockNativeModel = { generateText }

  expect(await createLanguageModel().generateText("Be kind", "Dana")).toBe("Daring Dana")
  expect(generateText).toHaveBeenCalledWith("Be kind", "Dana")
})
