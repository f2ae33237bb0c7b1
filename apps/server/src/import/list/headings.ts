import { FIELDS, type Field } from '@gym/domain/import-fields'
import { DATE_PATTERN } from './dates.ts'
import { fold, tellingWordsOf, wordsIn } from './words.ts'

// The likeliest first, for files that have several. "Number", "No." and "#" only count rows, and are left out.
const HEADINGS: Partial<Record<Field, string>> = {
  name: `full name, name, names, name and surname, first and last name, first name last name, last name first name,
    name surname, display name, member,
    client, customer, athlete, student, participant, person, Vor- und Nachname, Name Vorname, Vorname Name, Vorname Nachname,
    Nachname Vorname, Mitglied, Kunde, nom complet, nom et prénom, nom prénom, prénom nom, nom, adhérent, membre,
    nombre completo, nombre y apellidos, nombre y apellido, apellidos y nombre, nombre, socio, cliente, nome completo,
    nome e cognome, cognome e nome, nominativo, nome, aluno, volledige naam, naam, namn, navn, nimi, imię i nazwisko,
    jméno a příjmení, jméno, név, nume, ad soyad, adı soyadı, ФИО, имя, ПІБ, ονοματεπώνυμο, όνομα, 氏名, 名前, 姓名,
    이름, 성명, الاسم, שם מלא, שם`,
  firstName: `first name, first, given name, given names, forename, forenames, fname, Vorname, prénom, primeiro nome,
    nombres, voornaam, förnamn, fornavn, etunimi, imię, keresztnév, prenume, ad, adı, 名, שם פרטי`,
  namePrefix: 'tussenvoegsel, tussenvoegsels, voorvoegsel',
  lastName: `last name, last, surname, family name, lname, Nachname, Familienname, nom de famille, apellidos,
    apellido, primer apellido, apellido paterno, apellido 1, cognome, sobrenome, apelido, achternaam, efternamn, efternavn, etternavn, sukunimi,
    nazwisko, příjmení, vezetéknév, soyad, soyadı, фамилия, прізвище, επώνυμο, 姓, שם משפחה`,
  secondLastName: 'segundo apellido, apellido materno, apellido 2',
  email: `email, email address, email 1, email id, mail, E-Mail-Adresse, Mailadresse, courriel, adresse e-mail,
    adresse mail, correo electrónico, correo, indirizzo email, e-mailadres, e-post, e-postadress, sähköposti,
    adres e-mail, e-posta, эл. почта, электронная почта, почта, メールアドレス, メール, 邮箱, 이메일`,
  phone: `mobile phone, mobile, mobile number, mobile no, cell phone, cell, phone, phone number, phone no, phone 1,
    telephone, telephone number, tel, contact number, home phone, Handy, Handynummer, Mobil, Mobiltelefon,
    Telefon mobil, Telefon, Telefonnummer, Telefon privat, portable, móvil, celular, teléfono, cellulare, telemóvel,
    telefone, mobiel, telefoon, telefoonnummer, puhelin, телефон, τηλέφωνο, 電話番号, 电话, 手机, 전화번호`,
  role: 'role, user role, staff role, Rolle, rol, ruolo, função, roll, rola, роль',
  status: `membership status, contract status, subscription status, plan status, mbr status, Vertragsstatus, status,
    current status, membership state, member state, account state, standing, stat, Mitgliedsstatus, Mitgliederstatus, statut, état, estado, estatus, stato, situação, stav, tila,
    durum, статус, κατάσταση, ステータス, 状態, 状态, 상태, active, aktiv, actif, activo, attivo, ativo,
    actief, active member, current member, enabled`,
  stopped: `suspended, frozen, on hold, paused, blocked, banned, inactive, cancelled, canceled, expired,
    terminated, disabled, deactivated, archived, deleted, date left, leaving date, left on, date cancelled,
    cancelled on, canceled on, cancelled at, canceled at, cancelled date, canceled date, gesperrt, gekündigt, inaktiv`,
  membershipEndsOn: `membership ends, membership ends on, membership end, membership end date, membership expiry,
    membership expiry date, membership expiration, membership expiration date, membership expires, end date,
    expiry date, expiration date, expiry, expiration, expires, expires on, expires at, expire date, exp date, exp,
    date of expiry, ends, ends on, end, ending, finish date, valid until, valid till, valid to, valid through, valid thru, active until,
    paid until, paid through, paid thru, paid to, until, validity, Vertragsende, Mitgliedschaftsende, Mitgliedschaft bis,
    Mitglied bis, Enddatum, Ablaufdatum, gültig bis, Laufzeitende, Ende, Ablauf, gekündigt zum, Austrittsdatum,
    Austritt, date de fin, fin d'abonnement, fin de l'abonnement, fin d'adhésion, fin de contrat, fin du contrat, fin de validité, date d'expiration, échéance,
    date d'échéance, valable jusqu'au, fin, fecha de vencimiento, fecha de fin, fecha fin, fecha de caducidad,
    vencimiento, caducidad, vence, válido hasta, fecha de baja, data di scadenza, data scadenza,
    scadenza abbonamento, scadenza, data fine, data de vencimento, data de término, data de fim, vencimento, validade,
    einddatum, vervaldatum, geldig tot, slutdatum, giltig till, slutdato, udløbsdato, utløpsdato, päättymispäivä,
    data ważności, data zakończenia, ważny do, platnost do, lejárat, bitiş tarihi, дата окончания, окончание абонемента, окончание, действует до,
    ημερομηνία λήξης, λήξη, 有効期限, 到期日, 到期日期, 만료일, termination date, cancellation date, cancel date`,
  tag: `key tag, tag, key tag number, tag number, tag no, tag id, barcode, barcode id, barcode number, check-in code,
    key fob, key fob number, fob, fob number, fob id, rfid, rfid tag, rfid number, access card, key card, scan code,
    swipe card, badge, badge number, badge id, card number, card no, card id, card, chip, Kartennummer, Kartennr,
    Chipnummer, Ausweisnummer, Transponder, Strichcode, code-barres, code barre, numéro de carte, numéro de badge,
    código de barras, número de tarjeta, tarjeta, codice a barre, numero tessera, tessera, cartão, pasnummer,
    streepjescode, kortnummer, numer karty, číslo karty, kart no, штрихкод, номер карты, карта, バーコード, 卡号`,
  memberId: `member id, member number, member no, member nr, member #, member code, member ref, membership number,
    membership no, membership #, client id, client number, client no, client #, customer id, customer number,
    customer no, customer #, id, membership id, Mitgliedsnummer, Mitgliedsnr, Mitgliedernummer,
    Mitglieds-ID, Kundennummer, Kundennr, numéro d'adhérent, n° adhérent, numéro de membre, número de socio,
    nº socio, nº de socio, numero socio, codice socio, matrícula, lidnummer, medlemsnummer, medlemsnr, jäsennumero,
    numer członka, üye no, 会員番号, 会员号, 회원번호`,
  note: `note, notes, comment, comments, remark, remarks, memo, Notiz, Notizen, Bemerkung, Bemerkungen, Kommentar,
    remarque, remarques, commentaire, commentaires, nota, notas, observaciones, observações, opmerking, opmerkingen,
    anteckningar, uwagi, poznámka, notlar, примечание, комментарий, σημειώσεις, 備考, 备注, 메모`,
  freezes: 'freeze periods',
  personId: 'gym attendance id',
  guardianId: "guardian's gym attendance id",
}

