import { fireEvent, screen } from "@testing-library/react-native"

import { useDraftStore } from "@/lib/capture/drafts"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  capturePerson,
  openTab,
  press,
  renderApp,
  restartApp,
  simulate,
} from "@test/support/renderApp"
import { listStored, seedPeople, seedPurchase } from "@test/support/seed"

const BUY_LABEL = "Buy for €4.99"
const SUCCESS_TITLE = "Unlimited people unlocked"

async function createServicesWithPeople(personCount: number) {
  const services = await createTestServices()
  const names = ["Dana", "Teo", "Priya", "Orla"].slice(0, personCount)
  await seedPeople(
    services,
    names.map(name => ({ name }))
  )
  return services
}

/** Tries to save Marguerite as the fourth person, which opens Upgrade. */
async function reachUpgrade(billingFields: Partial<TestServices["billing"]> = {}) {
  const services = await createServicesWithPeople(3)
  Object.assign(services.billing, billingFields)
  await renderApp(services)
  await capturePerson("Marguerite")
  return services
}

async function listStoredNames(services: TestServices) {
  return (await listStored(services, "people")).map(person => person.name)
}

describe("the free limit", () => {
  test("acceptance 3: a fourth person opens Upgrade and is saved after the purchase", async () => {
    const services = await reachUpgrade()
    expect(await listStoredNames(services)).not.toContain("Marguerite")

    await press(BUY_LABEL)

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen()
    expect(await listStoredNames(services)).toContain("Marguerite")
  })

  test("Continue returns to the saved person", async () => {
    await reachUpgrade()
    await press(BUY_LABEL)
    await press("Continue")

    expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen()
  })

  test("leaving Upgrade keeps the waiting person in the form and as a draft", async () => {
    await reachUpgrade()
    await press("Back")

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Marguerite")
    expect(useDraftStore.getState().drafts).toMatchObject([{ values: { name: "Marguerite" } }])
  })

  test.each([
    [1, []],
    [2, ["This is the last of your 3 free people."]],
    [3, ["Your 3 free people are used. Pay once to save more."]],
  ])("with %i people saved, Capture shows the notices %j", async (personCount, expectedNotices) => {
    await renderApp(await createServicesWithPeople(personCount))
    await press("Add someone")

    const notices = screen.queryAllByText(/free people/).map(notice => notice.props.children)
    expect(notices).toEqual(expectedNotices)
  })
})

describe("Buy", () => {
  test.each([
    ["cancelled", /haven’t been charged/],
    ["pending", /waiting for approval/],
    ["failed", /didn’t go through/],
    ["unavailable", /store isn’t available/],
  ] as const)("the outcome %s shows its message and saves nobody", async (buyOutcome, message) => {
    const services = await reachUpgrade({ buyOutcome })
    await press(BUY_LABEL)

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(await listStoredNames(services)).toHaveLength(3)
  })

  test("a double tap starts one purchase", async () => {
    const services = await reachUpgrade()
    const buy = jest.spyOn(services.billing, "buy").mockReturnValue(new Promise(() => {}))
    const button = screen.getByRole("button", { name: BUY_LABEL })
    await fireEvent.press(button)
    await fireEvent.press(button)
    await advanceTime()

    expect(buy).toHaveBeenCalledTimes(1)
  })

  test("a pending purchase that is approved later saves the waiting person", async () => {
    const services = await reachUpgrade({ buyOutcome: "pending" })
    await press(BUY_LABEL)
    await simulate(() => services.billing.setState("purchased"))

    expect(await listStoredNames(services)).toContain("Marguerite")
  })

  test("the pending message stays when the store's status does not report it", async () => {
    const services = await reachUpgrade({ buyOutcome: "pending", reportsPendingStatus: false })
    await press(BUY_LABEL)
    await simulate(() => services.billing.setState("pending"))

    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen()
  })

  test("an unavailable store is reported, and Try again loads the price", async () => {
    const services = await reachUpgrade({ isAvailable: false })
    expect(screen.getByText(/store isn’t available/)).toBeOnTheScreen()

    services.billing.isAvailable = true
    await press("Retry")

    expect(screen.getByRole("button", { name: BUY_LABEL })).toBeEnabled()
  })
})

describe("Restore purchase", () => {
  test("on Upgrade, it saves the waiting person", async () => {
    const services = await reachUpgrade()
    services.billing.state = "purchased"
    await press("Restore purchase")

    expect(await listStoredNames(services)).toContain("Marguerite")
  })

  test("in Settings, it changes the purchase status", async () => {
    const services = await renderApp()
    services.billing.state = "purchased"
    await openTab("Settings")
    await press("Restore purchase")

    expect(screen.getByText("Unlimited people")).toBeOnTheScreen()
  })

  test("says when the account has no purchase", async () => {
    await renderApp()
    await openTab("Settings")
    await press("Restore purchase")

    expect(screen.getByText("No purchase was found for this store account.")).toBeOnTheScreen()
  })
})

describe("the purchase status", () => {
  test("Settings counts the free people", async () => {
    await renderApp(await createServicesWithPeople(2))
    await openTab("Settings")

    expect(screen.getByText("2 of 3 free people")).toBeOnTheScreen()
  })

  test("a paid user stays unlocked after a launch without the store", async () => {
    const services = await reachUpgrade()
    await press(BUY_LABEL)
    services.billing.isAvailable = false
    await restartApp(services)
    await capturePerson("Søren")

    expect(await listStoredNames(services)).toContain("Søren")
  })

  test("a purchase approved while the app was closed unlocks at launch", async () => {
    const services = await createTestServices()
    services.billing.state = "purchased"
    await renderApp(services)
    await openTab("Settings")

    expect(screen.getByText("Unlimited people")).toBeOnTheScreen()
  })

  test("a refund restores the limit and removes nobody", async () => {
    const services = await createServicesWithPeople(4)
    await seedPurchase(services)
    await renderApp(services)
    await openTab("Settings")
    await simulate(() => services.billing.setState("none"))

    expect(screen.getByText("Over the free limit of 3 people")).toBeOnTheScreen()
    expect(await listStoredNames(services)).toHaveLength(4)
  })
})
