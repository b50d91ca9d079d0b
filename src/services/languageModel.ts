export interface LanguageModel {}
