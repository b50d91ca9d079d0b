jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
)

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
)

// Gesture Handler asks for the UI runtime on import, and the JavaScript build of Worklets throws.
jest.mock("react-native-worklets", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}))

// Reanimated copies the plain objects that a worklet captures. Copying this one would evaluate
// every lazy export, including those whose native modules do not exist under Jest.
Object.setPrototypeOf(jest.requireActual("react-native"), {})