/** These are a membership's end only in a file that has no other. */
const ENDS_AT_A_PINCH = wordsIn('renewal date, renewal, renewal due, due date, to date, date to, to, bis')

export interface Match {
  field: Field
  /** Lower is likelier. */
  rank: number
  /** The heading without its trimmings: "active" for "Client is active (Y/N)". */
  known: string
}

/** What each kind of doubt adds to a heading's place in its list. */
export const RANKS = { ofAnother: 500, loose: 1000, notBorneOut: 1500, atAPinch: 2000 }

export const isName = (field: Field | null): boolean =>
  field === 'name' || field === 'firstName' || field === 'lastName'

/** "Member #" is not "Member". */
const keyOf = (heading: string): string => fold(heading.replace(/(?<=\w ?)#\s*$/, ' number'))

const ALL = FIELDS.flatMap((field) =>
  (HEADINGS[field]?.split(',') ?? []).map((text, rank) => ({
    text,
    match: { field, rank, known: keyOf(text) },
  })),
)
const KNOWN = new Map<string, Match>(ALL.map(({ match }) => [match.known, match]))

const inAnyOrder = (words: string[]): string => words.toSorted().join(' ')
const BY_WORDS = new Map<string, Match>(
  ALL.toReversed().map(({ text, match }) => [inAnyOrder(tellingWordsOf(text.replace('#', 'number'))), match]),
)

const PERSON = '(member|client|customer|athlete|student|participant|player|person|mbr|mem|cust|primary|your)'
const MEMBERSHIP = `(${wordsIn(`membership, contract, subscription, plan, package, pass, agreement, term, period, Vertrag,
  Mitgliedschaft, abonnement, abo, adhésion, contrat, abono, contrato, cuota, membresía, suscripción, abbonamento,
  contratto, iscrizione, plano, lidmaatschap`).join('|')})`

/** Words around a known heading: the fields that they may stand with, and what they add to its rank. */
const TRIMMINGS: [RegExp, readonly Field[], number][] = [
  [new RegExp(`^${PERSON}|of(the)?${PERSON}$`), FIELDS, 0.5],
  [new RegExp(`^${PERSON}s`), FIELDS, 0.5],
  [
    new RegExp(`^(current)?${MEMBERSHIP}|(of)?${MEMBERSHIP}$`),
    ['status', 'stopped', 'membershipEndsOn', 'tag'],
    0,
  ],
  [new RegExp(`^${PERSON}?(is|currently)`), ['status', 'stopped'], 0],
  [/^(date|fecha|data)(of|de|di)?|(date|datum|dt|on|at)$/, ['membershipEndsOn'], 0.5],
  [/^(numero|nr|no|n)(de|di)?|(number|nummer|num|nr|no|id)$/, ['tag'], 0.5],
  [/(description|desc|name|text|code)$/, ['status'], 0.5],
  [/value$/, ['email', 'phone'], 0],
  [/s$/, ['name', 'email', 'phone'], RANKS.ofAnother],
  [/^user/, FIELDS, RANKS.ofAnother],
  // Not its number, which a family shares.
  [/^account/, FIELDS.filter((field) => field !== 'memberId'), 0.5],
  [/^childs?/, ['name', 'firstName', 'lastName'], RANKS.ofAnother],
  [/^contact/, ['name', 'email', 'phone'], RANKS.ofAnother + 1],
  [/^(parent|guardian)s?(guardian)?/, ['email', 'phone'], RANKS.ofAnother],
]

const SOMETHING_ELSE =
  wordsIn(`card, waiver, medical, insurance, certificat, licen, passport, visa, marital, mail, sms, marketing, payment,
  billing, invoice, lead, hold, freeze, frozen, pause, suspen, trial, days, reason, change, update, attend, weekend,
  send, friend, gender, calendar, emergency`)

/** About a waiver, a payment card or the like, whose status and end are not the membership's. */
export const isAboutSomethingElse = (heading: string): boolean =>
  SOMETHING_ELSE.some((word) => fold(heading).includes(word))

const A_TAG =
  /^(?!has|needs).*(barcode|rfid|nfc|fob|key(tag|card)|(access|swipe|door)(card|tag)|scanid)(number|no|nr|u?id|code)?$/

function loosely(key: string): Field | undefined {
  if (A_TAG.test(key)) return 'tag'
  if (isAboutSomethingElse(key)) return undefined
  if (/expir|enddate|(until|till|thru|through|upto|ends|bis)$/.test(key)) return 'membershipEndsOn'
  return key.endsWith('status') ? 'status' : undefined
}

function byTrimming(key: string, times = 2): Match | undefined {
  if (KNOWN.has(key)) return KNOWN.get(key)
  for (const [trimming, fields, rank] of TRIMMINGS) {
    const match = times > 0 && trimming.test(key) && byTrimming(key.replace(trimming, ''), times - 1)
    if (match && fields.includes(match.field)) return { ...match, rank: match.rank + rank }
  }
  return undefined
}

const OF_A_MEMBERSHIP = new RegExp(`^(${PERSON}s?|${MEMBERSHIP}|current)$`)
const A_DATE = /^(date|fecha|data|datum)$/

/** The words of a known heading in any order, with or without those that say whose it is. */
function byWords(words: string[]): Match | undefined {
  const own = words.filter((word) => !OF_A_MEMBERSHIP.test(word))
  const whole = BY_WORDS.get(inAnyOrder(words))
  const part = [own, own.filter((word) => !A_DATE.test(word))]
    .map((some) => BY_WORDS.get(inAnyOrder(some)))
    .find(
      (match, isUndated) => match?.field === 'membershipEndsOn' || (!isUndated && match?.field === 'status'),
    )
  const match = whole ?? part
  return match && { ...match, rank: match.rank + 0.5 }
}

export function matchHeading(heading: string): Match | undefined {
  const bare = heading.replace(/[([].{0,40}[)\]]/, '').replace(DATE_PATTERN, '')
  const key = keyOf(bare)
  const known = byTrimming(key) ?? byWords(tellingWordsOf(bare))
  if (known) return known
  if (ENDS_AT_A_PINCH.includes(key.replace(new RegExp(`^${MEMBERSHIP}`), '')))
    return { field: 'membershipEndsOn', rank: RANKS.atAPinch, known: key }
  // To overlook a status or an end would let people in, and a tag would keep them out, so the net is wider for these.
  const field = loosely(key)
  return field && { field, rank: RANKS.loose, known: key }
}
