import Undo2 from "lucide-react-native/icons/undo-2"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"

import type { Quiz } from "./useQuizSession"

/** In the header and not in a toast, which would cover the next card's Hint. */
export function UndoAnswerButton({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation()
  if (quiz.session.answers.length === 0) return null
  return <IconButton icon={Undo2} label={t("common.undo")} onPress={quiz.undoAnswer} />
}
