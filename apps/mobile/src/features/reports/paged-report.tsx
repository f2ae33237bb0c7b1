import type { OpenGym } from '@gym/client/gym/open-gym'
import FileText from 'lucide-react-native/icons/file-text'
import { useServerPages, type Page } from '../../state/queries'
import { DataList, type DataListProps } from '../../ui/data-list'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'

interface PagedReportProps<Row> extends Pick<
  DataListProps<Row>,
  'label' | 'row' | 'headingOf' | 'columns' | 'onPress'
> {
  /** Whatever `read` depends on. */
  filters: object
  read(gym: OpenGym, after: string | undefined): Promise<Page<Row>>
  empty: { title: string; message: string }
}

/** A list from the server that fetches its next page as its end comes into view. */
export function PagedReport<Row extends { id: string }>({
  filters,
  read,
  empty,
  ...list
}: PagedReportProps<Row>) {
  const pages = useServerPages([list.label, filters], read)
  return (
    <QueryState query={pages}>
      {(rows) => (
        <DataList
          {...list}
          items={rows}
          keyOf={({ id }) => id}
          onEndReached={() => pages.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage()}
          loadingMore={pages.isFetchingNextPage}
          empty={<EmptyState icon={FileText} {...empty} />}
        />
      )}
    </QueryState>
  )
}
