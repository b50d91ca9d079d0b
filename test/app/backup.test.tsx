import { screen } from "@testing-library/react-native"
import { range } from "es-toolkit/math"

import { exportFolderPdf } from "@/components/pdf/exportFolderPdf"
import { DAY_MS } from "@/lib/time/durations"
import { BACKUP_V1_TEXT, editBackup, readNotebook, restoreContent } from "@test/fixtures/backups"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  leaveAndReturn,
  openTab,
  press,
  renderApp,
  restartApp,
  simulate,
} from "@test/support/renderApp"
import { listStored, listStoredNames, seedPeople } from "@test/support/seed"

const FIVE_NAMES = ["Dana", "Teo", "Priya", "Sam", "Orla"]

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation(() => {})
})

/** Launches with people who each have a different photo. */
async function launchWith(names: string[]) {
  const services = await createTestServices()
  for (const [index, name] of names.entries()) {
    const bytes = Buffer.from(range(1000).map(offset => (offset * (index + 1)) % 256))
    await services.imageStore.writeBase64(`${name}.jpg`, bytes.toString("base64"))
    await seedPeople(services, [{ name, photoUri: `${name}.jpg` }])
  }
  return renderApp(services)
}

async function pressSettingsRow(name: string | RegExp) {
  await openTab("Settings")
  await press(name)
}

async function chooseFile(services: TestServices, content: string) {
  services.documentTransfer.setPickedFile(content)
  await pressSettingsRow("Restore")
  await press("Choose a file")
}

/** Makes image reads wait until the returned function is called. */
function blockImageReads(services: TestServices) {
  let unblock = () => {}
  const read = new Promise<string>(resolve => (unblock = () => resolve("AAAA")))
  jest.spyOn(services.imageStore, "readBase64").mockReturnValue(read)
  return unblock
}

test("acceptance 9: five people return with their photos after the app data is deleted", async () => {
  const oldServices = await launchWith(FIVE_NAMES)
  await pressSettingsRow("Back up, Never")
  await press("Back up now")
  await screen.unmount()

  const services = await renderApp()
  services.documentTransfer.setPickedFile(oldServices.documentTransfer.sharedFiles[0].text)
  await press("Restore a backup")
  await press("Choose a file")
  await press("Replace")
  await press("See your people")

  for (const name of FIVE_NAMES) expect(screen.getByText(name)).toBeOnTheScreen()
  expect(await readNotebook(services)).toEqual(await readNotebook(oldServices))
})

describe("backing up", () => {
  test("says beforehand that the file is not encrypted", async () => {
    await launchWith(["Dana"])
    await pressSettingsRow("Back up, Never")
    expect(screen.getByText(/isn’t encrypted/)).toBeOnTheScreen()
  })

  test("leaves its date in Settings, across launches", async () => {
    const services = await launchWith(["Dana"])
    await pressSettingsRow("Back up, Never")
    await press("Back up now")
    await simulate(() => services.clock.advance(3 * DAY_MS))
    await restartApp(services)
    await openTab("Settings")
    expect(screen.getByRole("button", { name: "Back up, 3 days ago" })).toBeOnTheScreen()
  })

  test("runs once after a double tap", async () => {
    const services = await launchWith(["Dana"])
    await pressSettingsRow("Back up, Never")
    const button = screen.getByRole("button", { name: "Back up now" })
    await simulate(() => Promise.all([button.props.onClick({}), button.props.onClick({})]))
    expect(services.documentTransfer.sharedFiles).toHaveLength(1)
  })

  test("shares nothing after Cancel", async () => {
    const services = await launchWith(["Dana"])
    await pressSettingsRow("Back up, Never")
    const unblock = blockImageReads(services)
    await press("Back up now")
    await press("Cancel")
    await simulate(unblock)
    expect(services.documentTransfer.sharedFiles).toEqual([])
    expect(screen.getByRole("button", { name: "Back up now" })).toBeOnTheScreen()
  })

  test("reports a full disk", async () => {
    const services = await launchWith(["Dana"])
    services.documentTransfer.isFull = true
    await pressSettingsRow("Back up, Never")
    await press("Back up now")
    expect(screen.getByText("The backup couldn’t be made")).toBeOnTheScreen()
  })
})

