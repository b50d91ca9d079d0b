export interface SpeechRecognizer {}
