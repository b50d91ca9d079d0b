/** The system's photo picker. It runs outside the app and needs no permission. */
export interface PhotoSource {
  /** Resolves to the URI of a temporary copy, or to null when the user cancels. */
  pickPhoto(): Promise<string | null>
  /** The photo that was picked after Android killed the app behind the picker. */
  getPendingPhoto(): Promise<string | null>
}
