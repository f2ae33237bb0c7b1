import { EmptyState } from '../../ui/empty-state'

export const MissingSession = () => (
  <EmptyState title="This session is not here" message="It was deleted, or is over a week old." />
)
