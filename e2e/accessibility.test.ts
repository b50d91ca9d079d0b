import { after, test } from "node:test"

import { expectNoSeriousAxeViolations } from "./support/expectNoSeriousAxeViolations"
import { closeBrowser, withApp } from "./support/openApp"
import { loadScenes } from "./support/scenes"

after(closeBrowser)

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious accessibility violations in either theme`, () =>
    withApp({ colorScheme: "light" }, async page => {
      await scene.run(page)
      await expectNoSeriousAxeViolations(page)

      await page.emulateMedia({ colorScheme: "dark" })
      await expectNoSeriousAxeViolations(page)
    }))
}
