import { useEffect } from "react"

import { announceText } from "./announceText"

import { Text } from "./Text"

/** Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | null | undefined }) {
  useEffect(() => {
    if (message) announceText(message)
  }, [message])

  if (!message) return null
  return (
    <Text role="alert" variant="label" className="px-1 text-red-label">
      {message}
    </Text>
  )
}
