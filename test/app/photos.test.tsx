import { screen } from "@testing-library/react-native"

import { navigationRef } from "@/navigation/navigationRef"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { getOnlyPerson, openSeededPerson } from "@test/support/openSeededPerson"
import {
  leaveAndReturn,
  press,
  renderApp,
  restartApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPeople } from "@test/support/seed"

const PERSON_WITH_PHOTO = { name: "Dana", photoUri: "old.jpg" }

async function openCamera(buttonName = "Add a photo") {
  await press(buttonName)
  await press("Take photo", "menuitem")
}

async function chooseFromLibrary(buttonName = "Add a photo") {
  await press(buttonName)
  await press("Choose from library", "menuitem")
}

async function takeAndUsePhoto() {
  await press("Take photo")
  await press("Use photo")
}

async function openCaptureDetails() {
  const services = await renderApp()
  await press("Add someone")
  await typeInto("Name", "Dana")
  await press("More")
  return services
}

function listFileContents({ imageStore }: TestServices) {
  return [...imageStore.files.values()].map(base64 => atob(base64))
}

async function readPhoto(services: TestServices) {
  const { photoUri } = await getOnlyPerson(services)
  return photoUri && atob(await services.imageStore.readBase64(photoUri))
}

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation(() => {})
})

describe("camera", () => {
  test("a photo is saved to the person", async () => {
    const services = await openSeededPerson()
    await openCamera()
    await takeAndUsePhoto()

    expect(await readPhoto(services)).toBe("back camera photo")
    expect(screen.getByRole("button", { name: "View photo" })).toBeOnTheScreen()
  })

  test("a retake with the front camera keeps only the second photo", async () => {
    const services = await openSeededPerson()
    await openCamera()
    await press("Take photo")
    await press("Retake")
    await press("Switch to the front camera")
    await takeAndUsePhoto()

    expect(listFileContents(services)).toEqual(["front camera photo"])
  })

  test("leaving without Use photo leaves no file", async () => {
    const services = await openSeededPerson()
    await openCamera()
    await press("Take photo")
    await press("Back")

    expect(listFileContents(services)).toEqual([])
  })

  test("a denied camera starts once it is allowed in Settings", async () => {
    const services = await openSeededPerson()
    services.camera.permission.answer = "denied"
    await openCamera()
    await press("Open Settings")
    services.camera.permission.status = "granted"
    await leaveAndReturn(services)

    expect(services.host.openSettingsCount).toBe(1)
    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled()
  })

  test("a denied camera still offers the library", async () => {
    const services = await openSeededPerson()
    services.camera.permission.answer = "denied"
    await openCamera()
    await press("Choose from library")
    await press("Use photo")

    expect(await readPhoto(services)).toBe("library photo")
  })

  test("a camera that did not start can be tried again", async () => {
    const services = await openSeededPerson()
    services.camera.failure = "start"
    await openCamera()
    services.camera.failure = "none"
    await press("Retry")

    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled()
  })

  test("a failed shutter is reported", async () => {
    const services = await openSeededPerson()
    services.camera.failure = "shutter"
    await openCamera()
    await press("Take photo")

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be taken/)
  })

  test("a failed save keeps the photo for another try", async () => {
    const services = await openSeededPerson()
    await openCamera()
    await press("Take photo")
    jest.spyOn(services.database, "query").mockRejectedValueOnce(new Error("Disk I/O error"))
    await press("Use photo")
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/)
    await press("Use photo")

    expect(await readPhoto(services)).toBe("back camera photo")
  })
})

