import { waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"

export const scenes: Scene[] = [
  {
    name: "startup-database-failure",
    async run(page) {
      await waitForApp(page)
      // SQLite runs in a worker in the browser.
      await page.addInitScript("window.Worker = undefined")
      await page.reload()
      await page.getByText("Your notebook can’t be opened").waitFor()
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
      await page.getByText("Update Namepeg to continue").waitFor()
    },
  },
]
