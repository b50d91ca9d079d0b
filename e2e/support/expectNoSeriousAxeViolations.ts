import assert from "node:assert/strict"
import axe from "axe-core"
import type { Page } from "playwright-core"

import { waitForStablePage } from "./waitForStablePage"

declare const window: { axe: typeof axe }

const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ["violations"],
  rules: {
    // A native scroll view is scrollable with assistive technology without being a tab stop.
    "scrollable-region-focusable": { enabled: false },
    // It requires all visible text in the label. On a phone, secondary text such as the interval
    // under "Got it" belongs in `accessibilityHint`, which has no equivalent in the browser build.
    "label-content-name-mismatch": { enabled: false },
  },
}

function formatViolation({ id, help, nodes }: axe.Result): string {
  const elements = nodes.map(node => `  ${node.html}\n  ${node.failureSummary}`)
  return [`${id}: ${help}`, ...elements].join("\n")
}

/** Fails if axe-core finds a violation of serious or critical impact on the page. */
export async function expectNoSeriousAxeViolations(page: Page): Promise<void> {
  // Text that is still fading in would fail the contrast rule.
  await waitForStablePage(page)
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(options => window.axe.run(options), AXE_OPTIONS)

  const seriousViolations = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical"
  )
  assert.ok(seriousViolations.length === 0, seriousViolations.map(formatViolation).join("\n\n"))
}
