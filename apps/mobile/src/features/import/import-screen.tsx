import type { Preview } from '@gym/domain/api/imports'
import { isOffer, type Answers } from '@gym/domain/import-fields'
import { LIMITS } from '@gym/domain/limits'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { useNavigate } from '../../navigation/routes'
import { pickFile } from '../../platform/files'
import { useAction } from '../../state/action'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Columns } from '../../ui/columns'
import { EmptyState } from '../../ui/empty-state'
import { describeFailure } from '../../ui/failure'
import { Loading } from '../../ui/loading'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { countPeople } from '../people/labels'
import { ColumnMapping } from './column-mapping'
import { Outcomes } from './outcomes'
import { QuestionField } from './question-field'
import { useImport } from './use-import'

const MOST_MEGABYTES = LIMITS.importBytes / 1024 / 1024
const MAY_BE_DONE = 'The import may have gone through. Press Import again: nobody is added twice.'

export function ImportScreen() {
  const toast = useToast()
  const { fileName, preview, reading, importing, imported, error, open, answer, retry, confirm } = useImport()
  const choose = useAction(async () => {
    const file = await pickFile()
    if (file && file.bytes.length > LIMITS.importBytes)
      toast(`Choose a file of at most ${MOST_MEGABYTES} MB.`)
    else if (file) open(file)
  })
  const failure = error && describeFailure(error)
  const changes = preview ? preview.counts.added + preview.counts.updated : 0

  if (imported) return <Imported counts={imported} />
  return (
    <Screen
      title="Import people"
      subtitle={fileName}
      actions={preview && <Button label="Other file" disabled={importing} {...choose} />}
      footer={
        (failure || preview) && (
          <Inline wrap justify="flex-end" gap="md">
            {failure && (
              <Stack style={{ width: '100%' }}>
                <Banner
                  tone="bad"
                  message={failure.message}
                  detail={failure.outage && !retry ? MAY_BE_DONE : undefined}
                  action={failure.outage && retry && <Button label="Try again" onPress={retry} />}
                />
              </Stack>
            )}
            {preview && (
              <>
                <Text variant="small" color="muted" aria-live="polite" style={{ flex: 1 }}>
                  {whatNext(preview, changes)}
                </Text>
                <Button
                  label={preview.plan && changes > 0 ? `Import ${countPeople(changes)}` : 'Import'}
                  variant="primary"
                  busy={reading || importing}
                  disabled={!confirm || changes === 0}
                  onPress={() => confirm?.()}
                />
              </>
            )}
          </Inline>
        )
      }
    >
      {preview ? (
        <Review preview={preview} onAnswer={answer} />
      ) : reading ? (
        <Loading label="Reading the file" />
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          title="Bring in your member list"
          message="A CSV, TSV or Excel (.xlsx) file, just as your old software or spreadsheet saves it. It needs only a column of names. You see every change before it is made."
          action={<Button label="Choose file" variant="primary" {...choose} />}
        />
      )}
    </Screen>
  )
}

function whatNext({ plan }: Preview, changes: number): string {
  if (!plan) return 'Answer the questions first.'
  return changes > 0 ? 'Nothing is saved until you import.' : 'This file changes nothing.'
}

function Review({ preview, onAnswer }: { preview: Preview; onAnswer(answers: Answers): void }) {
  const fields = (offers: boolean) =>
    preview.questions
      .filter((question) => isOffer(question) === offers)
      .map((question) => <QuestionField key={question.key} question={question} onAnswer={onAnswer} />)
  const questions = fields(false)
  return (
    <Columns>
      <Stack gap="xl">
        {questions.length > 0 && <Section title="Questions">{questions}</Section>}
        {Object.values(preview.counts).some(Boolean) && <Outcomes preview={preview} />}
      </Stack>
      <Section title="Columns">
        {fields(true)}
        <ColumnMapping columns={preview.columns} onAnswer={onAnswer} />
      </Section>
    </Columns>
  )
}

function Imported({ counts: { added, updated } }: { counts: Preview['counts'] }) {
  const navigation = useNavigate()
  const showPeople = (selecting?: string) =>
    navigation.popTo('Tabs', { screen: 'People', params: { selecting } })
  return (
    <Screen title="Import people">
      <EmptyState
        icon={CircleCheck}
        title={`${countPeople(added)} added${updated > 0 ? `, ${updated.toLocaleString()} updated` : ''}`}
        message="Their key tags work from now on. To give people passes, select them and print cards or send invitations."
        action={
          <>
            <Button label="Print or invite" variant="primary" onPress={() => showPeople('yes')} />
            <Button label="See people" onPress={() => showPeople()} />
          </>
        }
      />
    </Screen>
  )
}
