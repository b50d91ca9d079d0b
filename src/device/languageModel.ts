import type { LanguageModel } from "@/services/languageModel"

import nativeModel from "../../modules/language-model"

export function createLanguageModel(): LanguageModel {
  return {
    isAvailable: async () => (await nativeModel?.isAvailable()) ?? false,
    async generateText(instructions, prompt) {
      if (!nativeModel) throw new Error("This platform has no LanguageModel module")
      return nativeModel.generateText(instructions, prompt)
    },
  }
}
