import assert from "node:assert/strict"
import type { Browser, BrowserContext, Page } from "playwright-core"

import { launchChromium } from "./launchChromium"
import { startPreviewServer } from "./startPreviewServer"

const LOCAL_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"]
const ACTION_TIMEOUT_MS = 15_000
// A dev server bundles the app during the first request.
const NAVIGATION_TIMEOUT_MS = 180_000

export type ColorScheme = "light" | "dark"

type AppOptions = {
  width?: number
  height?: number
  colorScheme?: ColorScheme
  locale?: string
  deviceScaleFactor?: number
}

function isRemoteUrl(url: URL): boolean {
  return url.hostname !== "" && !LOCAL_HOSTNAMES.includes(url.hostname)
}

/** Returns an array that receives console errors, uncaught errors and blocked remote requests. */
async function recordViolations(context: BrowserContext): Promise<string[]> {
  const violations: string[] = []
  context.on("console", message => {
    if (message.type() === "error") violations.push(`console.error: ${message.text()}`)
  })
  context.on("weberror", webError => violations.push(`Uncaught: ${webError.error().stack}`))
  await context.route(isRemoteUrl, route => {
    violations.push(`Remote request: ${route.request().url()}`)
    return route.abort()
  })
  await context.routeWebSocket(isRemoteUrl, socket => {
    violations.push(`Remote WebSocket: ${socket.url()}`)
  })
  return violations
}

let sharedBrowser: Promise<Browser> | null = null

/** The process does not exit until this is called. */
export async function closeBrowser() {
  await (await sharedBrowser)?.close()
  sharedBrowser = null
}

async function createContext({ width = 390, height = 844, ...options }: AppOptions) {
  sharedBrowser ??= launchChromium()
  const context = await (
    await sharedBrowser
  ).newContext({
    colorScheme: "light",
    locale: "en-US",
    timezoneId: "UTC",
    viewport: { width, height },
    ...options,
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS)
  // tsx wraps named functions in `__name`, including those that `page.evaluate` serializes.
  await context.addInitScript("globalThis.__name = target => target")
  return context
}

/** Runs `action` on a fresh install. Throws if the page logged an error or requested a remote URL. */
export async function withApp<Result>(
  options: AppOptions,
  action: (page: Page) => Promise<Result>
) {
  const context = await createContext(options)
  const server = await startPreviewServer()
  const violations = await recordViolations(context)
  try {
    const page = await context.newPage()
    await page.goto(`${server.url}/?controls=hidden`)
    await page.locator("#root > *").first().waitFor({ state: "attached" })
    return await action(page)
  } finally {
    await context.close()
    server.close()
    assert.ok(violations.length === 0, violations.join("\n"))
  }
}
