import { format } from "node:util"

import { resetAllStores } from "./resetAllStores"

const IGNORED_WARNINGS = [
  // Bottom Sheet passes dependency arrays to Reanimated's hooks, for the web.
  "Dependencies should only be used on the web",
  // The test renderer has no native view tags.
  "Couldn't find the scrollable node handle id",
]

const printWarning = console.warn

console.warn = (...args: unknown[]) => {
  const message = format(...args)
  if (!IGNORED_WARNINGS.some(warning => message.includes(warning))) printWarning(...args)
}

const consoleErrors: Error[] = []

// Throwing here would let the caller's `catch` hide the error, so the test fails afterwards.
// A test that expects an error replaces this with `jest.spyOn(console, "error")`.
function recordConsoleError(...args: unknown[]) {
  consoleErrors.push(new Error(`Unexpected console.error: ${format(...args)}`))
}

beforeEach(() => {
  console.error = recordConsoleError
})

// Not after each test, when components that subscribe to the stores may still be mounted.
beforeEach(resetAllStores)

afterEach(() => {
  const [firstError] = consoleErrors.splice(0)
  if (firstError) throw firstError
})
