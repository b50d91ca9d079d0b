import { once } from "node:events"
import { existsSync } from "node:fs"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import path from "node:path"
import serveFiles from "serve-handler"

const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dev/dist")

type PreviewServer = { url: string; close(): void }

/** Serves dev/dist on a free port, unless PREVIEW_URL names a server that is already running. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close() {} }

  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error("dev/dist does not exist. Run `npm run build:preview` or set PREVIEW_URL.")
  }

  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: PREVIEW_DIRECTORY,
      // A deep link such as /capture is a route of the app, not a file.
      rewrites: [{ source: "**", destination: "/index.html" }],
    })
  )
  await once(server.listen(0, "127.0.0.1"), "listening")
  const { port } = server.address() as AddressInfo

  return {
    url: `http://127.0.0.1:${port}`,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
