import {
  Card,
  ErrorState,
  IconBadge,
  ListRow,
  SkeletonList,
} from '../../../components';

/** Renders `children` once the list `query` has items, and its other states until then. */
export function SectionContent({query, emptyIcon, emptyTitle, children}) {
  if (query.items.length > 0) {
    return children;
  }
  if (query.isPending) {
    return <SkeletonList rowCount={2} />;
  }
  return (
    <Card>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ListRow
          leading={<IconBadge icon={emptyIcon} tone="neutral" />}
          title={emptyTitle}
        />
      )}
    </Card>
  );
}
