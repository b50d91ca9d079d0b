import { useState } from "react"
import { Pressable, ScrollView, Text, View } from "react-native"

import type { Controls } from "../controls"
import { BackupControls } from "./BackupControls"
import { CueControls } from "./CueControls"
import { DeviceControls } from "./DeviceControls"
import { LockControls } from "./LockControls"
import { MapControls } from "./MapControls"
import { NotificationControls } from "./NotificationControls"
import { PanelButton, PanelSection } from "./parts"
import { PurchaseControls } from "./PurchaseControls"
import { WatchControls } from "./WatchControls"

export function ControlPanel({ controls }: { controls: Controls }) {
  const [isOpen, setIsOpen] = useState(false)
  const { services } = controls

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 items-center">
      <View className="max-w-full overflow-hidden rounded-b-xl bg-foreground">
        {isOpen && (
          <ScrollView
            className="max-h-[55vh] w-[420px] max-w-full"
            contentContainerClassName="gap-3 p-3"
          >
            <PanelSection title="Sample people (also unlocks the purchase)">
              <PanelButton label="Load a dozen" onPress={controls.loadSamples} />
              <PanelButton label="Load 5,000" onPress={() => controls.loadGenerated(5000)} />
              <PanelButton label="Remove everyone" onPress={controls.removeAllRecords} />
            </PanelSection>
            <DeviceControls services={services} />
            <NotificationControls services={services} />
            <CueControls services={services} />
            <MapControls services={services} />
            <LockControls services={services} />
            <PurchaseControls services={services} />
            <BackupControls services={services} />
            <WatchControls services={services} />
          </ScrollView>
        )}
        <Pressable
          role="button"
          aria-expanded={isOpen}
          className="items-center px-3 py-0.5"
          onPress={() => setIsOpen(!isOpen)}
        >
          <Text className="font-sans text-[11px] font-bold text-background">
            {isOpen ? "Close controls" : "Dev controls"}
          </Text>
        </Pressable>
      </View>
    </View>
  )
}
