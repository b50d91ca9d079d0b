import { screen } from "@testing-library/react-native"

import { updateSettings } from "@/lib/settings/store"
import { createTestServices } from "@test/support/createTestServices"
import { createNotifyingServices } from "@test/support/notifications"
import {
  leaveAndReturn,
  openPerson,
  getTab,
  openTab,
  press,
  renderApp,
  restartApp,
} from "@test/support/renderApp"
import { seedPerson } from "@test/support/seed"

async function createServicesWithSystemLanguages(languageCodes: string[]) {
  const services = await createTestServices()
  services.host.languageCodes = languageCodes
  return services
}

async function renderWithSystemLanguages(languageCodes: string[]) {
  return renderApp(await createServicesWithSystemLanguages(languageCodes))
}

async function chooseGermanInSettings() {
  await openTab("Settings")
  await press("Language, System")
  await press("Deutsch", "radio")
}

describe("the system language", () => {
  test.each([
    ["de", "Einstellungen"],
    ["es", "Ajustes"],
    ["fr", "Réglages"],
  ])("%s is used on a fresh install", async (languageCode, settingsLabel) => {
    await renderWithSystemLanguages([languageCode])
    expect(getTab(settingsLabel)).toBeOnTheScreen()
  })

  test("falls back to English when it is not supported", async () => {
    await renderWithSystemLanguages(["ja"])
    expect(getTab("Settings")).toBeOnTheScreen()
  })

  test("is the first supported one of the user's preferences", async () => {
    await renderWithSystemLanguages(["ca", "es", "en"])
    expect(getTab("Ajustes")).toBeOnTheScreen()
  })

  test("is read again when the app returns to the foreground", async () => {
    const services = await renderWithSystemLanguages(["en"])
    services.host.languageCodes = ["fr"]
    await leaveAndReturn(services)

    expect(getTab("Réglages")).toBeOnTheScreen()
  })
})

describe("the choice in Settings", () => {
  test("applies at once", async () => {
    await renderApp()
    await chooseGermanInSettings()

    expect(screen.getByRole("button", { name: "Sprache, Deutsch" })).toBeOnTheScreen()
  })

  test("survives a restart", async () => {
    const services = await renderApp()
    await chooseGermanInSettings()
    await restartApp(services)

    expect(getTab("Einstellungen")).toBeOnTheScreen()
  })

  test("can be returned to the system language", async () => {
    const services = await createServicesWithSystemLanguages(["fr"])
    await updateSettings(services, { language: "de" })
    await renderApp(services)
    await openTab("Einstellungen")
    await press("Sprache, Deutsch")
    await press("System", "radio")

    expect(getTab("Réglages")).toBeOnTheScreen()
  })
})

describe.each([
  { language: "de", month: "Oktober 2026", date: "4. Okt. 2026", birthday: "29. Februar" },
  { language: "es", month: "octubre de 2026", date: "4 oct 2026", birthday: "29 de febrero" },
  { language: "fr", month: "octobre 2026", date: "4 oct. 2026", birthday: "29 février" },
])("dates in $language", ({ language, month, date, birthday }) => {
  beforeEach(async () => {
    const services = await createServicesWithSystemLanguages([language])
    const metAt = +new Date(2026, 9, 4, 12)
    await seedPerson(services, { name: "Dana", metAt, birthdayMonth: 2, birthdayDay: 29 })
    await renderApp(services)
  })

  test(`a month heading reads ${month}`, () => {
    expect(screen.getByText(new RegExp(`^${month}$`, "i"))).toBeOnTheScreen()
  })

  test(`a meeting date reads ${date}`, () => {
    expect(screen.getByText(date)).toBeOnTheScreen()
  })

  test(`a birthday reads ${birthday}`, async () => {
    await openPerson("Dana")
    expect(screen.getByText(birthday)).toBeOnTheScreen()
  })
})

describe("after a change of language", () => {
  async function renderWithDanaAndChooseGerman() {
    const services = await createNotifyingServices()
    await seedPerson(services, { name: "Dana" })
    await renderApp(services)
    await chooseGermanInSettings()
    return services
  }

  test("pending reminders are rescheduled in the new language", async () => {
    const { notifier } = await renderWithDanaAndChooseGerman()
    const titles = notifier.pending.map(({ body }) => body.title)

    expect(new Set(titles)).toEqual(new Set(["Wen hast du getroffen?"]))
  })

  test("the notification actions are relabelled", async () => {
    const { notifier } = await renderWithDanaAndChooseGerman()
    expect(notifier.labels).toMatchObject({ got: "Gewusst", missed: "Nicht gewusst" })
  })

  test.each([
    ["language attribute", 'lang="de"'],
    ["title", "Wen ich getroffen habe"],
    ["subtitle", "1 Person · 13. Jan. 2027"],
    ["column heading", "Eselsbrücke"],
  ])("the PDF's %s is translated", async (_part, expectedText) => {
    const { pdfRenderer } = await renderWithDanaAndChooseGerman()
    await press("PDF exportieren")

    expect(pdfRenderer.sharedRequests[0]?.html).toContain(expectedText)
  })
})
