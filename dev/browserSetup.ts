import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular"
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium"
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold"
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold"
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold"
import { Asset } from "expo-asset"

const FIGTREE_FILES_BY_WEIGHT = {
  400: Figtree_400Regular,
  500: Figtree_500Medium,
  600: Figtree_600SemiBold,
  700: Figtree_700Bold,
  800: Figtree_800ExtraBold,
}

/** Registers one family with five weights, as the native builds embed it. */
function registerFigtree() {
  for (const [weight, file] of Object.entries(FIGTREE_FILES_BY_WEIGHT)) {
    const fontFace = new FontFace("Figtree", `url("${Asset.fromModule(file).uri}")`, { weight })
    document.fonts.add(fontFace)
    void fontFace.load()
  }
}

function addStyle(css: string) {
  document.head.append(Object.assign(document.createElement("style"), { textContent: css }))
}

/** A phone draws no outline or resize handle on a text input. */
function removeTextInputOutline() {
  addStyle("input:focus, textarea:focus { outline: none; } textarea { resize: none; }")
}

/** A browser scrolls even a clipped view to reveal a focused element, which displaces a sheet. */
function preventClippedViewScrolling() {
  document.addEventListener(
    "scroll",
    ({ target }) => {
      const isView = target instanceof HTMLDivElement
      if (isView && getComputedStyle(target).overflowY === "hidden") target.scrollTop = 0
    },
    { capture: true }
  )
}

/**
 * A phone keeps a covered screen laid out. In a browser the navigator collapses it, and FlashList,
 * finding that every row is 0 px tall, renders them all.
 */
function keepCoveredScreensLaidOut() {
  addStyle('#root div[style*="display: none"] { display: flex !important; visibility: hidden; }')
}

registerFigtree()
keepCoveredScreensLaidOut()
removeTextInputOutline()
preventClippedViewScrolling()
