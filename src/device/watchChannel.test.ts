import nativeModule from "../../modules/watch-channel"
import { createWatchChannel } from "./watchChannel"

jest.mock("../../modules/watch-channel", () => ({ publishSnapshot: jest.fn() }))

test("passes the snapshot to the native module as text", async () => {
  await createWatchChannel().publishSnapshot('{"freeSlots":null}')

  expect(nativeModule.publishSnapshot).toHaveBeenCalledWith('{"freeSlots":null}')
})

test("rejects when the native module cannot store the snapshot", async () => {
  jest.mocked(nativeModule.publishSnapshot).mockRejectedValueOnce(new Error("ENOSPC"))

  await expect(createWatchChannel().publishSnapshot("{}")).rejects.toThrow("ENOSPC")
})
