import { MODE_NAMES } from '@gym/domain/messages'
import { useFormat } from '../../state/format'
import { useLocalQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Row } from '../../ui/row'

const LISTED = 50

/** What the server would not take, with enough of each scan for the owner to put it right by hand. */
export function RejectedUploads({ count }: { count: number }) {
  const format = useFormat()
  const { data: uploads = [] } = useLocalQuery(['rejected', count], async ({ outbox, people }) => {
    const latest = (await outbox.rejected()).slice(-LISTED)
    return Promise.all(
      latest.map(async (upload) => {
        if (upload.kind === 'undo') return { ...upload, title: 'Undo' }
        const { personId, mode } = upload.event
        const person = personId ? await people.byId(personId) : null
        return { ...upload, title: `${MODE_NAMES[mode]} scan${person ? ` of ${person.name}` : ''}` }
      }),
    )
  })
  const shown = count > LISTED ? `The last ${LISTED} are listed, and all are kept.` : 'They are kept here.'
  return (
    <>
      <Banner
        tone="warn"
        message={`The server rejected ${count}.`}
        detail={`${shown} Sync now tries them again.`}
      />
      {uploads.map(({ position, title, madeAt, problem }) => (
        <Row key={position} title={title} subtitle={`${format.dateTime(madeAt)} · ${problem}`} />
      ))}
    </>
  )
}
