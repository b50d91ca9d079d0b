import { i18n } from "@/lib/i18n"
import { applyAnswer } from "@/lib/quiz/schedule"
import { writeRecords } from "@/lib/records/access"
import type { Person, QuizResult } from "@/lib/records/types"
import { useSettingsStore } from "@/lib/settings/store"
import { MINUTE_MS } from "@/lib/time/durations"
import type { Services } from "@/services"

import { configureNotifier } from "./configureNotifier"

type NotificationAnswer = {
  notificationId: string
  personId: string
  result: QuizResult
  answeredAt: number
}

/** After this long, the user is no longer waiting to see the name. */
const REVEAL_WINDOW_MS = MINUTE_MS

/** Updates the person's stats once per notification, and then gives the name. */
export async function applyNotificationAnswer(services: Services, answer: NotificationAnswer) {
  const { notificationId, personId, result, answeredAt } = answer
  const now = services.clock.getNow()
  const answeredPerson = await writeRecords(services, async writer => {
    const isFirstDelivery = await writer.claimEvent(`notificationAction:${notificationId}`, now)
    const person = await writer.get("people", personId)
    if (!isFirstDelivery || !person) return null
    const stat = await writer.get("quizStats", personId)
    await writer.put("quizStats", [
      applyAnswer(stat, { personId, result, answeredAt, alwaysApplies: true }),
    ])
    return person
  })

  await services.notifier.clearDelivered([notificationId])
  const { hideOnLockScreen } = useSettingsStore.getState()
  if (answeredPerson && !hideOnLockScreen && now - answeredAt < REVEAL_WINDOW_MS) {
    await revealName(services, answeredPerson, answer)
  }
}

async function revealName(services: Services, person: Person, answer: NotificationAnswer) {
  await configureNotifier(services)
  await services.notifier.display({
    id: `answer:${answer.notificationId}`,
    at: answer.answeredAt,
    mode: "answer",
    body: {
      title: person.name,
      text: i18n.t(`notifications.answers.${answer.result}`),
      personId: person.id,
      route: { type: "person", personId: person.id },
      isPrivate: false,
    },
  })
}
