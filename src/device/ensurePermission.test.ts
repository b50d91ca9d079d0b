import { ensurePermission } from "./ensurePermission"

test("a granted permission is not requested again", async () => {
  const requestPermission = jest.fn()

  const status = await ensurePermission(async () => ({ status: "granted" }), requestPermission)

  expect(status).toBe("granted")
  expect(requestPermission).not.toHaveBeenCalled()
})

test.each(["undetermined", "denied"] as const)("status %s leads to a request", async status => {
  const requestPermission = async () => ({ status: "granted" as const })

  expect(await ensurePermission(async () => ({ status }), requestPermission)).toBe("granted")
})
