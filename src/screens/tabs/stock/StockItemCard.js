import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  CategoryIcon,
  ListRow,
  Row,
  StatusPill,
  Text,
} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';
import {
  createThemedStyles,
  radius,
  spacing,
  useAppTheme,
  useIsWide,
} from '../../../theme';

function getShortage({qty, isLow}, t) {
  if (!isLow) {
    return null;
  }
  return qty === 0
    ? {tone: 'error', label: t('outOfStock')}
    : {tone: 'warning', label: t('low')};
}

function getItemShortage({levels, totalQty, isLow}, t) {
  if (isLow && levels.length > 1 && totalQty > 0) {
    const count = levels.filter(level => level.isLow).length;
    return {tone: 'warning', label: t('lowSizeCount', {count})};
  }
  return getShortage({qty: totalQty, isLow}, t);
}

function SizeTile({level}) {
  const {t} = useTranslation('stock');
  const format = useFormat();
  const styles = useStyles();
  const {tones} = useAppTheme();
  const shortage = getShortage(level, t);
  const minimum = shortage && t('minimum', {qty: level.minimumQty});
  const description = joinParts(
    format.formatSize(level.size),
    t('inStock', {qty: level.qty}),
    shortage?.label,
    minimum,
  );

  return (
    <View
      accessible
      role="group"
      aria-label={description}
      style={[
        styles.tile,
        shortage && {backgroundColor: tones[shortage.tone].background},
      ]}>
      <Text
        variant="captionStrong"
        color={shortage?.tone ?? 'secondary'}
        align="center">
        {format.formatSizeName(level.size)}
      </Text>
      <Text
        variant="heading"
        color={shortage?.tone ?? (level.qty > 0 ? 'default' : 'secondary')}>
        {format.formatNumber(level.qty)}
      </Text>
      {shortage && (
        <Text variant="small" color={shortage.tone}>
          {minimum}
        </Text>
      )}
    </View>
  );
}

/** One item of `summarizeStock`: its total, and a tile per size when it has several. */
export function StockItemCard({summary}) {
  const {t} = useTranslation('stock');
  const format = useFormat();
  const styles = useStyles();
  const isWide = useIsWide();
  const {levels, totalQty} = summary;
  const onlyLevel = levels.length === 1 ? levels[0] : null;
  const shortage = getItemShortage(summary, t);

  const total = (
    <Row gap="sm" wrap>
      {shortage && <StatusPill {...shortage} />}
      <Text variant="heading">{format.formatNumber(totalQty)}</Text>
    </Row>
  );
  const tiles = !onlyLevel && (
    <Row wrap gap="sm" align="stretch">
      {levels.map(level => (
        <SizeTile key={level.size} level={level} />
      ))}
    </Row>
  );

  return (
    <Card
      role="group"
      aria-label={summary.name}
      style={isWide && styles.wideCard}>
      <ListRow
        leading={<CategoryIcon category={summary.category} />}
        title={summary.name}
        subtitle={joinParts(
          onlyLevel
            ? format.formatSize(onlyLevel.size)
            : t('sizeCount', {count: levels.length}),
          onlyLevel?.isLow && t('minimum', {qty: onlyLevel.minimumQty}),
          !summary.active && t('common:inactive'),
        )}
        trailing={!isWide && total}
        style={isWide && styles.wideName}
      />
      {isWide ? (
        <>
          <View style={styles.wideTiles}>{tiles}</View>
          <View style={styles.wideTotal}>{total}</View>
        </>
      ) : (
        tiles
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  wideCard: {flexDirection: 'row', alignItems: 'center'},
  wideName: {flex: 3},
  wideTiles: {flex: 5},
  wideTotal: {flex: 2, alignItems: 'flex-end'},
  tile: {
    minWidth: 58,
    maxWidth: '100%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
