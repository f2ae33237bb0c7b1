import type { AuditAction } from './audit.ts'
import type { Conflict, Method, Mode, Outcome, Reason } from './scan.ts'
import type { ShiftFlag } from './shift-flags.ts'

export const REASON_MESSAGES: Record<Reason, string> = {
  not_a_pass: 'Not a valid pass',
  unknown_person: 'Unknown person',
  old_pass: 'Old pass – reissued',
  new_pass: 'New pass – sync needed',
  suspended: 'Membership inactive – suspended',
  expired: 'Membership inactive – expired',
  ended: 'Membership inactive – ended',
  frozen: 'Membership inactive – frozen',
  not_staff: 'Not a staff pass',
  pass_required: 'A shift needs a pass',
  session_cancelled: 'Session cancelled',
  session_not_open: 'Session not open.',
  not_invited: 'Not invited to this session',
  full: 'Session full',
}

export const CONFLICT_MESSAGES: Record<Conflict, string> = {
  inactive: 'Let in while inactive',
  future: 'Dated in the future',
  clock: "The scanner's clock was wrong, so the day is a guess",
  removed_staff: 'Handed in by removed staff',
}

export const SHIFT_FLAG_MESSAGES: Record<ShiftFlag, string> = {
  auto_closed: 'Closed automatically',
  long: 'Over 12 hours',
  night: 'Through the night',
  other_direction: 'The scanner showed the other direction',
  clock_jumped: "The scanner's clock jumped",
  arrived_late: 'A punch arrived much later',
  backdated: 'A punch may be backdated',
  undone_late: 'A punch was undone later',
  scanned_since: 'Scans arrived after the correction',
  after_flagged: 'Follows a doubtful shift',
}

export const MODE_NAMES: Record<Mode, string> = { entry: 'Entry', session: 'Session', shift: 'Shift' }

export const METHOD_NAMES: Record<Method, string> = {
  pass: 'Pass',
  tag: 'Key tag',
  manual: 'Looked up',
  override: 'Let in anyway',
  button: 'Button',
}

export const OUTCOME_NAMES: Record<Outcome, string> = {
  counted: 'Counted',
  duplicate: 'Duplicate',
  refused: 'Refused',
  conflict: 'Conflict, not counted',
  undone: 'Undone',
}

export const AUDIT_MESSAGES: Record<AuditAction, string> = {
  role: 'Role set',
  status: 'Status changed',
  end_date: 'End date changed',
  freezes: 'Freezes changed',
  guardian: 'Guardian changed',
  tag: 'Key tag changed',
  photo: 'Photo changed',
  account_linked: 'Account joined',
  account_unlinked: 'Account left',
  person_deleted: 'Person deleted',
  pass_reissued: 'Pass reissued',
  key_replaced: 'Pass key replaced',
  device_revoked: 'Device revoked',
  shift_added: 'Shift added',
  shift_corrected: 'Shift corrected',
  shift_removed: 'Shift removed',
  shift_checked: 'Shift checked',
  shift_unchecked: 'Check of a shift taken back',
  shift_scan_undone: 'Shift scan undone',
  punch_added: 'Punch added',
  punch_removed: 'Added punch taken back',
  conflict_approved: 'Conflict approved',
  conflict_dismissed: 'Conflict dismissed',
  backup_restored: 'Backup restored',
  changes_lost: 'The server lost the changes made after this time',
}

export const DELETED_PERSON = 'Deleted person'
