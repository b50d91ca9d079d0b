import { fireEvent, render, screen } from "@testing-library/react-native"
import { createRef } from "react"

import type { CameraHandle } from "@/services/cameraProvider"

import { createCameraProvider } from "./cameraProvider"

const mockTakePicture = jest.fn()

jest.mock("expo-camera", () => {
  const { Component } = jest.requireActual<typeof import("react")>("react")
  const { View } = jest.requireActual<typeof import("react-native")>("react-native")
  return {
    Camera: {
      getCameraPermissionsAsync: async () => ({ status: "undetermined" }),
      requestCameraPermissionsAsync: async () => ({ status: "denied" }),
    },
    CameraView: class CameraView extends Component {
      takePictureAsync = mockTakePicture
      render() {
        return <View testID="camera-view" {...this.props} />
      }
    },
  }
})

async function renderPreview() {
  const { Preview } = createCameraProvider()
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() }
  await render(<Preview facing="front" {...props} />)
  return props
}

test("permissions are the library's statuses", async () => {
  const camera = createCameraProvider()

  expect(await camera.getPermission()).toBe("undetermined")
  expect(await camera.requestPermission()).toBe("denied")
})

test("the preview uses the requested lens", async () => {
  await renderPreview()

  expect(screen.getByTestId("camera-view")).toHaveProp("facing", "front")
})

test("takePhoto resolves to the file's URI", async () => {
  mockTakePicture.mockResolvedValue({ uri: "file:///cache/Camera/1.jpg" })
  const { ref } = await renderPreview()

  expect(await ref.current?.takePhoto()).toBe("file:///cache/Camera/1.jpg")
})

test("takePhoto rejects when the view returns nothing", async () => {
  mockTakePicture.mockResolvedValue(undefined)
  const { ref } = await renderPreview()

  await expect(ref.current?.takePhoto()).rejects.toThrow("no photo")
})

test("a started camera calls onReady", async () => {
  const { onReady } = await renderPreview()
  await fireEvent(screen.getByTestId("camera-view"), "cameraReady")

  expect(onReady).toHaveBeenCalledTimes(1)
})

test("a mount error calls onError with its message", async () => {
  const { onError } = await renderPreview()
  await fireEvent(screen.getByTestId("camera-view"), "mountError", { message: "In use" })

  expect(onError).toHaveBeenCalledWith("In use")
})
