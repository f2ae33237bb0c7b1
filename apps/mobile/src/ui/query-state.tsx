import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { Banner } from './banner'
import { Button } from './button'
import { EmptyState } from './empty-state'
import { describeFailure } from './failure'
import { Loading } from './loading'

interface QueryStateProps<Data> {
  /** A react-query result, paged or not. */
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown }
  children(data: Data): ReactNode
}

/** Shows a query's data, or why there is none. Data from before a failure stays, under a notice. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const failure = query.error ? describeFailure(query.error) : null
  const retry = failure && (
    <Button label="Try again" busy={query.isFetching} onPress={() => query.refetch()} />
  )

  if (query.data === undefined) {
    if (!failure) return <Loading />
    return failure.outage === 'offline' ? (
      <EmptyState icon={CloudOff} title="This needs a connection" message={failure.message} action={retry} />
    ) : (
      <EmptyState icon={CircleAlert} title="This did not load" message={failure.message} action={retry} />
    )
  }
  return (
    <>
      {failure && (
        <Banner
          tone="warn"
          icon={failure.outage === 'offline' ? CloudOff : undefined}
          message="This may be out of date."
          detail={failure.message}
          action={retry}
        />
      )}
      {children(query.data)}
    </>
  )
}
