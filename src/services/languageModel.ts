/** A language model that runs on the device. */
export interface LanguageModel {
  isAvailable(): Promise<boolean>
  /** Has no timeout. Rejects when the model is unavailable or refuses `prompt`. */
  generateText(instructions: string, prompt: string): Promise<string>
}
