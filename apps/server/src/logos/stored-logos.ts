import { randomUUID } from 'node:crypto'
import type { Logo } from '@gym/domain/api/records'
import type { Store } from '../db/engine.ts'
import type { GymRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import type { RedrawnLogo } from './redraw-logo.ts'

export const logoOf = ({ logo }: GymRow): Logo | undefined => (logo ? (JSON.parse(logo) as Logo) : undefined)

export async function readLogoFile({ db }: Store, id: string): Promise<Buffer | undefined> {
  const row = await db.selectFrom('logos').select('image').where('id', '=', id).executeTakeFirst()
  return row && Buffer.from(row.image)
}

export async function readLogo(store: Store, gym: GymRow): Promise<(Logo & { png: Buffer }) | undefined> {
  const logo = logoOf(gym)
  const png = logo && (await readLogoFile(store, logo.id))
  return png && { ...logo, png }
}

export async function replaceLogo(write: GymWrite, redrawn: RedrawnLogo | null): Promise<void> {
  const { db, gym } = write
  await db.deleteFrom('logos').where('gymId', '=', gym.id).execute()
  if (!redrawn) return write.updateGym({ logo: null })
  const { png, ...looks } = redrawn
  const logo: Logo = { id: randomUUID(), ...looks }
  await db
    .insertInto('logos')
    .values({ id: logo.id, gymId: gym.id, image: Buffer.from(png) })
    .execute()
  await write.updateGym({ logo: JSON.stringify(logo) })
}
