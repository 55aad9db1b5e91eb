import {Card} from '../cards/Card';
import {SkeletonDetail} from './Skeleton';
import {ErrorState} from './StateView';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export function QueryView({query, skeleton = <SkeletonDetail />, children}) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <Card>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </Card>
  ) : (
    skeleton
  );
}
