import type { Component, ComponentClass } from "react"
import type { LayoutChangeEvent, ScrollViewProps } from "react-native"

// Jest has no layout engine, and a bottom sheet stays closed until it is measured. These mocks
// extend React Native's own so that each View and ScrollView reports one fixed size on mount.

function mockLayoutEvents(mockModuleName: string) {
  const layout = { x: 0, y: 0, width: 390, height: 844 }
  const MockComponent: ComponentClass<ScrollViewProps> = jest.requireActual(mockModuleName).default

  MockComponent.prototype.componentDidMount = function (this: Component<ScrollViewProps>) {
    if (!this.props.onLayout && !this.props.onContentSizeChange) return
    // The callback runs after the ancestors' layout effects, which may install these handlers.
    this.forceUpdate(() => {
      this.props.onLayout?.({ nativeEvent: { layout }, persist() {} } as LayoutChangeEvent)
      this.props.onContentSizeChange?.(layout.width, layout.height)
    })
  }
  return { __esModule: true, default: MockComponent }
}

jest.mock("react-native/Libraries/Components/View/View", () =>
  mockLayoutEvents("@react-native/jest-preset/jest/mocks/View")
)

jest.mock("react-native/Libraries/Components/ScrollView/ScrollView", () =>
  mockLayoutEvents("@react-native/jest-preset/jest/mocks/ScrollView")
)
