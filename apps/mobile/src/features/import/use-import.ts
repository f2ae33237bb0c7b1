import { Refused } from '@gym/client/errors'
import { confirmImport, previewImport, type Preview } from '@gym/domain/api/imports'
import type { Answers } from '@gym/domain/import-fields'
import { MINUTE } from '@gym/domain/time'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { PickedFile } from '../../platform/file-transfer'
import { useGym } from '../../state/gym'
import { withAnswers } from './answers'

interface Draft {
  file: PickedFile
  answers: Answers
}

const inputOf = ({ file, answers }: Draft) => ({
  file: file.bytes,
  query: { answers: JSON.stringify(answers) },
  timeout: 5 * MINUTE,
})

/** The server keeps nothing between steps, so each one sends the file and all the answers so far. */
export function useImport() {
  const gym = useGym()
  const [preview, setPreview] = useState<Preview | null>(null)
  const previewing = useMutation({ mutationFn: (draft: Draft) => gym.call(previewImport, inputOf(draft)) })
  const draft = previewing.variables
  // A callback given here runs only for the latest request.
  const show = (next: Draft): void => previewing.mutate(next, { onSuccess: setPreview })

  const confirming = useMutation({
    mutationFn({ plan, ...confirmed }: Draft & { plan: string }) {
      const input = inputOf(confirmed)
      return gym.call(confirmImport, { ...input, query: { ...input.query, plan } })
    },
    onError(error, confirmed) {
      if (error instanceof Refused && error.code === 'plan_changed') show(confirmed)
    },
  })
  const plan = previewing.data?.plan

  return {
    fileName: draft?.file.name,
    preview: preview && {
      ...preview,
      questions: preview.questions.map((asked) => withAnswers(asked, draft?.answers ?? {})),
    },
    reading: previewing.isPending,
    importing: confirming.isPending,
    imported: confirming.data?.counts,
    error: previewing.error ?? confirming.error,
    open(file: PickedFile): void {
      confirming.reset()
      setPreview(null)
      show({ file, answers: {} })
    },
    answer(answers: Answers): void {
      if (!draft || confirming.isPending) return
      confirming.reset()
      // Another sheet has other columns.
      show({ ...draft, answers: answers.sheet ? answers : { ...draft.answers, ...answers } })
    },
    retry: previewing.isError && draft ? () => show(draft) : undefined,
    /** Only for the preview on screen, and only once it has no open question. */
    confirm: draft && plan ? () => confirming.mutate({ ...draft, plan }) : undefined,
  }
}
