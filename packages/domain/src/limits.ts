/** Each is far above what a gym brings. Past one, the answer is a quick refusal that names it. */
export const LIMITS = {
  peoplePerGym: 100_000,
  peoplePerAction: 10_000,
  lettersPerRequest: 25,
  importRows: 100_000,
  importColumns: 500,
  importBytes: 20 * 1024 * 1024,
  /** Of an .xlsx file, which is a zip archive. */
  importUnpackedBytes: 150 * 1024 * 1024,
  gymsPerAccount: 100,
  recordsPerPush: 500,
  /** Of each kind, in one page. */
  recordsPerPull: 2000,
  /** Of people's details in one page, and again of sessions' titles and invitees. */
  bytesPerPull: 1024 * 1024,
  /** Of a JSON body, after decompression. */
  bodyBytes: 1024 * 1024,
  longPollSeconds: 25,
  reportDays: 3660,
  sessionsPerDay: 500,
  sessionCapacity: 200,
  freezesPerPerson: 24,
  nameLength: 120,
  noteLength: 2000,
  reasonLength: 200,
  emailLength: 254,
  phoneLength: 40,
  tagLength: 64,
  /** In pixels. The app shrinks a picture to this before it is sent. */
  photoSide: 360,
  photoBytes: 512 * 1024,
  /** In pixels. The app shrinks a picture to this before it is sent. */
  logoSide: 800,
  logoBytes: 3 * 1024 * 1024,
  passwordLength: 256,
} as const
