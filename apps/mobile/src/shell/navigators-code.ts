import { codeQuery } from '../state/code'

/** All that a member sees after the invitation, whose form does not wait for it. */
export const NAVIGATORS = codeQuery('navigators', () => import('./navigators'))
