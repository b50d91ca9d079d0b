import assert from "node:assert/strict"
import type { BrowserContext, Page } from "playwright-core"

import { launchChromium } from "./launchChromium"
import { startPreviewServer } from "./startPreviewServer"

const LOCAL_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"]
const ACTION_TIMEOUT_MS = 15_000
// A dev server bundles the app during the first request.
const NAVIGATION_TIMEOUT_MS = 180_000

export type ColorScheme = "light" | "dark"

export type AppOptions = {
  width?: number
  height?: number
  colorScheme?: ColorScheme
  locale?: string
  deviceScaleFactor?: number
}

export type AppSession = {
  page: Page
  /** Closes the browser, then throws if the page logged an error or requested a remote URL. */
  close(): Promise<void>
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

/** Opens the preview as a fresh install. The caller must call `close`; `withApp` does that. */
export async function openApp(options: AppOptions = {}): Promise<AppSession> {
  const { width = 390, height = 844, colorScheme = "light", locale = "en-US" } = options
  const server = await startPreviewServer()
  const browser = await launchChromium()
  const context = await browser.newContext({
    baseURL: server.url,
    colorScheme,
    deviceScaleFactor: options.deviceScaleFactor,
    locale,
    timezoneId: "UTC",
    viewport: { width, height },
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS)
  // tsx wraps named functions in `__name`, including those that `page.evaluate` serializes.
  await context.addInitScript("globalThis.__name = target => target")
  const violations = await recordViolations(context)
  const page = await context.newPage()

  async function close() {
    await browser.close()
    server.close()
    assert.ok(violations.length === 0, violations.join("\n"))
  }

  try {
    await page.goto(server.url)
    await page.locator("#root > *").first().waitFor({ state: "attached" })
  } catch (error) {
    await close()
    throw error
  }
  return { page, close }
}

/** Runs `action` on a fresh install and closes it afterwards. */
export async function withApp<Result>(
  options: AppOptions,
  action: (page: Page) => Promise<Result>
): Promise<Result> {
  const { page, close } = await openApp(options)
  try {
    return await action(page)
  } finally {
    await close()
  }
}
