import { getNetworkStateAsync } from "expo-network"

import { createNetworkMonitor } from "./networkMonitor"

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }))

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, false],
])("the state %j is online: %j", async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state)

  expect(await createNetworkMonitor().isOnline()).toBe(expected)
})
