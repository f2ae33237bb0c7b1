import type { Session } from '@gym/domain/api/records'
import { createSession, sessionFields, updateSession, type SessionFields } from '@gym/domain/api/sessions'
import { SESSION_TYPES } from '@gym/domain/session'
import { useController, useWatch } from 'react-hook-form'
import { useNavigate, useParams } from '../../navigation/routes'
import { useGym, useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Grid } from '../../ui/columns'
import { DateField, TimeField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { SegmentedField } from '../../ui/form/segmented-field'
import { SelectField } from '../../ui/form/select-field'
import { SwitchField } from '../../ui/form/switch-field'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { InviteesField } from './invitees-field'
import { TYPE_LABELS } from './session-words'

const TYPES = SESSION_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }))
const REPEATS = [1, 4, 8, 12, 26, 52].map((weeks) => ({
  value: weeks,
  label: weeks === 1 ? 'Does not repeat' : `Weekly, for ${weeks} weeks`,
}))

export function SessionFormScreen() {
  const id = useParams('SessionForm')?.id
  const found = useLocalQuery(['session', id], async ({ sessions }) => (id ? sessions.byId(id) : null))
  return (
    <Screen title={id ? 'Edit session' : 'New session'} width="narrow">
      <QueryState query={found}>{(session) => <SessionForm session={session} />}</QueryState>
    </Screen>
  )
}

function SessionForm({ session }: { session: Session | null }) {
  const gym = useGym()
  const navigation = useNavigate()
  const { calendar } = useGymState()
  const timeOf = (iso?: string): string => (iso ? calendar.timeOf(Date.parse(iso)) : '')
  const form = useForm(sessionFields, {
    title: session?.title ?? '',
    type: session?.type ?? 'group',
    day: calendar.dayOf(session ? Date.parse(session.startsAt) : gym.now()),
    start: timeOf(session?.startsAt),
    end: timeOf(session?.endsAt),
    capacity: String(session?.capacity ?? 12),
    invitedIds: session?.invitedIds ?? [],
    weeks: 1,
    following: false,
  })
  const { control } = form
  const type = useWatch({ control, name: 'type' })
  const { field, fieldState } = useController({ control, name: 'invitedIds' })

  async function save(body: SessionFields): Promise<void> {
    await (session
      ? gym.call(updateSession, { params: { sid: session.id }, body })
      : gym.call(createSession, { body }))
    navigation.goBack()
  }

  return (
    <Form
      form={form}
      onSubmit={save}
      submitLabel="Save"
      offlineMessage="Changing sessions needs the server. Could not reach the server, try again."
    >
      <TextField control={control} name="title" label="Title" />
      <SegmentedField control={control} name="type" label="Type" options={TYPES} />
      <DateField control={control} name="day" label="Day" />
      <Grid pairs>
        <TimeField control={control} name="start" label="Start" />
        <TimeField control={control} name="end" label="End" />
      </Grid>
      <TextField control={control} name="capacity" label="Capacity" kind="number" />
      {type === 'personal' && (
        <InviteesField ids={field.value ?? []} error={fieldState.error?.message} onChange={field.onChange} />
      )}
      {!session && <SelectField control={control} name="weeks" label="Repeat" options={REPEATS} />}
      {session?.repeatId && (
        <SwitchField control={control} name="following" label="Change the following weeks too" />
      )}
    </Form>
  )
}
