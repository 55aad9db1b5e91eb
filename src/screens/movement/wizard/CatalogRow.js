import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CategoryIcon, Icon, ListRow, StatusPill} from '../../../components';
import {getTotalStockQty} from '../../../domain/issueOptions';
import {createThemedStyles, radius} from '../../../theme';

/** A catalog item and its stock. Pressing it adds the item, unless `isAdded` or out of stock. */
export function CatalogRow({equipment, item, isRequired, isAdded, onAdd}) {
  const {t} = useTranslation('movement');
  const styles = useStyles();
  const stockQty = getTotalStockQty(equipment.stock, item);
  const isInStock = stockQty > 0;
  const canAdd = isInStock && !isAdded;

  return (
    <ListRow
      leading={<CategoryIcon category={item.category} />}
      title={item.name}
      subtitle={
        isInStock
          ? t('items.inStock', {count: stockQty})
          : t('problems.outOfStock')
      }
      subtitleColor={isInStock ? 'secondary' : 'error'}
      trailing={
        isAdded ? (
          <StatusPill tone="primary" icon="check" label={t('items.added')} />
        ) : (
          isRequired && (
            <StatusPill tone="warning" label={t('items.required')} />
          )
        )
      }
      mark={
        canAdd && (
          <View style={styles.addMark}>
            <Icon name="plus" color="primary" />
          </View>
        )
      }
      onPress={canAdd ? onAdd : undefined}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  addMark: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
  },
}));
