import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  CategoryIcon,
  Column,
  IconButton,
  InlineError,
  QuantityStepper,
  Row,
  SelectSheet,
  StateView,
  Text,
  useFormField,
  useSearch,
} from '../../../components';
import {
  addRequirement,
  MAX_REQUIRED_QTY,
  removeRequirement,
  setRequiredQty,
} from '../../../domain/requirements';
import {useCatalog} from '../../../queries/catalog';

export function RequiredItemsField({name}) {
  const {t} = useTranslation('reports');
  const {value: requirements, error, setValue} = useFormField(name);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Column>
      {requirements.length === 0 ? (
        <Card>
          <StateView
            icon="shield-outline"
            title={t('requirements.nothingRequired')}
            message={t('requirements.nothingRequiredMessage')}
          />
        </Card>
      ) : (
        <Text color="secondary">{t('requirements.explanation')}</Text>
      )}
      {error && <InlineError message={error} />}
      <Button
        variant="secondary"
        icon="plus"
        label={t('requirements.addItem')}
        onPress={() => setIsPickerVisible(true)}
      />
      {requirements.map(requirement => (
        <RequiredItemCard
          key={requirement.itemId}
          requirement={requirement}
          onChangeQty={qty =>
            setValue(setRequiredQty(requirements, requirement.itemId, qty))
          }
          onRemove={() =>
            setValue(removeRequirement(requirements, requirement.itemId))
          }
        />
      ))}
      <ItemPicker
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        requirements={requirements}
        onSelect={item => setValue(addRequirement(requirements, item))}
      />
    </Column>
  );
}

function RequiredItemCard({requirement, onChangeQty, onRemove}) {
  const {t} = useTranslation('reports');
  const {itemName, category, isItemActive, qty} = requirement;
  return (
    <Card>
      <Row>
        <CategoryIcon category={category} />
        <View style={styles.name}>
          <Text variant="label">{itemName}</Text>
          {!isItemActive && (
            <Text variant="caption" color="warning">
              {t('requirements.inactiveItem')}
            </Text>
          )}
        </View>
        <IconButton
          icon="trash-can-outline"
          label={t('requirements.removeItem', {itemName})}
          onPress={onRemove}
        />
      </Row>
      <Row justify="space-between" wrap>
        <Text color="secondary">{t('requirements.qtyPerEmployee')}</Text>
        <QuantityStepper
          label={itemName}
          value={qty}
          max={MAX_REQUIRED_QTY}
          onChange={onChangeQty}
        />
      </Row>
    </Card>
  );
}

function ItemPicker({visible, onClose, requirements, onSelect}) {
  const {t} = useTranslation('reports');
  const search = useSearch();
  const query = useCatalog({q: search.term, active: true});
  const requiredItemIds = new Set(requirements.map(({itemId}) => itemId));

  return (
    <SelectSheet
      visible={visible}
      onClose={onClose}
      title={t('requirements.addItem')}
      query={query}
      search={search}
      empty={{
        icon: 'hard-hat',
        title: t('requirements.emptyCatalogTitle'),
        message: t('requirements.emptyCatalogMessage'),
      }}
      toOption={item => ({
        value: item.id,
        label: item.name,
        description: requiredItemIds.has(item.id)
          ? t('requirements.alreadyRequired')
          : item.sku,
        disabled: requiredItemIds.has(item.id),
        leading: <CategoryIcon category={item.category} />,
        item,
      })}
      onSelect={(_itemId, option) => onSelect(option.item)}
    />
  );
}

const styles = StyleSheet.create({name: {flex: 1}});
