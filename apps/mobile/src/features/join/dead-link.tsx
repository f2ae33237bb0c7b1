import { Banner } from '../../ui/banner'

export const DeadLink = () => (
  <Banner
    tone="warn"
    message="This link has been used or no longer works."
    detail="If you joined with it, sign in with that account. If not, ask the gym for a new link."
  />
)
