import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { Text } from "@/components/ui/Text"
import { useThemeColors } from "@/hooks/useThemeColors"

const SIZE = 148
const STROKE_WIDTH = 12
const CENTER = SIZE / 2
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" }

export function ScoreRing({ gotCount, total }: { gotCount: number; total: number }) {
  const { t } = useTranslation()
  const colors = useThemeColors()
  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="-rotate-90" style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.muted} />
          {gotCount > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors["green-fill"]}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * gotCount) / total, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false}>
        {t("quiz.summary.score", { gotCount, total })}
      </Text>
      <Text variant="caption" allowFontScaling={false}>
        {t("quiz.summary.scoreCaption")}
      </Text>
    </View>
  )
}
