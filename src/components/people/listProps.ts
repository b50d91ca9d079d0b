/** The FlashList props that the lists of People share. */
export const LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 20 },
  // FlashList would otherwise hold its position and hide an item just added at the top.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
} as const
