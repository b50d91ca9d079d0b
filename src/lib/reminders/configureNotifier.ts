import { i18n } from "@/lib/i18n"
import type { Services } from "@/services"

/** Registers the channels and answer actions in the current language. */
export function configureNotifier({ notifier }: Services) {
  return notifier.configure(i18n.t("notifications.labels", { returnObjects: true }))
}
