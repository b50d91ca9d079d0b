import { clamp } from "es-toolkit/math/clamp"
import { range } from "es-toolkit/math/range"
import { View } from "react-native"

import { LEVEL_HISTORY_LENGTH } from "./useDictation"

const MIN_LEVEL_DB = -60
const MAX_LEVEL_DB = -10
const MIN_BAR_HEIGHT = 4
const MAX_BAR_HEIGHT = 34

function getBarHeight(levelDb = MIN_LEVEL_DB) {
  const fraction = clamp((levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB), 0, 1)
  return MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT)
}

/** One bar for each recent level, the latest on the right. */
export function LevelMeter({ levelsDb }: { levelsDb: number[] }) {
  return (
    <View aria-hidden testID="level-meter" className="flex-row items-center gap-[3px]">
      {range(-LEVEL_HISTORY_LENGTH, 0).map(index => (
        <View
          key={index}
          className="w-[3px] rounded-full bg-blue-label"
          style={{ height: getBarHeight(levelsDb.at(index)) }}
        />
      ))}
    </View>
  )
}
