import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Card,
  CategoryIcon,
  ChipGroup,
  InlineError,
  QuantityStepper,
  Row,
  Text,
} from '../../../components';
import {findLineProblem, listLineNotes} from '../../../domain/draftValidation';
import {findItem} from '../../../domain/kit';
import {MAX_LINE_QTY} from '../../../domain/movementDraft';
import {getStockQty} from '../../../domain/stock';
import {joinParts, useFormat} from '../../../formatting';

const NOTE_APPEARANCES = {
  certificateExpired: {tone: 'warning', icon: 'certificate-outline'},
  earlyReissue: {tone: 'primary', icon: 'information-outline'},
};

/** An item to hand over: its size, stock, notes and, unless fixed, quantity. */
export function OutLineCard({
  wizard,
  line,
  action,
  isQtyFixed = false,
  onChange,
  style,
}) {
  const {t} = useTranslation('movement');
  const format = useFormat();
  const {draft, equipment} = wizard;
  const item = findItem(equipment, line.itemId);
  const problem = findLineProblem(line, draft, equipment);
  const getSizeStock = size => getStockQty(equipment.stock, item.id, size);

  return (
    <Card selected role="group" aria-label={item.name} style={style}>
      <Row>
        <CategoryIcon category={item.category} />
        <View style={styles.description}>
          <Text variant="label">{item.name}</Text>
          <Text variant="caption" color="secondary">
            {joinParts(
              item.sku,
              t('items.lifespan', {count: item.lifespanDays}),
            )}
          </Text>
        </View>
        {action}
      </Row>
      {item.sizes.length > 1 && (
        <ChipGroup
          label={t('items.size')}
          value={line.size}
          options={item.sizes.map(size => ({
            value: size,
            label: format.formatSizeName(size),
            disabled: getSizeStock(size) <= 0,
          }))}
          onChange={size => onChange({size})}
        />
      )}
      <Row wrap justify="space-between">
        <View style={styles.stock}>
          {problem ? (
            <InlineError message={t(`problems.${problem.code}`, problem)} />
          ) : (
            <Text variant="caption" color="secondary">
              {t('items.inStock', {count: getSizeStock(line.size)})}
            </Text>
          )}
        </View>
        {isQtyFixed ? (
          <Text variant="label">× {line.qty}</Text>
        ) : (
          <QuantityStepper
            label={item.name}
            value={line.qty}
            max={MAX_LINE_QTY}
            onChange={qty => onChange({qty})}
          />
        )}
      </Row>
      {listLineNotes(line, draft, equipment).map(({code, date}) => (
        <Banner
          key={code}
          {...NOTE_APPEARANCES[code]}
          message={t(`notes.${code}`, {date: format.formatDate(date)})}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  description: {flex: 1},
  stock: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
});
