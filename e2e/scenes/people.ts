import { loadSamples, openPerson, press, typeInto, waitForApp } from "../support/actions"
import type { Scene } from "../support/scenes"
import { t } from "../support/text"

export const scenes: Scene[] = [
  { name: "people-empty", run: waitForApp },
  { name: "people-list", run: loadSamples },
  {
    name: "people-no-results",
    async run(page) {
      await loadSamples(page)
      await typeInto(page, t("common.search"), "Zebulon")
    },
  },
  {
    name: "people-similar-names",
    async run(page) {
      await loadSamples(page)
      await typeInto(page, t("common.search"), "Katherine")
      await page.getByText(t("people.similarNames")).waitFor()
    },
  },
  {
    name: "capture-draft-offer",
    async run(page) {
      await press(page, t("capture.title"))
      await typeInto(page, t("fields.name"), "Marguerite")
      await page
        .getByRole("button", { name: t("common.close") })
        .click({ position: { x: 10, y: 10 } })
      await page.getByRole("dialog").waitFor({ state: "detached" })
      await press(page, t("capture.title"))
      await page.getByText(t("capture.draft.named", { name: "Marguerite" })).waitFor()
    },
  },
  {
    name: "capture-locating",
    async run(page) {
      await waitForApp(page)
      await page.evaluate(() => void (window.namepeg.services.location.permission.answer = "none"))
      await press(page, t("capture.title"))
      await press(page, t("places.editNamed", { label: t("capture.locating") }))
    },
  },
  {
    name: "capture-no-location",
    async run(page) {
      await waitForApp(page)
      await page.evaluate(() => void (window.namepeg.services.location.position = null))
      await press(page, t("capture.title"))
      await press(page, t("places.editNamed", { label: t("common.noLocation") }))
    },
  },
  {
    name: "capture",
    async run(page) {
      await loadSamples(page)
      await press(page, t("capture.title"))
      await typeInto(page, t("fields.name"), "Marguerite")
    },
  },
  {
    name: "capture-expanded-error",
    async run(page) {
      await press(page, t("capture.title"))
      await press(page, t("capture.more"))
      await press(page, t("common.save"))
    },
  },
  {
    name: "capture-namesake",
    async run(page) {
      await loadSamples(page)
      await press(page, t("capture.title"))
      await typeInto(page, t("fields.name"), "sam okafor")
      await press(page, t("common.save"))
    },
  },
  {
    name: "person",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Dana Whitfield")
    },
  },
  {
    name: "person-edit",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Dana Whitfield")
      await press(page, t("common.edit"))
    },
  },
  {
    name: "person-menu",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Dana Whitfield")
      await press(page, t("person.actions", { name: "Dana Whitfield" }))
    },
  },
  {
    name: "person-deleted",
    async run(page) {
      await loadSamples(page)
      await openPerson(page, "Dana Whitfield")
      await press(page, t("person.actions", { name: "Dana Whitfield" }))
      await press(page, t("common.delete"), "menuitem")
      await press(page, t("common.delete"))
    },
  },
]
