import type { Page } from "playwright-core"

const IDLE_DURATION_MS = 300
const TIMEOUT_MS = 3_000

/** Waits for fonts and for the DOM to stop changing. An endless animation only delays it. */
export async function waitForStablePage(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      await document.fonts.ready

      // Reanimated writes inline styles, so each of its frames is a mutation.
      const startTime = performance.now()
      let lastChangeTime = startTime
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()))
      observer.observe(document, { attributes: true, childList: true, subtree: true })

      while (
        performance.now() - lastChangeTime < idleDurationMs &&
        performance.now() - startTime < timeoutMs
      ) {
        await new Promise(requestAnimationFrame)
      }
      observer.disconnect()
    },
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: TIMEOUT_MS }
  )
}