describe("a person's photo", () => {
  test("a replacement deletes the old file", async () => {
    const services = await openSeededPerson(PERSON_WITH_PHOTO)
    await press("View photo")
    await chooseFromLibrary("Replace")

    expect(listFileContents(services)).toEqual(["library photo"])
  })

  test("a removal deletes the file", async () => {
    const services = await openSeededPerson(PERSON_WITH_PHOTO)
    await press("Photo of Dana")
    await press("Remove")
    await press("Remove")

    expect(await readPhoto(services)).toBeNull()
    expect(listFileContents(services)).toEqual([])
  })

  test("a cancelled picker changes nothing", async () => {
    const services = await openSeededPerson(PERSON_WITH_PHOTO)
    services.photoSource.outcome = "cancelled"
    await press("View photo")
    await chooseFromLibrary("Replace")

    expect(await readPhoto(services)).toBe("old.jpg")
  })

  test("a full disk is reported and keeps the old photo", async () => {
    const services = await openSeededPerson(PERSON_WITH_PHOTO)
    services.imageStore.isFull = true
    await press("View photo")
    await chooseFromLibrary("Replace")

    expect(screen.getByText(/That photo couldn’t be added/)).toBeOnTheScreen()
    expect(await readPhoto(services)).toBe("old.jpg")
  })

  test("a photo picked while the process was dead reaches the person", async () => {
    const services = await openSeededPerson()
    services.photoSource.outcome = "interrupted"
    await chooseFromLibrary()
    await restartApp(services)

    expect(await readPhoto(services)).toBe("library photo")
  })

  test("a file left by a crash is deleted at the next launch", async () => {
    const services = await openSeededPerson(PERSON_WITH_PHOTO)
    await services.imageStore.writeBase64("orphan.jpg", "")
    await restartApp(services)

    expect(await services.imageStore.list()).toEqual(["old.jpg"])
  })
})

describe("a photo in Capture", () => {
  test("is saved with the typed name", async () => {
    const services = await openCaptureDetails()
    await openCamera()
    await takeAndUsePhoto()
    await press("Save")

    expect(await getOnlyPerson(services)).toMatchObject({ name: "Dana" })
    expect(await readPhoto(services)).toBe("back camera photo")
  })

  test("is deleted when another replaces it", async () => {
    const services = await openCaptureDetails()
    await chooseFromLibrary()
    await openCamera("Change photo")
    await takeAndUsePhoto()

    expect(listFileContents(services)).toEqual(["back camera photo"])
  })

  test("is deleted with its draft", async () => {
    const services = await openCaptureDetails()
    await chooseFromLibrary()
    await press("Close")
    await press("Add someone")
    await press("Discard draft")
    await press("Discard")

    expect(listFileContents(services)).toEqual([])
  })

  test.each(["picked", "interrupted"] as const)(
    "survives process death when the picker's outcome is %s",
    async outcome => {
      const services = await openCaptureDetails()
      services.photoSource.outcome = outcome
      await chooseFromLibrary()
      await restartApp(services)
      await press("Add someone")
      await press("Resume")
      await press("Save")

      expect(await readPhoto(services)).toBe("library photo")
    }
  )
})

describe("photo round", () => {
  async function startRound() {
    const services = await createTestServices()
    const people = await seedPeople(services, [{ name: "Ana" }, { name: "Ben" }, { name: "Cleo" }])
    await renderApp(services)
    const personIds = people.map(person => person.id)
    await simulate(() => navigationRef.navigate("PhotoRound", { personIds }))
    return services
  }

  test("each photo goes to the person shown, and a skipped person gets none", async () => {
    const services = await startRound()
    await takeAndUsePhoto()
    await press("Skip")
    await takeAndUsePhoto()

    const people = await listStored(services, "people")
    const photographedNames = people.filter(person => person.photoUri).map(person => person.name)
    expect(photographedNames.sort()).toEqual(["Ana", "Cleo"])
    expect(screen.getByText("2 photos added")).toBeOnTheScreen()
  })

  test("Skip discards the photo under review", async () => {
    const services = await startRound()
    await press("Take photo")
    await press("Skip")

    expect(screen.getByRole("heading", { name: "Ben" })).toBeOnTheScreen()
    expect(listFileContents(services)).toEqual([])
  })
})
