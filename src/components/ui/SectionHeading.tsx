import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Text } from "./Text"

export function SectionHeading({ title, className }: { title: string; className?: string }) {
  return (
    <Text
      role="heading"
      variant="secondary"
      className={mergeClasses("px-1 pb-2 pt-1 font-bold", className)}
    >
      {title}
    </Text>
  )
}
