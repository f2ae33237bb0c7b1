import { columnKey, NO_COLUMN, type Answers, type Field } from '@gym/domain/import-fields'
import { columnLetter } from '../file/sheet.ts'
import type { Ask } from '../questions.ts'
import { tenseReader } from './dates.ts'
import { isAboutSomethingElse, RANKS } from './headings.ts'
import { holding, isPaymentCard, mostly, type Column } from './map-columns.ts'
import { columnName, quoted } from './table-reader.ts'
import { fold, meansNothing, wordsOf, yesOrNo } from './words.ts'

/** Finds any of these in a heading as a whole word. A star stands for more letters. */
function anyOf(list: string): (heading: string) => boolean {
  const word = new RegExp(`^(${list.trim().split(/\s+/).join('|').replaceAll('*', '.*')})$`)
  return (heading) => wordsOf(heading).some((one) => word.test(one))
}

const saysTag =
  anyOf(`*tag tags *card cards *fob* chip* badge* *barcode* rfid* nfc uid qr key keys token *band bracelet
  transponder* door access entry gate turnstile scan* swipe pass *karte* ausweis* schlussel* zutritt* carte tarjeta
  llave* pulsera acceso tessera cartao pas pasje druppel* kort* karta karty карт* брелок*`)
const saysEnd =
  anyOf(`end ends ended ending expir* until till thru through valid* leav* left exit* quit* depart* cancel*
  terminat* resign* laps* stop* deactivat* inactiv* disabl* churn* dropped dropout withdr* closed archiv* delet* remov*
  *ende bis ablauf* austritt* ausgetreten *kundig* fin sortie resili* radiation
  baja venc* caduc* hasta salida fine scad* disdett* cessaz* saida termino eind* opzeg* opgezegd uitschrij* slut* koniec`)
const saysStart = anyOf(
  'start* begin* activation effective from *beginn eintritt* debut inicio alta inizio ingang*',
)
/** Under these it is a "no" that keeps someone out. */
const saysPermission = anyOf('allow* permit* access acces acceso accesso zugang* zutritt*')
const saysRestriction =
  anyOf(`remain* left unused credits punch* clips rest restan* residu* rimanent* verbleib* ubrig* guthaben
  restbesuche limit* restrict* peak offpeak ban banned barred
  block* suspen* freez* frozen hold paus* *sperr* overdue arrears`)
const saysLimit = (heading: string): boolean => saysPermission(heading) || saysRestriction(heading)
const isNotAboutAccess =
  anyOf(`waiver* medical insurance certificat* licen* passport visa credit debit cc bank payment
  billing invoice gift birth* dob emergency *mail* sms marketing newsletter photo* reason locker`)

const NOT_AN_END =
  /next|pay|bill|start|begin|from|since|join|sign|creat|added|regist|visit|check|book|class|birth|cancel|stamp/

const LEAVE_OUT = { [NO_COLUMN]: 'Leave the column out' }
const BY_VALUE = { stopped: 'Choose a status for each value' }

interface Doubt {
  looksLike: string
  options: Partial<Record<Field, string>>
}

/** To pass over a tag would keep people out, and a limit would let them in, so a column that may be one is asked about. */
export function askAboutColumns(columns: Column[], answers: Answers, ask: Ask): void {
  const tenseOf = tenseReader()
  const tags = holding(columns, 'tag')

  function doubtAbout(column: Column): Doubt | undefined {
    const { heading, match } = column
    const values = column.values.filter((value) => !meansNothing(value) && fold(value) !== fold(heading))
    const isSettled = match && (answers[match.field] || match.rank >= RANKS.atAPinch)
    if (values.length === 0 || isSettled || isNotAboutAccess(heading)) return undefined

    const isEnd = saysEnd(heading) || match?.field === 'membershipEndsOn' || match?.field === 'stopped'
    if (values.some(tenseOf)) {
      if (isEnd || (saysLimit(heading) && !/last/i.test(heading)))
        return {
          looksLike: 'a limit on access',
          options: { leavesOn: 'Memberships end on that day', ...BY_VALUE },
        }
      const isToStart = saysStart(heading) && values.some((value) => tenseOf(value) === 'future')
      return isToStart ? { looksLike: 'a start that is still to come', options: BY_VALUE } : undefined
    }
    if ((saysTag(heading) || match?.field === 'tag') && holdsNumbers({ ...column, values })) {
      const tag = tags ? `Use it in place of ${columnName(tags)}` : 'Use it as the key tag'
      return answers.tag ? undefined : { looksLike: 'a key tag', options: { tag } }
    }
    const isLimit = saysLimit(heading) || match?.field === 'stopped'
    const limitsNobody =
      !saysPermission(heading) &&
      values.every((value) => yesOrNo(value) === 'no') &&
      values.some((value) => value !== '0')
    return isLimit && !limitsNobody ? { looksLike: 'a limit on access', options: BY_VALUE } : undefined
  }

  const unused = columns.filter(({ field }) => !field)
  const doubts = new Map(unused.map((column) => [column, doubtAbout(column)]))
  for (const [column, doubt] of doubts) {
    if (!doubt) continue
    const example = column.values.find((value) => !meansNothing(value)) ?? ''
    const answer = ask<string>(
      columnKey(columnLetter(column.index)),
      `Column ${columnName(column)} has values such as ${quoted(example)}, and looks like ${doubt.looksLike}. What should be done with it?`,
      { ...doubt.options, ...LEAVE_OUT },
    )
    if (answer === 'tag') for (const other of columns) if (other.field === 'tag') other.field = null
    if (answer && answer !== NO_COLUMN) column.field = answer as Field
  }

  if (answers.membershipEndsOn || holding(columns, 'membershipEndsOn')) return
  // No birthday, joining or visit is still to come.
  const reachesAhead = (column: Column): boolean =>
    mostly(column, tenseOf) && column.values.some((value) => tenseOf(value) === 'future')
  askForEnds(
    unused.filter((column) => !doubts.get(column) && mayBeEnd(column) && reachesAhead(column)),
    ask,
  )
}

/** Long enough for a tag, and mostly each person's own. */
const holdsNumbers = (column: Column): boolean =>
  mostly(column, (value) => /\d/.test(value) && /^[\w .:/-]{3,}$/.test(value) && !isPaymentCard(value)) &&
  new Set(column.values).size > column.values.length / 4

const mayBeEnd = ({ heading }: Column): boolean =>
  !isAboutSomethingElse(heading) && !NOT_AN_END.test(fold(heading))

/** Without end dates, everyone would be let in for ever. */
function askForEnds(suspects: Column[], ask: Ask): void {
  if (suspects.length === 0) return
  const options = suspects.map(({ index, heading }) => [columnLetter(index), heading || columnLetter(index)])
  ask('membershipEndsOn', `Does column ${suspects.map(columnName).join(' or ')} say when memberships end?`, {
    ...Object.fromEntries(options),
    [NO_COLUMN]: 'No, they have no end',
  })
}
