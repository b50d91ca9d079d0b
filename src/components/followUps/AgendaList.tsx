import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useRef, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardSegment } from "@/components/ui/CardSegment"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard"
import type { AgendaItem } from "@/lib/followUps/agenda"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { BirthdayRow } from "./BirthdayRow"
import { DoneFollowUpRow } from "./DoneFollowUpRow"
import { FollowUpRow } from "./FollowUpRow"

/** The bottom padding lets the last row scroll clear of the Undo toast. */
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 88 }
/** FlashList would otherwise hold its position and hide a new Overdue section at the top. */
const POSITION_MAINTENANCE = { disabled: true }

function getItemKey(item: AgendaItem) {
  if (item.type === "heading") return `heading:${item.section}`
  return item.type === "birthday" ? `birthday:${item.birthday.person.id}` : item.followUp.id
}

export function AgendaList({ items, footer }: { items: AgendaItem[]; footer: ReactNode }) {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<AgendaItem>>(null)
  const { pointerEvents, startGuard } = useDoubleTapGuard()
  useScrollToTop(listRef)

  function renderItem({ item, index }: { item: AgendaItem; index: number }) {
    if (item.type === "heading") {
      return (
        <SectionHeading
          title={t(`followUps.sections.${item.section}`)}
          className={mergeClasses(
            index > 0 && "pt-4",
            item.section === "overdue" && "text-red-label"
          )}
        />
      )
    }
    return (
      <CardSegment
        isFirst={items[index - 1]?.type !== item.type}
        isLast={items[index + 1]?.type !== item.type}
      >
        {item.type === "followUp" && (
          <FollowUpRow followUp={item.followUp} section={item.section} onSnooze={startGuard} />
        )}
        {item.type === "birthday" && <BirthdayRow birthday={item.birthday} />}
        {item.type === "doneFollowUp" && (
          <DoneFollowUpRow followUp={item.followUp} onRemove={startGuard} />
        )}
      </CardSegment>
    )
  }

  return (
    <View collapsable={false} className="flex-1" style={{ pointerEvents }}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={item => item.type}
        ListFooterComponent={<View className="pt-3">{footer}</View>}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
      />
    </View>
  )
}
