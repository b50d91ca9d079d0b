/** Hides the app's content in the app switcher. On Android that also blocks screenshots. */
export interface ScreenProtector {
  enable(): Promise<void>
  disable(): Promise<void>
}
