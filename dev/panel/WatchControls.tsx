import { useState } from "react"
import { TextInput, View } from "react-native"
import { useStore } from "zustand"

import { countWatchSlots, listWaitingItems, type WatchState } from "@test/fakes/FakeWatch"

import type { DevServices } from "../createDevServices"
import { PanelButton, PanelChoice, PanelSection, PanelText } from "./parts"

const MAX_LISTED_NAME_COUNT = 5

function describeList({ snapshot }: WatchState) {
  if (!snapshot) return "not synced yet"
  if (snapshot.isListHidden) return "hidden by the app lock"
  const names = snapshot.people.slice(0, MAX_LISTED_NAME_COUNT).map(person => person.name)
  const otherCount = snapshot.people.length - names.length
  return `${names.join(", ") || "empty"}${otherCount > 0 ? ` and ${otherCount} more` : ""}`
}

export function WatchControls({ services }: { services: DevServices }) {
  const { watchChannel, location } = services
  const state = useStore(watchChannel.watch.store)
  const [name, setName] = useState("Noor")
  const slotCount = countWatchSlots(state)

  return (
    <>
      <PanelChoice
        title="Watch connection"
        options={{ "In range": true, "Out of range": false }}
        getValue={() => watchChannel.isInRange}
        setValue={isInRange => watchChannel.setInRange(isInRange)}
      />
      <PanelSection title="Watch">
        <TextInput
          aria-label="Name on the watch"
          className="w-32 rounded-lg bg-background px-2.5 py-1.5 font-sans text-[13px] text-foreground"
          value={name}
          onChangeText={setName}
        />
        {slotCount === 0 ? (
          <PanelText>Unlock on your phone</PanelText>
        ) : (
          <PanelButton
            label="Add on the watch"
            onPress={() => watchChannel.watch.addPerson(name, location.position ?? undefined)}
          />
        )}
        <View className="w-full gap-0.5">
          <PanelText>Free slots: {Number.isFinite(slotCount) ? slotCount : "unlimited"}</PanelText>
          <PanelText>List: {describeList(state)}</PanelText>
          {listWaitingItems(state).map(item => (
            <PanelText key={item.capture.id}>
              Waiting to sync: {item.capture.name} ({item.state})
            </PanelText>
          ))}
        </View>
      </PanelSection>
    </>
  )
}
