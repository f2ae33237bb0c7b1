export const MODES = ['entry', 'session', 'shift'] as const
export type Mode = (typeof MODES)[number]

/** How the person was identified. `override` is "Let in anyway"; `button` is the Shift tab's. */
export const METHODS = ['pass', 'tag', 'manual', 'override', 'button'] as const
export type Method = (typeof METHODS)[number]

/** What the device showed. It is never rewritten. */
export const RESULTS = [
  'accepted',
  'duplicate',
  'inactive',
  'invalid',
  'unknown',
  'full',
  'not_invited',
] as const
export type Result = (typeof RESULTS)[number]

export const REASONS = [
  'not_a_pass',
  'unknown_person',
  'old_pass',
  'new_pass',
  'suspended',
  'expired',
  'ended',
  'frozen',
  'not_staff',
  'pass_required',
  'session_cancelled',
  'session_not_open',
  'not_invited',
  'full',
] as const
export type Reason = (typeof REASONS)[number]

/** What a scan comes to once the server has seen every device's. Only `counted` enters any figure. */
export const OUTCOMES = ['counted', 'duplicate', 'refused', 'conflict', 'undone'] as const
export type Outcome = (typeof OUTCOMES)[number]

/** Why an accepted scan waits for the owner's word. */
export const CONFLICTS = ['inactive', 'future', 'clock', 'removed_staff'] as const
export type Conflict = (typeof CONFLICTS)[number]

/** The owner's word on a conflict. */
export const REVIEWS = ['approved', 'dismissed'] as const
export type Review = (typeof REVIEWS)[number]

export const DIRECTIONS = ['in', 'out'] as const
export type Direction = (typeof DIRECTIONS)[number]

/** A scan's outcome if nothing else is known. A refusal or a duplicate is never promoted later. */
export const outcomeAsShown = (result: Result): Outcome =>
  result === 'accepted' ? 'counted' : result === 'duplicate' ? 'duplicate' : 'refused'
