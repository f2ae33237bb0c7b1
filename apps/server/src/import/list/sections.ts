import type { Status } from '@gym/domain/person'
import { statusMeant, tellingWordsOf, wordsIn } from './words.ts'

const PEOPLE =
  wordsIn(`members, memberships, membership, clients, customers, people, accounts, students, athletes,
  contracts, Mitglieder, Kunden, membres, adhérents, socios, clientes, miembros, soci, iscritti, alunos, leden`)
const FILLERS = new Set([
  ...PEOPLE,
  ...wordsIn('status, all, list, report, liste, lista, in, who, have, are, alle'),
])

/** A status's word may be in the plural here: "Ehemalige", "Bajas". */
const statusIn = (words: string): Status | undefined =>
  /^(complete|finished)/.test(words)
    ? undefined
    : (statusMeant(words) ?? statusMeant(words.replace(/[se]$/, '')))

/** For a line such as "Members cancelled in 2026 (12)", above the people that it describes. "Complete list" is none. */
export const statusOfSection = (text: string): Status | undefined =>
  statusIn(
    tellingWordsOf(text)
      .filter((word) => !FILLERS.has(word) && !/^\d+$/.test(word))
      .join(''),
  )

const UNSURE =
  wordsIn(`trial, trials, waiting, waitlist, pending, overdue, unpaid, arrears, debt, debtors, owing, leads,
  prospects, leavers, cancellations, old, past, ex, previous, not, Warteliste, Probetraining`)
const GROUPS = new Set([
  ...PEOPLE,
  ...UNSURE,
  ...wordsIn(`list, member, juniors, seniors, adults, kids, children, teens, families, family, couples, corporate, guests,
    visitors, staff, trainers, coaches, joiners, renewals, monthly, annual, yearly, weekly, class, classes, group, team,
    plan, pass, pack, peak, training, only, other, others, Kinder, Jugend, Erwachsene`),
])

/** A title such as "Trial members" or "Frozen or cancelled", which is no status and may yet stop those below it. */
export const castsDoubt = (title: string): boolean =>
  tellingWordsOf(title).some((word) => UNSURE.includes(word) || (statusIn(word) ?? 'active') !== 'active')

/** Of a line with nothing else in it: whether it may be about a group, rather than a person's name. */
export const mayNameGroup = (text: string): boolean =>
  /\b(19|20)\d\d\b|\(\d+\)|^[-=*#_[]{2}|:/.test(text) ||
  /^\p{Lu}\p{Ll}*( \p{Ll}+)+$/u.test(text) ||
  tellingWordsOf(text).some((word) => GROUPS.has(word) || statusIn(word))
