import { useWindowDimensions, View } from "react-native"

import { Text } from "@/components/ui/Text"
import { joinSegments, type Segment } from "@/lib/quiz/mask"

type MaskedTextProps = { segments: Segment[]; fontSize: number; className?: string }

/** In multiples of the font size. */
const BLANK_WIDTHS = { name: 2.8, initial: 0.66 }
const BLANK_HEIGHT = 0.82
const LINE_HEIGHT = 1.28
const MAX_FONT_SCALE = 2
/** Keeps a blank on the same line as the rest of its word. */
const WORD_JOINER = "\u2060"

export function MaskedText({ segments, fontSize, className }: MaskedTextProps) {
  const scaledFontSize = fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  return (
    <Text
      aria-label={joinSegments(segments)}
      className={className}
      style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) }}
    >
      {segments.map((segment, index) =>
        segment.type === "text" ? (
          (segments[index - 1]?.type === "initial" ? WORD_JOINER : "") + segment.text
        ) : (
          <View
            key={index}
            className="bg-muted dark:bg-muted-foreground/30"
            style={{
              width: scaledFontSize * BLANK_WIDTHS[segment.type],
              height: scaledFontSize * BLANK_HEIGHT,
              borderRadius: scaledFontSize / 4,
              // An inline view sits on the baseline. This centres it on the letters.
              transform: [{ translateY: scaledFontSize / 14 }],
            }}
          />
        )
      )}
    </Text>
  )
}
