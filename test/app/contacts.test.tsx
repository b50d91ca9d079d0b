import { fireEvent, screen } from "@testing-library/react-native"

import { setTimeZone } from "@test/setup/setTimeZone"
import { getOnlyPerson, openSeededPerson } from "@test/support/openSeededPerson"
import { advanceTime, press } from "@test/support/renderApp"

describe("save to contacts", () => {
  test("the contact has the name, photo, company and role", async () => {
    const { contactWriter, imageStore } = await openSeededPerson({
      name: "Inés Roldán García",
      photoUri: "ines.jpg",
      company: "Fieldnote",
      role: "Product lead",
    })
    await press("Save to contacts")

    expect(contactWriter.contacts).toEqual([
      {
        givenName: "Inés",
        familyName: "Roldán García",
        company: "Fieldnote",
        jobTitle: "Product lead",
        imageUri: imageStore.getUri("ines.jpg"),
      },
    ])
  })

  test("a birthday on 1 March in Los Angeles stays on 1 March, without a year", async () => {
    setTimeZone("America/Los_Angeles")
    const services = await openSeededPerson({ name: "Dana", birthdayMonth: 3, birthdayDay: 1 })
    await press("Save to contacts")

    expect(services.contactWriter.contacts[0]?.birthday).toEqual({ month: 3, day: 1 })
  })

  test("permission is requested on first use", async () => {
    const { contactWriter } = await openSeededPerson()
    expect(contactWriter.permission.promptCount).toBe(0)
    await press("Save to contacts")

    expect(contactWriter.permission.promptCount).toBe(1)
  })

  test("a double tap creates one contact", async () => {
    const { contactWriter } = await openSeededPerson()
    contactWriter.permission.status = "granted"
    const createContact = jest.spyOn(contactWriter, "createContact")
    createContact.mockReturnValue(new Promise(() => {}))
    const tile = screen.getByRole("button", { name: "Save to contacts" })
    await fireEvent.press(tile)
    await fireEvent.press(tile)
    await advanceTime()

    expect(createContact).toHaveBeenCalledTimes(1)
  })

  test.each([
    ["Cancel", 1],
    ["Save again", 2],
  ])("a second save warns, and %s leaves %i contacts", async (choice, expectedCount) => {
    const { contactWriter } = await openSeededPerson()
    await press("Save to contacts")
    await press("In contacts. Save again")
    expect(screen.getByText(/creates a duplicate/)).toBeOnTheScreen()
    await press(choice)

    expect(contactWriter.contacts).toHaveLength(expectedCount)
  })

  test("a denial is explained, with a link to Settings", async () => {
    const { contactWriter, host } = await openSeededPerson()
    contactWriter.permission.answer = "denied"
    await press("Save to contacts")
    await press("Open Settings")

    expect(host.openSettingsCount).toBe(1)
    expect(contactWriter.contacts).toEqual([])
  })

  test("a failure is reported and does not count as saved", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {})
    const services = await openSeededPerson()
    services.contactWriter.shouldFail = true
    await press("Save to contacts")

    expect(screen.getByText(/contact couldn’t be saved/)).toBeOnTheScreen()
    expect((await getOnlyPerson(services)).contactSaved).toBe(false)
  })
})
