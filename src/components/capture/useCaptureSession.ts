import { yupResolver } from "@hookform/resolvers/yup"
import { useEffect, useRef, useState } from "react"
import { useForm } from "react-hook-form"

import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { useOnForeground } from "@/hooks/useOnForeground"
import { useServices } from "@/hooks/useServices"
import { captureSchema, hasPersonalInput, type CaptureValues } from "@/lib/capture/form"
import { startSession, type CaptureSession } from "@/lib/capture/session"
import { getTextAfterName, removeSavedName, type SavedName } from "@/lib/capture/typeAhead"
import { MINUTE_MS } from "@/lib/time/durations"

import { useDraftAutosave } from "./useDraftAutosave"

/** After this long the user may be somewhere else. */
const SESSION_LIFETIME_MS = 15 * MINUTE_MS

/** Capture's form, and the session of the person that it currently holds. */
export function useCaptureSession(initialValues: Partial<CaptureValues>) {
  const services = useServices()
  const { isActive } = useOverlay()
  const [session, setSession] = useState(() => startSession(services, initialValues))
  const form = useForm({
    resolver: yupResolver(captureSchema),
    defaultValues: session.initialValues,
  })
  const stopAutosave = useDraftAutosave(form, session)
  const isFocusPending = useRef(false)
  const lastSavedName = useRef<SavedName>(null)

  // A save can finish under Upgrade, where focus would raise the keyboard over that screen.
  useEffect(() => {
    if (!isActive || !isFocusPending.current) return
    isFocusPending.current = false
    form.setFocus("name")
  }, [form, isActive, session])

  function switchSession(nextSession: CaptureSession) {
    stopAutosave()
    isFocusPending.current = true
    setSession(nextSession)
    form.reset(nextSession.initialValues, { keepFieldsRef: true })
  }

  const isExpired = () => services.clock.getNow() - session.metAt > SESSION_LIFETIME_MS

  // An empty sheet that was left open must not give the next person an old time and place.
  useOnForeground(() => {
    const values = form.getValues()
    if (isExpired() && !hasPersonalInput(values))
      switchSession(startSession(services, { folderIds: values.folderIds }))
  })

  function startNextPerson({ name: savedName, placeLabel, folderIds }: CaptureValues) {
    // Letters typed while the save was committing belong to the next name.
    const name = getTextAfterName(form.getValues("name"), savedName) ?? ""
    lastSavedName.current = { name: savedName, clearedAt: services.clock.getNow() }
    switchSession(
      isExpired()
        ? startSession(services, { name, folderIds })
        : startSession(services, { name, placeLabel, folderIds }, session.detection)
    )
  }

  function correctTypedName(text: string) {
    if (!lastSavedName.current) return text
    const now = services.clock.getNow()
    return removeSavedName(text, form.getValues("name"), lastSavedName.current, now)
  }

  return { form, session, switchSession, startNextPerson, stopAutosave, correctTypedName }
}
