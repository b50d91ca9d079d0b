import dayjs from "dayjs"
import { useEffect, useReducer } from "react"
import { View } from "react-native"

import type { LocalNotification } from "@/services/notifier"

import type { DevServices } from "../createDevServices"
import type { FakeNotifier } from "../fakes/FakeNotifier"
import { PanelButton, PanelChoice, PanelSection, PanelText } from "./parts"
import { PermissionChoice } from "./PermissionChoice"

const MAX_LISTED_COUNT = 4

function describeNotification({ at, body }: LocalNotification) {
  return [dayjs(at).format("D MMM HH:mm"), body.title, body.text].filter(Boolean).join("\n")
}

export function NotificationControls({ services }: { services: DevServices }) {
  "use no memo" // The fake is mutable, so its lists must be read on every render.
  const { notifier, clock, backgroundTasks } = services
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0)
  useEffect(() => notifier.subscribe(forceRender), [notifier])
  useEffect(() => clock.subscribe(forceRender), [clock])
  const { pending, delivered } = notifier

  return (
    <>
      <PermissionChoice title="Notification permission" permission={notifier.permission} />
      <PanelChoice
        title="Exact alarms (Android)"
        options={{ Allowed: true, "Not allowed": false }}
        getValue={() => notifier.allowsExactAlarms}
        setValue={allowsExactAlarms => Object.assign(notifier, { allowsExactAlarms })}
      />
      <PanelSection title={`Pending notifications: ${pending.length}`}>
        {pending.length > 0 && (
          <PanelButton label="Skip to the next" onPress={() => notifier.fireNext()} />
        )}
        <PanelButton label="Run the background task" onPress={() => backgroundTasks.runTask()} />
        {pending.slice(0, MAX_LISTED_COUNT).map(notification => (
          <View key={notification.id} className="w-full">
            <PanelText>{describeNotification(notification).replaceAll("\n", " · ")}</PanelText>
          </View>
        ))}
      </PanelSection>
      <PanelSection title={`Notification tray: ${delivered.length}`}>
        {delivered.reverse().map(notification => (
          <TrayItem key={notification.id} notifier={notifier} notification={notification} />
        ))}
      </PanelSection>
    </>
  )
}

type TrayItemProps = { notifier: FakeNotifier; notification: LocalNotification }

function TrayItem({ notifier, notification }: TrayItemProps) {
  const { id, mode } = notification
  return (
    <View className="w-full gap-1.5 rounded-lg bg-background/10 p-2">
      <PanelText>{describeNotification(notification)}</PanelText>
      <View className="flex-row flex-wrap gap-1.5">
        <PanelButton label="Open" onPress={() => notifier.fireAction(id, "open")} />
        {mode === "quiz" && (
          <>
            <PanelButton label="Got it" onPress={() => notifier.fireAction(id, "got")} />
            <PanelButton label="Missed it" onPress={() => notifier.fireAction(id, "missed")} />
          </>
        )}
        <PanelButton label="Clear" onPress={() => notifier.clearDelivered([id])} />
      </View>
    </View>
  )
}
