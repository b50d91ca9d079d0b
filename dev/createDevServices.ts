import { createDatabase } from "@/device/database"
import { createKeyValueStore } from "@/device/keyValueStore"
import { createFakeServices } from "@test/fakes/createFakeServices"

import { createBrowserBackupServices } from "./fakes/createBrowserBackupServices"
import { createBrowserCueServices } from "./fakes/createBrowserCueServices"

/** Real storage, which works in a browser, and a stand-in for everything else. */
export async function createDevServices() {
  const database = createDatabase()
  const services = {
    ...createFakeServices(),
    ...(await createBrowserCueServices()),
    ...(await createBrowserBackupServices()),
    database,
    keyValueStore: createKeyValueStore(),
  }
  services.host.languageCodes = navigator.languages.map(tag => new Intl.Locale(tag).language)
  services.host.deviceType = window.innerWidth >= 768 ? "tablet" : "phone"
  // `?link=namepeg://capture` is a cold start from a widget.
  services.links.initialUrl = new URLSearchParams(location.search).get("link")
  return services
}

export type DevServices = Awaited<ReturnType<typeof createDevServices>>
