import type { Role, Status } from '@gym/domain/person'
import { searchText } from '@gym/domain/search-text'

/** Words are compared without case, accents, spaces or punctuation. */
export const fold = (text: string): string =>
  searchText(text.slice(0, 100)).replace(/[^\p{L}\p{M}\p{N}]/gu, '')

/** The words of a heading, folded. `endDate` and `end_date` have two each, and `member's` has one. */
export const wordsOf = (text: string): string[] =>
  searchText(text.slice(0, 100).replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\b[dl])['’]/gu, ' ')).match(
    /[\p{L}\p{M}]+|\p{N}+/gu,
  ) ?? []

const LINKS = new Set('of the de del di da do du des d l la le el der van'.split(' '))

/** "Fecha de baja" is also written "Fecha baja". */
export const tellingWordsOf = (text: string): string[] => wordsOf(text).filter((word) => !LINKS.has(word))

export const wordsIn = (list: string): string[] => list.split(',').map(fold)

function dictionary<Meaning extends string>(lists: Record<Meaning, string>) {
  const entries = Object.entries(lists) as [Meaning, string][]
  const meanings = new Map(entries.flatMap(([meaning, list]) => wordsIn(list).map((word) => [word, meaning])))
  return (text: string): Meaning | undefined => meanings.get(fold(text))
}

// Trial, pending, overdue and their like are left out on purpose: gyms disagree on whether those may come in.
export const statusMeant = dictionary<Status>({
  active: `active, current, valid, live, enabled, activated, active member, current member, in good standing,
    aktiv, aktives Mitglied, laufend, gültig, actif, en cours, valide, activo, activa, alta, vigente, attivo, attiva,
    ativo, ativa, actief, aktywny, aktywna, aktivní, aktiivinen, aktif, активен, активный, активна, активний,
    ενεργός, ενεργή, ενεργό, 有効, 在籍, 有效, 正常, 활성`,
  suspended: `suspended, suspend, hold, held, on hold, frozen, freeze, on freeze, paused, pause, on pause, blocked, banned,
    barred, locked, disabled, gesperrt, pausiert, ruhend, Ruhezeit, stillgelegt, suspendu, suspendue, gelé,
    en pause, bloqué, suspendido, suspendida, congelado, congelada, pausado, pausada, bloqueado, bloqueada,
    sospeso, sospesa, bloccato, suspenso, suspensa, trancado, gepauzeerd, bevroren, geblokkeerd, opgeschort,
    fryst, pausad, zawieszony, zamrożony, pozastaveno, donduruldu, заморожен, приостановлен, заблокирован,
    σε αναστολή, 休会, 冻结, 暂停, 정지`,
  expired: `expired, inactive, not active, cancelled, canceled, terminated, ended, lapsed, former, former member,
    ex-member, past member, left, quit, alumni, dropped, archived, deleted, deactivated, closed, completed,
    complete, finished, cancel, resigned, withdrawn, no longer a member, deceased, abgelaufen, inaktiv, nicht aktiv, gekündigt, beendet, ausgetreten, ehemalig, expiré, expirée,
    inactif, résilié, résiliée, annulé, terminé, vencido, vencida, caducado, caducada, expirado, inactivo,
    inactiva, baja, cancelado, cancelada, scaduto, scaduta, inattivo, inattiva, disdetto, cessato, inativo,
    inativa, verlopen, inactief, opgezegd, beëindigd, utgången, avslutad, udløbet, utløpt, wygasły, nieaktywny,
    nieaktywna, neaktivní, pasif, истёк, неактивен, неактивный, ανενεργός, έληξε, 退会, 过期, 만료`,
})

export const roleMeant = dictionary<Role>({
  member: `member, client, customer, student, athlete, user, Mitglied, Kunde, membre, adhérent, socio, socia,
    miembro, cliente, alumno, aluno, membro, lid, medlem, członek, üye, клиент, μέλος`,
  trainer: `trainer, personal trainer, PT, coach, head coach, instructor, teacher, Trainerin, entraîneur, moniteur,
    entrenador, entrenadora, monitor, istruttore, allenatore, treinador, instrutor, professor, tränare, trener,
    тренер`,
  staff: `staff, employee, front desk, reception, receptionist, manager, Mitarbeiter, Mitarbeiterin, Empfang,
    personnel, employé, accueil, empleado, recepción, dipendente, funcionário, medewerker, pracownik, сотрудник`,
  owner: `owner, Inhaber, Inhaberin, propriétaire, propietario, dueño, titolare, proprietário, eigenaar, владелец`,
})

const answerMeant = dictionary({
  yes: 'yes, y, true, 1, ja, wahr, oui, vrai, sí, verdadero, vero, sim, waar, tak, evet, да',
  no: 'no, n, false, 0, nein, falsch, non, faux, falso, não, nee, onwaar, nej, nie, hayır, нет',
})

export const yesOrNo = (text: string): 'yes' | 'no' | undefined =>
  /^[✓✔☑✅]/.test(text) ? 'yes' : /^[✗✘☐❌]/.test(text) ? 'no' : answerMeant(text)

const NOTHING = new Set([
  '',
  ...wordsIn('n/a, none, null, nil, nan, undefined, unknown, not set, keine, k.A.'),
])
const NO_NUMBER = new Set(wordsIn('no, tbd, tba, lost, pending, missing, no tag, no card, not issued, x'))
const NO_END = new Set(
  wordsIn(`never, no expiry, no expiration, no end, no end date, does not expire, never expires, ongoing, open,
    open-ended, unlimited, indefinite, lifetime, rolling, recurring, auto-renew, auto renews, month-to-month,
    until cancelled, until canceled, unbefristet, unbegrenzt, offen, illimité, indéterminée, indefinido,
    illimitato, indeterminado, onbepaald, doorlopend, tillsvidare, bezterminowo, бессрочно`),
)

/** What people and programs put in a cell that has nothing to say. */
export const meansNothing = (text: string): boolean => text.length < 12 && NOTHING.has(fold(text))

/** Taken for a tag, one of these would join everyone who has it into one person. */
export const meansNoNumber = (text: string): boolean =>
  /^(0+|#DIV\/0!)$/.test(text) ||
  (!/\d/.test(text) && (text.startsWith('#') || meansNothing(text) || NO_NUMBER.has(fold(text))))

/** Not `?` or `#N/A`, which stand for a date that is unknown. */
export const meansNoEnd = (text: string): boolean =>
  !/[#?]|unknown/i.test(text) && (meansNothing(text) || NO_END.has(fold(text)) || /^[-0/.: ]+$/.test(text))
