import { yupResolver } from "@hookform/resolvers/yup"
import Check from "lucide-react-native/icons/check"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { FormProvider, useForm, useFormState, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { openNotificationSetup } from "@/components/reminders/NotificationSetup"
import { useNotificationStatus } from "@/components/reminders/useNotificationStatus"
import { Button } from "@/components/ui/Button"
import { ErrorText } from "@/components/ui/ErrorText"
import { FormTextField } from "@/components/ui/FormTextField"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useServices } from "@/hooks/useServices"
import { saveFollowUp, type FollowUpFields } from "@/lib/followUps/actions"
import {
  findDueError,
  getDefaultDueAt,
  moveToDay,
  suggestDueAt,
  type DueTime,
} from "@/lib/followUps/dueTimes"
import { followUpSchema } from "@/lib/followUps/schema"
import { useRecordStore } from "@/lib/records/store"
import type { FollowUp } from "@/lib/records/types"
import type { Services } from "@/services"

import { DueTimeFields } from "./DueTimeFields"
import { useFollowUpActions } from "./useFollowUpActions"

const formSchema = followUpSchema.omit(["state", "updatedAt"])

type FollowUpSheetProps = {
  personId: string
  /** Omit it to add one. */
  followUp?: FollowUp
}

export function openFollowUpSheet(props: FollowUpSheetProps) {
  openOverlay(<FollowUpSheet {...props} />, { exclusiveKey: "followUp" })
}

function createInitialFields({ clock, host }: Services, personId: string): FollowUpFields {
  const now = clock.getNow()
  const dueAt = moveToDay(getDefaultDueAt(now), now, 1)
  return { id: host.createUuid(), personId, label: "", dueAt, hasTime: false }
}

function FollowUpSheet({ personId, followUp }: FollowUpSheetProps) {
  const { t } = useTranslation()
  const services = useServices()
  const { close } = useOverlay()
  const { formatTime } = useDateFormat()
  const notificationStatus = useNotificationStatus()
  const personName = useRecordStore(records => records.people.get(personId)?.name)
  const [initialFields] = useState(() => followUp ?? createInitialFields(services, personId))
  const form = useForm({ resolver: yupResolver(formSchema), defaultValues: initialFields })
  const { isDirty, errors } = useFormState({ control: form.control })
  const [dueAt, hasTime] = useWatch({ control: form.control, name: ["dueAt", "hasTime"] })

  function setDueTime(dueTime: DueTime) {
    form.setValue("dueAt", dueTime.dueAt, { shouldDirty: true })
    form.setValue("hasTime", dueTime.hasTime, { shouldDirty: true })
    form.clearErrors("dueAt")
  }

  async function save(fields: FollowUpFields) {
    const now = services.clock.getNow()
    // An overdue follow-up can be renamed without being moved.
    const dueError = fields.dueAt === followUp?.dueAt ? null : findDueError(fields, now)
    if (dueError) {
      if (dueError === "timeRequired") {
        setDueTime({ dueAt: suggestDueAt(fields.dueAt, now), hasTime: true })
      }
      const message = t(`followUps.dueErrors.${dueError}`, { time: formatTime(fields.dueAt) })
      return form.setError("dueAt", { message })
    }
    if (!(await reportFailure(saveFollowUp(services, fields)))) return
    services.haptics.play("success")
    close()
    if (!followUp && notificationStatus === "needsSetup") openNotificationSetup()
  }

  const footer = (
    <>
      <ErrorText message={errors.dueAt?.message} />
      <Button variant="raised" label={t("common.save")} onPress={form.handleSubmit(save)} />
    </>
  )

  return (
    <Sheet
      title={t(followUp ? "followUps.editTitle" : "followUps.newTitle")}
      subtitle={personName}
      hasUnsavedChanges={isDirty}
      footer={footer}
    >
      <FormProvider {...form}>
        <FormTextField
          name="label"
          label={t("followUps.label")}
          placeholder={t("followUps.labelPlaceholder")}
          autoFocus={!followUp}
          returnKeyType="done"
        />
      </FormProvider>
      <DueTimeFields value={{ dueAt, hasTime }} onChange={setDueTime} />
      {followUp && <ClosingActions followUp={followUp} />}
    </Sheet>
  )
}

function ClosingActions({ followUp }: { followUp: FollowUp }) {
  const { t } = useTranslation()
  const { close } = useOverlay()
  const { markDone, deleteWithUndo } = useFollowUpActions()

  function closeAndRun(action: (target: FollowUp) => Promise<boolean>) {
    close()
    void action(followUp)
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        isCompact
        hue="green"
        icon={Check}
        className="max-w-full grow"
        label={t("followUps.markDone")}
        onPress={() => closeAndRun(markDone)}
      />
      <Button
        isCompact
        hue="red"
        icon={Trash}
        className="max-w-full grow"
        label={t("common.delete")}
        onPress={() => closeAndRun(deleteWithUndo)}
      />
    </View>
  )
}
