import type { LanguageModel } from "@/services/languageModel"

export class FakeLanguageModel implements LanguageModel {}
