import nativeModule from "../../modules/billing"
import { createBilling } from "./billing"

jest.mock("../../modules/billing", () => ({
  getStatus: jest.fn(),
  getPrice: jest.fn(),
  buy: jest.fn(),
  restore: jest.fn(),
  addListener: jest.fn(),
}))

beforeEach(() => jest.resetAllMocks())

test("a failed status query rejects instead of reporting no purchase", async () => {
  jest.mocked(nativeModule.getStatus).mockRejectedValue(new Error("Offline"))
  await expect(createBilling().getStatus()).rejects.toThrow("Offline")
})

test("a status query does not sync with the store, which would ask for a password", async () => {
  await createBilling().getStatus()
  expect(nativeModule.restore).not.toHaveBeenCalled()
})

test.each([
  ["getPrice", "4,99 €"],
  ["buy", "pending"],
  ["restore", "cancelled"],
] as const)("%s resolves to the native result", async (methodName, result) => {
  jest.mocked(nativeModule[methodName]).mockResolvedValue(result as never)
  expect(await createBilling()[methodName]()).toBe(result)
})

test("subscribe listens for status changes until it is unsubscribed", () => {
  const remove = jest.fn()
  const listener = jest.fn()
  jest.mocked(nativeModule.addListener).mockReturnValue({ remove })

  const unsubscribe = createBilling().subscribe(listener)
  expect(nativeModule.addListener).toHaveBeenCalledWith("onStatusChange", listener)

  unsubscribe()
  expect(remove).toHaveBeenCalled()
})
