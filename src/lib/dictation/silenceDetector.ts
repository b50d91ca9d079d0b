const MIN_SPEECH_LEVEL_DB = -52
const SILENCE_DROP_DB = 12
const SILENCE_DURATION_MS = 1200

/**
 * Returns a function that takes each level and tells whether the speaker has finished. Silence is
 * relative to the loudest speech so far, because the noise floor can be high.
 */
export function createSilenceDetector() {
  let previousLevelDb = -Infinity
  let speechLevelDb = -Infinity
  let lastSpeechAtMs = 0

  return function hasSpeechEnded(levelDb: number, timeMs: number) {
    // A tap on the screen fills one buffer. Speech fills at least two.
    speechLevelDb = Math.max(speechLevelDb, Math.min(levelDb, previousLevelDb))
    previousLevelDb = levelDb
    if (levelDb > speechLevelDb - SILENCE_DROP_DB) lastSpeechAtMs = timeMs
    return speechLevelDb >= MIN_SPEECH_LEVEL_DB && timeMs - lastSpeechAtMs >= SILENCE_DURATION_MS
  }
}
