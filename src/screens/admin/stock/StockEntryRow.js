import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconBadge, ListRow, MovementTypeIcon, Text} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';
import {useIsLargeText} from '../../../theme';
import {ENTRY_APPEARANCES} from './entryAppearances';

function getEntryLabel(entry, t) {
  if (entry.entryType === 'movement') {
    return t(`common:movementTypes.${entry.movementType}`);
  }
  if (entry.entryType === 'transfer') {
    const point = entry.counterpartPointName;
    return entry.qtyChange < 0
      ? t('ledger.transferTo', {point})
      : t('ledger.transferFrom', {point});
  }
  return t(`ledger.types.${entry.entryType}`);
}

/** With `showsItem`, the row suits a list that mixes items. */
export function StockEntryRow({entry, showsItem = false}) {
  const {t} = useTranslation('adminStock');
  const format = useFormat();
  const navigation = useNavigation();
  const {movementId} = entry;
  const label = getEntryLabel(entry, t);
  const item = format.formatMovementLines([{...entry, qty: 1}]);
  const openMovement = () => navigation.push('AdminMovement', {movementId});
  return (
    <ListRow
      leading={
        entry.entryType === 'movement' ? (
          <MovementTypeIcon type={entry.movementType} />
        ) : (
          <IconBadge {...ENTRY_APPEARANCES[entry.entryType]} />
        )
      }
      title={showsItem ? item : label}
      subtitle={joinParts(
        showsItem && label,
        format.formatTime(entry.createdAt),
        entry.operatorName,
        entry.note,
      )}
      trailing={<QtyChange entry={entry} />}
      onPress={movementId ? openMovement : undefined}
    />
  );
}

function getSign(value) {
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : '−';
}

function QtyChange({entry: {qtyChange, qtyAfter}}) {
  const {t} = useTranslation('adminStock');
  const format = useFormat();
  // With large text, ListRow moves its trailing content below the subtitle.
  const align = useIsLargeText() ? 'flex-start' : 'flex-end';
  return (
    <View style={{alignItems: align}}>
      <Text variant="label" color={qtyChange > 0 ? 'success' : 'default'}>
        {getSign(qtyChange) + format.formatNumber(Math.abs(qtyChange))}
      </Text>
      <Text variant="caption" color="secondary">
        {t('ledger.balance', {qty: qtyAfter})}
      </Text>
    </View>
  );
}
