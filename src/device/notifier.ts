import type { Notifier } from "@/services/notifier"

export function createNotifier(): Notifier {
  throw new Error("Not implemented")
}
