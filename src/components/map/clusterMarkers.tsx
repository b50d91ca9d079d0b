import type { TFunction } from "i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import type { Cluster } from "@/lib/map/ClusterIndex"
import { getHue, HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"
import type { MapMarker } from "@/services/mapProvider"

// A marker is a bitmap of fixed size, so its text cannot follow the system's text size.
const TEXT_CLASSES = "text-[13px] font-bold leading-[18px] text-on-fill"

function NamePin({ name, hue, otherCount }: { name: string; hue: Hue; otherCount: number }) {
  const { fill } = HUE_CLASSES[hue]
  return (
    <View className="flex-1 items-center justify-end">
      <View
        className={mergeClasses(
          "h-8 max-w-full flex-row items-center gap-1.5 rounded-full border-2 border-on-fill px-2.5",
          fill,
          otherCount > 0 && "pr-1"
        )}
      >
        <Text
          className={mergeClasses(TEXT_CLASSES, "shrink")}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {name}
        </Text>
        {otherCount > 0 && (
          <View className="rounded-full bg-scrim/25 px-1.5 py-px">
            <Text className={TEXT_CLASSES} allowFontScaling={false}>
              +{otherCount}
            </Text>
          </View>
        )}
      </View>
      <View className={mergeClasses("-mt-0.5 h-3 w-[3px] rounded-b-full", fill)} />
    </View>
  )
}

function CountBubble({ count }: { count: number }) {
  return (
    <View className="flex-1 rounded-full bg-blue-fill/25 p-1.5">
      <View className="flex-1 items-center justify-center rounded-full border-2 border-on-fill bg-blue-fill">
        <Text className={TEXT_CLASSES} allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  )
}

/** A name for one person or one shared spot, and a count for a cluster that zooming splits. */
export function createClusterMarker(t: TFunction, cluster: Cluster): MapMarker {
  const { coordinates, entries, pins, expansionZoom } = cluster
  const { id: personId, name } = pins[0].entry.person
  const otherCount = entries.length - 1
  const label = otherCount > 0 ? t("map.cluster", { name, count: otherCount }) : name
  const isBubble = otherCount > 0 && expansionZoom !== null
  const id = [coordinates.lat, coordinates.lng, personId, label, isBubble].join(" ")
  const marker = { id, coordinates, label }

  if (isBubble) {
    const content = <CountBubble count={entries.length} />
    return { ...marker, width: 56, height: 56, anchor: "center", content }
  }
  const content = <NamePin name={name} hue={getHue(personId)} otherCount={otherCount} />
  const width = otherCount > 0 ? 152 : 124
  return { ...marker, width, height: 44, anchor: "bottom", content }
}
