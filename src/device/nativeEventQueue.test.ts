import nativeModule from "../../modules/native-event-queue"
import { createNativeEventQueue } from "./nativeEventQueue"

jest.mock("../../modules/native-event-queue", () => {
  const { EventEmitter } = jest.requireActual("expo")
  return Object.assign(new EventEmitter(), { listEvents: jest.fn(), removeEvent: jest.fn() })
})

const queue = createNativeEventQueue()

test("lists events in the native order and omits unknown types", async () => {
  const events = ["watchMessage", "futureType", "notificationAction", "captureIntent"].map(
    (type, index) => ({ id: type, type, createdAt: index, payload: "{}" })
  )
  jest.mocked(nativeModule.listEvents).mockResolvedValue(events)

  expect(await queue.list()).toEqual([events[0], events[2], events[3]])
})

test("removes an event by its id", async () => {
  await queue.remove("watchMessage:1")

  expect(nativeModule.removeEvent).toHaveBeenCalledWith("watchMessage:1")
})

test("calls a listener for each append until it unsubscribes", () => {
  const listener = jest.fn()
  const unsubscribe = queue.subscribe(listener)

  nativeModule.emit("onAppend")
  unsubscribe()
  nativeModule.emit("onAppend")

  expect(listener).toHaveBeenCalledTimes(1)
})
