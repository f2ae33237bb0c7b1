import type { StoredPerson } from '../people/stored-person.ts'
import { differ, IDENTIFIERS, withName, type Identifier, type Identity } from './list/identity.ts'
import type { Listed } from './list/listed.ts'
import { startPairing, type Pair, type Sign } from './pairing.ts'
import type { Ask } from './questions.ts'

export interface Matches {
  matches: ReadonlyMap<Listed, StoredPerson>
  /** Those whom the owner has said that a row is not. */
  strangers: ReadonlyMap<Listed, StoredPerson[]>
}

const agreeOn =
  (keys: readonly Identifier[]) =>
  (...[row, record]: Pair): boolean =>
    !keys.some((key) => differ(key, row.identity, record.identity))

// An export from another gym has other person ids, which says nothing.
const nothingDiffers = agreeOn(IDENTIFIERS.filter((key) => key !== 'personId'))

const nameAnd = (key: Identifier, sign: Omit<Sign, 'key'> = {}): Sign => ({
  key: (identity) => withName(identity, key),
  ...sign,
})
const name = (identity: Identity): string => identity.name
const givenName = (identity: Identity): string => identity.name.split(' ')[0] ?? ''

/** The same for "Smith Jon" and "Jon Smiht". */
const lettersOfName = ({ name }: Identity): string =>
  (name.match(/\p{L}/gu) ?? []).sort().join('') + name.replace(/\D/g, '')

/** Under another name. A family shares these, so whoever has kept their first name is found first. */
const despiteName = (keys: Identifier[]): Sign[] => [
  ...keys.map((key): Sign => ({ key: (one) => one[key] && `${one[key]} ${givenName(one)}` })),
  ...keys.map((key): Sign => ({ key: (one) => one[key] })),
]

// A father and a son may have one name, e-mail and phone. Only their numbers then tell them apart.
const SURE: Sign[] = [
  nameAnd('personId'),
  ...(['memberId', 'tag', 'email', 'phone'] as const).map((key) => nameAnd(key, { fits: nothingDiffers })),
  nameAnd('tag'),
  nameAnd('email', { fits: agreeOn(['memberId']), mustBeUnique: true }),
  nameAnd('phone', { fits: agreeOn(['memberId']), mustBeUnique: true }),
]

const SAME_OR_NOT = { same: 'Same: update them', different: 'Different: add them' }

/** Finds who in the gym each listed person is. Unless the name and an identifier agree, the owner is asked. */
export async function matchPeople(
  listed: readonly Listed[],
  inGym: Iterable<StoredPerson>,
  saysNothingNew: (listed: Listed, person: StoredPerson) => boolean,
  ask: Ask,
): Promise<Matches> {
  const { matches, strangers, pair, part } = await startPairing(listed, inGym)

  // While a question is open its pairs stand, so that nobody is asked about twice.
  async function askAbout(key: string, doubt: string, signs: Sign[]): Promise<void> {
    const pairs = await pair(signs)
    const cases = pairs.map(([row, record]) => ({
      row: row.person.row,
      describe: () => `${introduce(row.person)}. In the gym: ${introduce(record.person)}`,
    }))
    ask
      .each(key, `${doubt} Are they the same people?`, SAME_OR_NOT, cases)
      .forEach((answer, index) => answer === 'different' && part(pairs[index]!))
  }

  await pair(SURE)
  await askAbout('renumbered', 'The name and the e-mail or phone agree, but the member id is another.', [
    nameAnd('email', { mustBeUnique: true }),
    nameAnd('phone', { mustBeUnique: true }),
  ])
  await pair([
    nameAnd('memberId'),
    // So that a list of bare names can be imported again. Such a pair changes nobody.
    { key: name, fits: (row, record) => saysNothingNew(row.person, record.person) },
  ])
  await askAbout('names', 'Someone of that name is in the gym, and nothing else says who is meant.', [
    { key: name, fits: nothingDiffers },
  ])
  await askAbout('namesakes', 'Someone of that name is in the gym with another e-mail, phone or number.', [
    nameAnd('email'),
    nameAnd('phone'),
    { key: name },
  ])
  await askAbout(
    'tags',
    'A key tag is in the gym under another name. It will go to the name in the file.',
    despiteName(['tag']),
  )
  await askAbout('renamed', 'Someone in the gym has that id, e-mail or phone, or nearly that name.', [
    ...despiteName(['personId', 'email', 'phone', 'memberId']),
    { key: lettersOfName, fits: nothingDiffers },
  ])
  return { matches, strangers }
}

function introduce({ name, email, phone, tag, memberId }: Listed | StoredPerson): string {
  const details = [email, phone, tag && `tag ${tag}`, memberId && `id ${memberId}`].filter(Boolean)
  return details.length > 0 ? `${name} (${details.join(', ')})` : name
}
