import { View } from "react-native"

import type { Hue } from "@/lib/theme/hues"

import type { IconComponent } from "../Icon"
import { ListRow } from "../ListRow"
import { ListSection } from "../ListSection"
import { openOverlay } from "./overlayStore"
import { Sheet } from "./Sheet"
import { useOverlay } from "./useOverlay"

export type MenuItem = {
  label: string
  description?: string
  value?: string
  icon?: IconComponent
  hue?: Hue
  /** Set on every item of a menu that chooses one value. */
  isChecked?: boolean
  onPress: () => void
}

type MenuProps = { title: string; subtitle?: string; items: MenuItem[] }

/** A sheet of actions or choices. It closes when one is pressed. */
export function showMenu(menu: MenuProps) {
  openOverlay(<MenuSheet {...menu} />)
}

function MenuSheet({ title, subtitle, items }: MenuProps) {
  const { close } = useOverlay()
  const isChoice = items.some(item => item.isChecked !== undefined)
  return (
    <Sheet title={title} subtitle={subtitle}>
      <View role={isChoice ? "radiogroup" : "menu"} aria-label={title} className="-mx-2.5">
        <ListSection>
          {items.map(({ onPress, ...item }, index) => (
            <ListRow
              key={index}
              {...item}
              role={isChoice ? "radio" : "menuitem"}
              isChecked={isChoice ? !!item.isChecked : undefined}
              onPress={() => {
                close()
                onPress()
              }}
            />
          ))}
        </ListSection>
      </View>
    </Sheet>
  )
}
