import { waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"
import { t } from "../support/text"

export const scenes: Scene[] = [
  {
    name: "startup-database-failure",
    async run(page) {
      await waitForApp(page)
      // SQLite runs in a worker in the browser.
      await page.addInitScript("window.Worker = undefined")
      await page.reload()
      await page.getByText(t("failures.database.title")).waitFor()
    },
  },
  {
    name: "startup-newer-database",
    async run(page) {
      await waitForApp(page)
      await page.evaluate(() =>
        window.namepeg.services.database.execute("PRAGMA user_version = 99")
      )
      await page.reload()
      await page.getByText(t("failures.newerDatabase.title")).waitFor()
    },
  },
]
