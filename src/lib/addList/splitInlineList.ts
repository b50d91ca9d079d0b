const SEMICOLON_ITEM_PATTERN = /(?:"[^"]*"|[^;；؛])+/g
/** The comma before a suffix, as in "King, Jr.", belongs to the name. */
const COMMA_ITEM_PATTERN = /(?:"[^"]*"|, *(?:Jr|Sr|II|III|IV|Ph\.?D|MD)\b|[^,，、،])+/g
const CONJUNCTION_PATTERN = /(?:^| )(?:and|und|y|et|&) /
const HOOK_SEPARATOR_PATTERN = / [-–—] /
/** A recipient in the To field of an email: `"Costa, Ana" <ana@example.com>`. */
const RECIPIENT_PATTERN = /^"?(.+?)"? *<\S+@\S+>$/
const QUOTED_ITEM_PATTERN = /^"([^"]*)"$/

function trimItems(items: string[]) {
  return items.map(item => item.trim()).filter(Boolean)
}

function splitAtCommas(line: string) {
  const items = trimItems(line.match(COMMA_ITEM_PATTERN) ?? [])
  if (items.length < 2) return [line]
  const lastItem = items.pop() ?? ""
  // In "Ben - beard and glasses", the conjunction is part of the hook.
  const lastItems = HOOK_SEPARATOR_PATTERN.test(lastItem)
    ? [lastItem]
    : trimItems(lastItem.split(CONJUNCTION_PATTERN))
  const names = [...items, ...lastItems]
  // "Costa, Ana" is one person, and "Ana Costa, Ben Okoro" is two.
  const isInvertedName =
    line.includes(",") && names.length === 2 && names.some(name => !name.includes(" "))
  return isInvertedName ? [line] : names
}

/** Splits a line that lists several people. Returns `[line]` when it describes one person. */
export function splitInlineList(line: string) {
  if (line.trim().includes("\t")) return [line]
  const semicolonItems = trimItems(line.match(SEMICOLON_ITEM_PATTERN) ?? [])
  const items = semicolonItems.length > 1 ? semicolonItems : splitAtCommas(line)
  // In "Ana - front row, red glasses", the comma is part of the hook.
  const hookCount = items.filter(item => HOOK_SEPARATOR_PATTERN.test(item)).length
  if (items.length < 2 || (hookCount > 0 && hookCount < items.length)) return [line]
  return items.map(item => item.replace(RECIPIENT_PATTERN, "$1").replace(QUOTED_ITEM_PATTERN, "$1"))
}
