import Check from "lucide-react-native/icons/check"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { announceText } from "@/components/ui/announceText"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ScreenFooter } from "@/components/ui/ScreenFooter"

import { UnlimitedPicture } from "./UnlimitedPicture"

export function UpgradeSuccess({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation()
  const title = t("purchase.success.title")

  useEffect(() => announceText(title), [title])

  return (
    <>
      <EmptyState
        picture={<UnlimitedPicture icon={Check} hue="green" />}
        title={title}
        message={t("purchase.success.message")}
      />
      <ScreenFooter>
        <Button variant="raised" label={t("purchase.success.continue")} onPress={onContinue} />
      </ScreenFooter>
    </>
  )
}
