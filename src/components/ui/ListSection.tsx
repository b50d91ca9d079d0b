import type { ReactNode } from "react"
import { View } from "react-native"

import { Card } from "./Card"
import { SectionHeading } from "./SectionHeading"
import { Text } from "./Text"

type ListSectionProps = { title?: string; footer?: string; children: ReactNode }

/** A card of `ListRow`s. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  return (
    <View>
      {!!title && <SectionHeading title={title} />}
      <Card>
        {/* Every row draws a divider above itself. The offset clips the first one. */}
        <View className="-mt-px">{children}</View>
      </Card>
      {!!footer && (
        <Text variant="caption" className="px-1 pt-2">
          {footer}
        </Text>
      )}
    </View>
  )
}
