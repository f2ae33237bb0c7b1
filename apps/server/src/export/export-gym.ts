import { Readable } from 'node:stream'
import { exportGym } from '@gym/domain/api/imports'
import type { Context } from '../context.ts'
import { pageByTime } from '../db/paging.ts'
import type { GymRow } from '../db/schema.ts'
import { route } from '../http/route.ts'
import { readLogo } from '../logos/stored-logos.ts'
import { readPeople } from '../people/read-people.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import { readPhoto } from '../photos/stored-photos.ts'
import { AUDIT_COLUMNS, auditList } from '../reports/audit-list.ts'
import { csvStream, everyPage, ROWS_PER_BATCH, type CsvOptions } from '../reports/csv.ts'
import { hoursCsv } from '../reports/hours-csv.ts'
import { hoursList } from '../reports/hours-list.ts'
import { personNames } from '../reports/labels.ts'
import { sessionsOf } from '../sessions/read-sessions.ts'
import { GYM_COLUMNS, PEOPLE_COLUMNS, scanColumns, sessionColumns, type Named } from './columns.ts'
import { zipStream, type ZipEntry } from './zip-stream.ts'

const ALWAYS = { from: '1970-01-01', to: '9998-01-01' }

export const exportRoute = route(exportGym, async ({ caller: { gym }, query }, context) => {
  const calendar = context.calendarOf(gym)
  return {
    fileName: `gym-data-${calendar.dayOf(context.now())}.zip`,
    content: zipStream(files(context, gym, { ...query, calendar })),
  }
})

async function* files(context: Context, gym: GymRow, options: CsvOptions): AsyncGenerator<ZipEntry> {
  const { db, vault } = context
  const names = personNames(context, gym.id)
  async function* named<Row>(
    pages: AsyncIterable<Row[]>,
    idOf: (row: Row) => string | null,
  ): AsyncGenerator<Named<Row>[]> {
    for await (const rows of pages) {
      const nameOf = await names(rows.map(idOf))
      yield rows.map((row) => ({ ...row, name: nameOf(idOf(row)) }))
    }
  }

  yield ['gym.csv', csvStream(GYM_COLUMNS, Readable.from([[gym]]), options)]
  yield ['people.csv', csvStream(PEOPLE_COLUMNS, everyone(context, gym.id), options)]

  const ofGym = db.selectFrom('scans').selectAll().where('gymId', '=', gym.id)
  const scans = everyPage((after, page) => pageByTime(ofGym, 'scannedAt', after, page))
  yield [
    'scans.csv',
    csvStream(
      scanColumns(vault),
      named(scans, (scan) => scan.personId),
      options,
    ),
  ]

  const sessions = everyPage((after, page) =>
    pageByTime(sessionsOf(context, gym.id), 'startsAt', after, page),
  )
  yield [
    'sessions.csv',
    csvStream(
      sessionColumns(vault),
      named(sessions, (session) => session.trainerId),
      options,
    ),
  ]

  const perShift = { ...ALWAYS, per: 'shift' } as const
  yield ['shifts.csv', hoursCsv(await hoursList(context, gym, perShift), { ...options, ...perShift })]
  yield ['changes.csv', csvStream(AUDIT_COLUMNS, everyPage(await auditList(context, gym, ALWAYS)), options)]

  const logo = await readLogo(context, gym)
  if (logo) yield ['logo.png', [logo.png]]

  const pictured = await db.selectFrom('photos').select('personId').where('gymId', '=', gym.id).execute()
  for (const { personId } of pictured) {
    const photo = await readPhoto(context, gym.id, personId)
    if (photo) yield [`photos/${personId}.jpg`, [photo]]
  }
}

/** The ids come first, so that someone who is edited meanwhile is neither missed nor listed twice. */
async function* everyone(context: Context, gymId: string): AsyncGenerator<StoredPerson[]> {
  const rows = await context.db.selectFrom('people').select('id').where('gymId', '=', gymId).execute()
  const all = rows.map(({ id }) => id).sort()
  for (let start = 0; start < all.length; start += ROWS_PER_BATCH) {
    const ids = all.slice(start, start + ROWS_PER_BATCH)
    const people = await readPeople(context, gymId, ids)
    yield ids.flatMap((id) => people.get(id) ?? [])
  }
}
