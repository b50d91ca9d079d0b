const SCROLL_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 20 },
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
} as const

/** For a FlashList. */
export const LIST_PROPS = {
  ...SCROLL_PROPS,
  // FlashList would otherwise hold its position and hide an item just added at the top.
  maintainVisibleContentPosition: { disabled: true },
} as const

/** For a FlatList, which shows its first screen in one render pass where FlashList takes several. */
export const SHORT_LIST_PROPS = { ...SCROLL_PROPS, initialNumToRender: 7, windowSize: 7 } as const
