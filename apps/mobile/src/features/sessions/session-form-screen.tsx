import { termsOf } from '@gym/client/gym/session-cache'
import type { Session } from '@gym/domain/api/records'
import { createSession, sessionFields, updateSession, type SessionFields } from '@gym/domain/api/sessions'
import { SESSION_TYPES } from '@gym/domain/session'
import { planOf, type SessionPlan } from '@gym/domain/session-plan'
import { useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { useNavigate, useParams } from '../../navigation/routes'
import { useGym, useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { useToday } from '../../state/today'
import { Banner } from '../../ui/banner'
import { DateField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { SegmentedField } from '../../ui/form/segmented-field'
import { SelectField } from '../../ui/form/select-field'
import { SwitchField } from '../../ui/form/switch-field'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { InviteesField } from './invitees-field'
import { MissingSession } from './missing-session'
import { TYPE_LABELS } from './session-words'
import { isLikely, TimesField } from './times-field'

const TYPES = SESSION_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }))
const REPEATS = [1, 4, 8, 12, 26, 52].map((weeks) => ({
  value: weeks,
  label: weeks === 1 ? 'Does not repeat' : `Weekly, for ${weeks} weeks`,
}))

const checked = sessionFields.refine(isLikely, { path: ['end'], error: 'Choose a time after the start' })

export function SessionFormScreen() {
  const id = useParams('SessionForm')?.id
  const found = useLocalQuery(['session', id], async ({ sessions }) => (id ? sessions.byId(id) : null))
  return (
    <Screen title={id ? 'Edit session' : 'New session'} width="narrow">
      <QueryState query={found}>
        {(session) => (id ? <EditSession session={session} /> : <SessionForm />)}
      </QueryState>
    </Screen>
  )
}

/** What was typed stays in view if someone deletes the session meanwhile. */
function EditSession({ session }: { session: Session | null }) {
  const [opened] = useState(session)
  if (!opened) return <MissingSession />
  return (
    <>
      {!session && <Banner tone="bad" message="This session was deleted, so it cannot be changed." />}
      <SessionForm session={opened} />
    </>
  )
}

function SessionForm({ session }: { session?: Session }) {
  const gym = useGym()
  const navigation = useNavigate()
  const { calendar } = useGymState()
  const today = useToday()
  const plan: SessionPlan = session
    ? planOf({ ...termsOf(session), title: session.title }, calendar)
    : { title: '', type: 'group', day: today, start: '', end: '', capacity: 12, invitedIds: [] }
  // A stored session that runs that long can still be edited.
  const form = useForm(isLikely(plan) ? checked : sessionFields, { ...plan, weeks: 1, following: false })
  const { control } = form
  const type = useWatch({ control, name: 'type' })
  const { field, fieldState } = useController({ control, name: 'invitedIds' })

  async function save(fields: SessionFields, changes: Partial<SessionFields>): Promise<void> {
    const { start, end, following } = fields
    // The two times are one choice: either alone could mean a length that the form never showed.
    const body = { ...changes, ...((changes.start ?? changes.end) && { start, end }), following }
    await (session
      ? gym.call(updateSession, { params: { sid: session.id }, body })
      : gym.call(createSession, { body: fields }))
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
      <TimesField control={control} />
      <TextField control={control} name="capacity" label="Capacity" kind="number" />
      {type === 'personal' && (
        <InviteesField ids={field.value ?? []} error={fieldState.error?.message} onChange={field.onChange} />
      )}
      {!session && <SelectField control={control} name="weeks" label="Repeat" options={REPEATS} />}
      {session?.repeatId && (
        <View>
          <SwitchField control={control} name="following" label="Change the following weeks too" />
          <Text variant="small" color="muted">
            They get only what you change here. Weeks that are over keep their time and places.
          </Text>
        </View>
      )}
    </Form>
  )
}
