import CircleAlert from "lucide-react-native/icons/circle-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Hourglass from "lucide-react-native/icons/hourglass"
import Info from "lucide-react-native/icons/info"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { announceText } from "@/components/ui/announceText"
import { Banner } from "@/components/ui/Banner"

const APPEARANCES = {
  cancelled: { icon: Info, hue: "blue" },
  notFound: { icon: Info, hue: "blue" },
  pending: { icon: Hourglass, hue: "orange" },
  unavailable: { icon: CloudOff, hue: "orange" },
  failed: { icon: CircleAlert, hue: "red" },
  restoreFailed: { icon: CircleAlert, hue: "red" },
} as const

/** Says why a store request unlocked nothing. */
export function OutcomeBanner({ outcome }: { outcome: keyof typeof APPEARANCES }) {
  const { t } = useTranslation()
  const message = t(`purchase.outcomes.${outcome}`)

  useEffect(() => announceText(message), [message])

  return <Banner {...APPEARANCES[outcome]} message={message} />
}
