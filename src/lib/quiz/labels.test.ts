import { i18n } from "@/lib/i18n"
import { DAY_MS } from "@/lib/time/durations"

import { formatMetLabel } from "./labels"

const NOW = Date.UTC(2027, 0, 13, 10)

test.each([
  [-3, "Met today"],
  [0, "Met today"],
  [1, "Met yesterday"],
  [6, "Met 6 days ago"],
  [14, "Met 2 weeks ago"],
  [70, "Met 2 months ago"],
  [400, "Met 1 year ago"],
])("formatMetLabel for %i days ago", (dayCount, expected) => {
  expect(formatMetLabel(i18n.t, NOW - dayCount * DAY_MS, NOW)).toBe(expected)
})
