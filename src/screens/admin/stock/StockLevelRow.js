import {useTranslation} from 'react-i18next';
import {CategoryIcon, ListRow, StatusPill, Text} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';

export function StockLevelRow({level, ...props}) {
  const {t} = useTranslation('adminStock');
  const format = useFormat();
  return (
    <ListRow
      leading={<CategoryIcon category={level.category} />}
      title={level.itemName}
      subtitle={joinParts(
        format.formatSize(level.size),
        level.minimumQty !== null &&
          t('levels.minimum', {qty: level.minimumQty}),
      )}
      trailing={
        level.isLow ? (
          <LowStockPill qty={level.qty} />
        ) : (
          <Text variant="heading">{format.formatNumber(level.qty)}</Text>
        )
      }
      {...props}
    />
  );
}

function LowStockPill({qty}) {
  const {t} = useTranslation('adminStock');
  return qty === 0 ? (
    <StatusPill tone="error" label={t('levels.outOfStock')} />
  ) : (
    <StatusPill tone="warning" label={t('levels.left', {count: qty})} />
  );
}
