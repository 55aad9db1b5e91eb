import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  CategoryIcon,
  GroupedRow,
  Icon,
  IconButton,
  ListRow,
  Row,
  SearchField,
  StateView,
  StatusPill,
} from '../../../components';
import {getTotalStockQty, listIssueOptions} from '../../../domain/issueOptions';
import {
  createOutLine,
  removeLine,
  updateLine,
} from '../../../domain/movementDraft';
import {setLines} from '../../../store/movementDraftSlice';
import {spacing} from '../../../theme';
import {OutLineCard} from './OutLineCard';
import {WizardScreen} from './WizardScreen';

function CatalogRow({equipment, item, isRequired, onAdd}) {
  const {t} = useTranslation('movement');
  const stockQty = getTotalStockQty(equipment.stock, item);
  const isInStock = stockQty > 0;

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
        <Row gap="sm">
          {isRequired && (
            <StatusPill tone="warning" label={t('items.required')} />
          )}
          {isInStock && (
            <Icon name="plus-circle-outline" color="primary" size={28} />
          )}
        </Row>
      }
      onPress={isInStock ? onAdd : undefined}
    />
  );
}

export function IssueItemsStep({wizard}) {
  const {t} = useTranslation('movement');
  const dispatch = useDispatch();
  const {equipment} = wizard;
  const {lines} = wizard.draft;
  const [searchText, setSearchText] = useState('');
  // The order is fixed when the step opens, so no row moves under a finger.
  const [pinnedItemIds] = useState(() => lines.map(line => line.itemId));
  const options = listIssueOptions(equipment, {
    lines,
    pinnedItemIds,
    searchText,
  });

  function renderOption({item: {item, line, missingQty}, index}) {
    const isGroupEdge = option => !option || Boolean(option.line);
    if (line) {
      return (
        <OutLineCard
          wizard={wizard}
          line={line}
          style={styles.groupEnd}
          onChange={changes =>
            dispatch(setLines(updateLine(lines, line.id, changes)))
          }
          action={
            <IconButton
              icon="trash-can-outline"
              label={t('items.remove', {name: item.name})}
              onPress={() => dispatch(setLines(removeLine(lines, line.id)))}
            />
          }
        />
      );
    }
    const isLast = isGroupEdge(options[index + 1]);
    const addLine = () =>
      dispatch(
        setLines([
          ...lines,
          createOutLine(equipment.employee, item, missingQty),
        ]),
      );
    return (
      <View style={isLast && styles.groupEnd}>
        <GroupedRow isFirst={isGroupEdge(options[index - 1])} isLast={isLast}>
          <CatalogRow
            equipment={equipment}
            item={item}
            isRequired={missingQty > 0}
            onAdd={addLine}
          />
        </GroupedRow>
      </View>
    );
  }

  const emptyState = searchText ? (
    <StateView
      icon="magnify"
      title={t('items.noResultsTitle')}
      message={t('items.noResultsMessage')}
    />
  ) : (
    <StateView
      icon="hard-hat"
      title={t('items.emptyTitle')}
      message={t('items.emptyMessage')}
    />
  );

  return (
    <WizardScreen
      wizard={wizard}
      scroll={false}
      header={
        <SearchField
          value={searchText}
          placeholder={t('items.search')}
          onChangeText={setSearchText}
        />
      }>
      <FlatList
        data={options}
        keyExtractor={option => option.item.id}
        renderItem={renderOption}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={emptyState}
      />
    </WizardScreen>
  );
}

const styles = StyleSheet.create({groupEnd: {marginBottom: spacing.md}});
