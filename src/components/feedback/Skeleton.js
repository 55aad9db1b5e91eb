import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radius, spacing, useAppTheme} from '../../theme';
import {Card} from '../cards/Card';
import {Column, Row} from '../layout/Flex';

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

export function SkeletonList({rowCount = 5, style}) {
  const {t} = useTranslation();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, style]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index}>
          <Skeleton width={44} height={44} style={styles.circle} />
          <Column gap="sm" style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} />
            <Skeleton width={index % 2 === 0 ? '38%' : '56%'} height={10} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radius.pill},
  circle: {borderRadius: 22},
  list: {gap: spacing.xl},
  lines: {flex: 1},
});
