import {Card, Grid, Skeleton, SkeletonGroup} from '../../../components';
import {useIsWide} from '../../../theme';

const FIGURE_COUNT = 4;
const CHART_COUNT = 2;

export function OverviewSkeleton() {
  const isWide = useIsWide();
  return (
    <SkeletonGroup>
      <Grid columns={isWide ? 4 : 2}>
        {Array.from({length: FIGURE_COUNT}, (_, index) => (
          <Card key={index}>
            <Skeleton width="36%" height={24} />
            <Skeleton width="64%" />
          </Card>
        ))}
      </Grid>
      <Grid columns={isWide ? 2 : 1}>
        {Array.from({length: CHART_COUNT}, (_, index) => (
          <Card key={index}>
            <Skeleton width="52%" height={14} />
            <Skeleton height={164} />
          </Card>
        ))}
      </Grid>
    </SkeletonGroup>
  );
}
