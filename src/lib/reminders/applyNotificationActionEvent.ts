import { object, string } from "yup"

import { idSchema } from "@/lib/records/fieldSchemas"
import type { Services } from "@/services"
import type { NativeEvent } from "@/services/nativeEventQueue"

import { applyNotificationAnswer } from "./applyNotificationAnswer"

const payloadSchema = object({
  notificationId: string().required(),
  personId: idSchema,
  result: string()
    .oneOf(["got", "missed"] as const)
    .required(),
}).required()

function parsePayload({ id, payload }: NativeEvent) {
  try {
    return payloadSchema.validateSync(JSON.parse(payload), { strict: true })
  } catch (error) {
    console.warn(`Discarding native event ${id}: invalid payload`, error)
    return null
  }
}

/** Applies an answer that iOS recorded natively, with the time of the tap. */
export async function applyNotificationActionEvent(services: Services, event: NativeEvent) {
  const payload = parsePayload(event)
  if (payload) await applyNotificationAnswer(services, { ...payload, answeredAt: event.createdAt })
}
