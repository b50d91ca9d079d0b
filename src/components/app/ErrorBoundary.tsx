import { Component, type ReactNode } from "react"

import { FailureNotice } from "./FailureNotice"

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  override render() {
    if (!this.state.hasError) return this.props.children
    return <FailureNotice kind="crash" onRetry={() => this.setState({ hasError: false })} />
  }
}
