import type { LanguageModel } from "@/services/languageModel"

export function createLanguageModel(): LanguageModel {
  throw new Error("Not implemented")
}
