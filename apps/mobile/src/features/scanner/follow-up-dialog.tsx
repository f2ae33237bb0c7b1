import type { ScanResult } from '@gym/client/gym/desk'
import { reason } from '@gym/domain/api/fields'
import { REASON_MESSAGES } from '@gym/domain/messages'
import { z } from 'zod'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { PhotoDialog } from '../photos/photo-dialog'
import type { FollowUp } from './recent-scans'

interface FollowUpProps extends FollowUp {
  onVerdict(scan: Promise<ScanResult>): void
  /** On a phone, a field that has the focus gets a hardware scanner's keys. */
  onTyping(isTyping: boolean): void
  onClose(): void
}

export function FollowUpDialog(props: FollowUpProps) {
  if (props.kind === 'photo') return <PhotoDialog personId={props.person.id} onClose={props.onClose} />
  return props.kind === 'undo' ? <UndoDialog {...props} /> : <LetInDialog {...props} />
}

function UndoDialog({ scan, person, onClose }: FollowUpProps) {
  const { desk } = useGym()
  const format = useFormat()
  const undo = useAction(() => desk.undo(scan.id).then(onClose))
  return (
    <Dialog
      title="Undo this scan?"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Undo scan" variant="danger" {...undo} />
        </>
      }
    >
      <Text>{`The scan of ${person.name} at ${format.time(scan.scannedAt)} stays on record, and stops counting.`}</Text>
    </Dialog>
  )
}

// On a phone, a hardware scanner types into whichever field has the focus, and a pass must never be stored.
const letInFields = z.object({
  reason: reason.refine((text) => !/GA1\./i.test(text), 'That is a pass. Give a reason'),
})

const USUAL_REASONS = ['Paid at the desk', 'Will renew', 'Owner agreed']

function LetInDialog({ scan, person, onVerdict, onTyping, onClose }: FollowUpProps) {
  const { desk } = useGym()
  const form = useForm(letInFields, { reason: '' })
  const { data: objections = [] } = useLocalQuery(['objections', scan.id], () => desk.objectionsTo(scan))
  async function letIn(fields: z.output<typeof letInFields>): Promise<void> {
    const admission = desk.letIn(scan, fields.reason)
    await admission
    onClose()
    onVerdict(admission)
  }
  return (
    <Dialog title={`Let ${person.name} in anyway?`} onClose={onClose}>
      {[...new Set([...(scan.reason ? [scan.reason] : []), ...objections])].map((each) => (
        <Text key={each} color="bad">
          {REASON_MESSAGES[each]}
        </Text>
      ))}
      {desk.claimedIn(scan.id) && (
        <Text>This scanner could not check the pass. Make sure that it is them.</Text>
      )}
      <Form form={form} onSubmit={letIn} submitLabel="Let in" guard={false}>
        <TextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="The owner sees this visit with your reason."
          onFocus={() => onTyping(true)}
          onBlur={() => onTyping(false)}
        />
        <Inline wrap>
          {USUAL_REASONS.map((usual) => (
            <Button
              key={usual}
              label={usual}
              onPress={() => form.setValue('reason', usual, { shouldValidate: true })}
            />
          ))}
        </Inline>
      </Form>
    </Dialog>
  )
}
