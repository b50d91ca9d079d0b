import { NotificationsDeniedBanner } from "./NotificationsDeniedBanner"
import { NotificationSetup } from "./NotificationSetup"
import { ReminderPlanFields } from "./ReminderPlanFields"
import { useNotificationStatus } from "./useNotificationStatus"

/** The new person's plan, after the notification setup step for as long as that is unanswered. */
export function ReminderOffer({ personId }: { personId: string }) {
  const status = useNotificationStatus()
  return (
    <>
      {status === "needsSetup" ? <NotificationSetup /> : <NotificationsDeniedBanner />}
      <ReminderPlanFields personId={personId} />
    </>
  )
}
