import type { Logo } from '@gym/domain/api/records'
import type { GymRow } from '../db/schema.ts'

export const logoOf = ({ logo }: GymRow): Logo | undefined => (logo ? (JSON.parse(logo) as Logo) : undefined)
