import type { SpeechRecognizer } from "@/services/speechRecognizer"

export class FakeSpeechRecognizer implements SpeechRecognizer {}
