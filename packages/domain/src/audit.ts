export const AUDIT_ACTIONS = [
  'role',
  'status',
  'end_date',
  'freezes',
  'guardian',
  'tag',
  'photo',
  'account_linked',
  'account_unlinked',
  'person_deleted',
  'pass_reissued',
  'key_replaced',
  'device_revoked',
  'shift_added',
  'shift_corrected',
  'shift_removed',
  'shift_scan_undone',
  'conflict_approved',
  'conflict_dismissed',
  'backup_restored',
] as const

export type AuditAction = (typeof AUDIT_ACTIONS)[number]
