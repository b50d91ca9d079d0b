import type { ReactNode } from "react"

export function LockGate({ children }: { children: ReactNode }) {
  return children
}
