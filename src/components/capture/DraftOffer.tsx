import FilePen from "lucide-react-native/icons/file-pen"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import { confirmDiscard } from "@/components/ui/overlay/showDialog"
import { useServices } from "@/hooks/useServices"
import { useDraftStore, type Draft } from "@/lib/capture/drafts"
import { discardDraft } from "@/lib/capture/saveCapture"

type DraftOfferProps = { currentDraftId: string; onResume: (draft: Draft) => void }

/** Offers the latest unsaved capture other than the open one. */
export function DraftOffer({ currentDraftId, onResume }: DraftOfferProps) {
  const { t } = useTranslation()
  const services = useServices()
  const draft = useDraftStore(({ drafts }) =>
    drafts.filter(({ id }) => id !== currentDraftId).at(-1)
  )
  if (!draft) return null

  const name = draft.values.name.trim()
  return (
    <Banner
      icon={FilePen}
      hue="orange"
      message={name ? t("capture.draft.named", { name }) : t("capture.draft.unnamed")}
      action={{ label: t("capture.draft.resume"), onPress: () => onResume(draft) }}
      dismissLabel={t("capture.draft.discard")}
      onDismiss={async () => {
        if (await confirmDiscard()) await discardDraft(services, draft)
      }}
    />
  )
}
