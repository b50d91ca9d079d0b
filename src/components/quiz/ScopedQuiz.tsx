import { StackHeader } from "@/components/ui/StackHeader"
import type { QuizScope } from "@/lib/quiz/scope"

import { QuizBody } from "./QuizBody"
import { UndoAnswerButton } from "./UndoAnswerButton"
import { useQuizSession } from "./useQuizSession"
import { useScopeLabel } from "./useScopeLabel"

/** A quiz on a pushed screen. */
export function ScopedQuiz({ scope, onDone }: { scope: QuizScope; onDone: () => void }) {
  const quiz = useQuizSession(scope)
  const scopeLabel = useScopeLabel(quiz)
  return (
    <>
      <StackHeader title={scopeLabel}>
        <UndoAnswerButton quiz={quiz} />
      </StackHeader>
      <QuizBody quiz={quiz} onDone={onDone} />
    </>
  )
}