describe("restoring", () => {
  test("shows the backup's date and who would be added", async () => {
    await chooseFile(await launchWith(["Dana"]), BACKUP_V1_TEXT)
    expect(screen.getByText("Backup from 9 Jan 2027, 18:30")).toBeOnTheScreen()
    expect(screen.getByText("Inés Roldán, Orla O’Dwyer, 森田葵 and 2 others")).toBeOnTheScreen()
  })

  test("with Merge keeps everyone, above the free limit", async () => {
    await chooseFile(await launchWith(["Dana"]), BACKUP_V1_TEXT)
    await press("Merge")
    expect(screen.getByText("Your notebook now has 6 people.")).toBeOnTheScreen()
  })

  test("with Replace says who is removed and waits for a confirmation", async () => {
    const services = await launchWith(["Dana"])
    await chooseFile(services, BACKUP_V1_TEXT)
    await press("Replace", "radio")
    expect(screen.getByText("1 person will be removed")).toBeOnTheScreen()
    await press("Replace")
    expect(await listStoredNames(services)).toEqual(["Dana"])
    await press("Replace")
    expect(await listStoredNames(services)).not.toContain("Dana")
  })

  test("leaves no image behind when the user goes back", async () => {
    const services = await launchWith(["Dana"])
    await chooseFile(services, BACKUP_V1_TEXT)
    await press("Back")
    expect(await services.imageStore.list()).toEqual(["Dana.jpg"])
  })

  test("keeps the staged images while the user is in another app", async () => {
    const services = await launchWith([])
    await chooseFile(services, BACKUP_V1_TEXT)
    await leaveAndReturn(services, DAY_MS)
    await press("Replace")
    expect(await services.imageStore.list()).toHaveLength(3)
  })

  test("schedules a follow-up that is due tomorrow", async () => {
    const services = await launchWith([])
    services.notifier.permission.status = "granted"
    await chooseFile(services, BACKUP_V1_TEXT)
    await press("Replace")
    await advanceTime(2000)
    expect(await services.notifier.listPending()).toContainEqual(
      expect.objectContaining({ at: Date.UTC(2027, 0, 14, 9) })
    )
  })

  test("gives the cause of a corrupt file", async () => {
    const content = editBackup(backup => (backup.people[2].note = "x".repeat(2001)))
    await chooseFile(await launchWith([]), content)
    expect(screen.getByText("This backup can't be read")).toBeOnTheScreen()
    expect(screen.getByText("people[2].note is longer than 2,000 characters.")).toBeOnTheScreen()
  })

  test("asks for an update when the file is newer", async () => {
    await chooseFile(await launchWith([]), '{"schemaVersion":2}')
    expect(screen.getByText("This backup needs a newer app")).toBeOnTheScreen()
  })

  test("does not blame the file for a full disk", async () => {
    const services = await launchWith([])
    services.imageStore.isFull = true
    await chooseFile(services, BACKUP_V1_TEXT)
    expect(screen.getByText("The backup couldn’t be restored")).toBeOnTheScreen()
  })
})

describe("the suggestion on People", () => {
  const TEN_NAMES = range(10).map(index => `Guest ${index}`)
  const MESSAGE = "10 new people aren’t backed up."

  test("leads to a backup, which ends it", async () => {
    await launchWith(TEN_NAMES)
    await press("Back up")
    await press("Back up now")
    await press("Done")
    expect(screen.queryByText(MESSAGE)).toBeNull()
  })

  test("stays dismissed after a restart", async () => {
    const services = await launchWith(TEN_NAMES)
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen()
    await press("Dismiss the backup suggestion")
    await restartApp(services)
    expect(screen.queryByText(MESSAGE)).toBeNull()
  })
})

describe("exporting a PDF", () => {
  test("from Settings lists everyone", async () => {
    const services = await launchWith(["Dana", "Teo"])
    await pressSettingsRow("Export PDF")
    expect(services.pdfRenderer.sharedRequests).toEqual([
      expect.objectContaining({ html: expect.stringMatching(/Dana.*Teo/s) }),
    ])
  })

  test("can be tried again after a failure", async () => {
    const services = await launchWith(["Dana"])
    services.pdfRenderer.isFailing = true
    await pressSettingsRow("Export PDF")
    services.pdfRenderer.isFailing = false
    await press("Retry")
    expect(services.pdfRenderer.sharedRequests).toHaveLength(1)
  })

  test("of a folder offers a grid of faces", async () => {
    const services = await createTestServices()
    await restoreContent(services, BACKUP_V1_TEXT)
    const [choir] = await listStored(services, "folders")
    await renderApp(services)
    await simulate(() => exportFolderPdf(services, choir.id))
    await press("Faces and names", "menuitem")
    expect(services.pdfRenderer.sharedRequests[0].fileName).toBe("namepeg-Choir-2027-01-13.pdf")
  })
})
