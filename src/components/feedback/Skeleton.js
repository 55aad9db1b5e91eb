import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CONTROL_HEIGHT, radius, spacing, useAppTheme} from '../../theme';
import {Card} from '../cards/Card';
import {Column, Grid, Row} from '../layout/Flex';

const VALUE_WIDTHS = ['84%', '60%', '68%', '76%'];
const LABEL_WIDTHS = ['22%', '16%', '30%', '26%'];
const TEXT_LINE_WIDTHS = ['100%', '94%', '98%', '90%', '56%'];

export function Skeleton({width = '100%', height = 12, style}) {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.block,
        {width, height, backgroundColor: colors.outline},
        style,
      ]}
    />
  );
}

/** Placeholders that a screen reader announces as one "Loading". */
export function SkeletonGroup(columnProps) {
  const {t} = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      {...columnProps}
    />
  );
}

function SkeletonRow({iconSize = 44, titleWidth, subtitleWidth}) {
  return (
    <Row>
      <Skeleton
        width={iconSize}
        height={iconSize}
        style={{borderRadius: iconSize / 2}}
      />
      <Column gap="sm" style={styles.fill}>
        <Skeleton width={titleWidth} />
        <Skeleton width={subtitleWidth} height={10} />
      </Column>
    </Row>
  );
}

export function SkeletonList({rowCount = 5}) {
  return (
    <SkeletonGroup>
      <Card style={styles.list}>
        {Array.from({length: rowCount}, (_, index) => (
          <SkeletonRow
            key={index}
            titleWidth={index % 2 === 0 ? '62%' : '48%'}
            subtitleWidth={index % 2 === 0 ? '38%' : '56%'}
          />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

/** A record: its heading, its labelled values and one larger block. */
export function SkeletonDetail() {
  return (
    <SkeletonGroup>
      <Card>
        <SkeletonRow iconSize={64} titleWidth="64%" subtitleWidth="42%" />
      </Card>
      <Card>
        <Grid gap="xl">
          {VALUE_WIDTHS.map(width => (
            <Column key={width} gap="sm">
              <Skeleton width="40%" height={10} />
              <Skeleton width={width} />
            </Column>
          ))}
        </Grid>
      </Card>
      <Card>
        <Skeleton width="32%" />
        <Skeleton height={120} />
      </Card>
    </SkeletonGroup>
  );
}

export function SkeletonForm() {
  return (
    <SkeletonGroup gap="lg" style={styles.form}>
      {LABEL_WIDTHS.map(width => (
        <Column key={width} gap="sm">
          <Skeleton width={width} />
          <Card style={styles.input} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

/** A titled paragraph. */
export function SkeletonText() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="48%" height={14} />
        {TEXT_LINE_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={10} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radius.pill},
  list: {gap: spacing.xl},
  fill: {flex: 1},
  form: {paddingTop: spacing.xs},
  input: {height: CONTROL_HEIGHT, borderRadius: radius.control},
});
