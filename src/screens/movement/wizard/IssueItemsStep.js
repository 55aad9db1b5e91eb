import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  Card,
  GroupedRow,
  IconButton,
  SearchField,
  SectionHeader,
  SideBySide,
  StateView,
} from '../../../components';
import {listIssueOptions} from '../../../domain/issueOptions';
import {findItem} from '../../../domain/kit';
import {
  createOutLine,
  removeLine,
  updateLine,
} from '../../../domain/movementDraft';
import {joinParts} from '../../../formatting';
import {setLines} from '../../../store/movementDraftSlice';
import {CONTROL_HEIGHT, spacing, useIsWide} from '../../../theme';
import {CatalogRow} from './CatalogRow';
import {OutLineCard} from './OutLineCard';
import {WizardScreen} from './WizardScreen';

function IssueLineCard({wizard, line}) {
  const {t} = useTranslation('movement');
  const dispatch = useDispatch();
  const {lines} = wizard.draft;
  const {name} = findItem(wizard.equipment, line.itemId);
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
          label={t('items.remove', {name})}
          onPress={() => dispatch(setLines(removeLine(lines, line.id)))}
        />
      }
    />
  );
}

function EmptyCatalog({isFiltered}) {
  const {t} = useTranslation('movement');
  const state = isFiltered
    ? {
        icon: 'magnify',
        title: t('items.noResultsTitle'),
        message: t('items.noResultsMessage'),
      }
    : {
        icon: 'hard-hat',
        title: t('items.emptyTitle'),
        message: t('items.emptyMessage'),
      };
  return (
    <Card>
      <StateView {...state} />
    </Card>
  );
}

/** The catalog. With `hasLineCards`, an item that has a line is shown as that line's card. */
function OptionList({wizard, options, hasLineCards, isFiltered}) {
  const dispatch = useDispatch();
  const {draft, equipment} = wizard;
  const isGroupEdge = option =>
    !option || (hasLineCards && Boolean(option.line));

  function addLine({item, missingQty}) {
    const line = createOutLine(equipment.employee, item, missingQty);
    dispatch(setLines([...draft.lines, line]));
  }

  function renderOption({item: option, index}) {
    const {item, line, missingQty} = option;
    if (line && hasLineCards) {
      return <IssueLineCard wizard={wizard} line={line} />;
    }
    const isLast = isGroupEdge(options[index + 1]);
    return (
      <View style={isLast && styles.groupEnd}>
        <GroupedRow isFirst={isGroupEdge(options[index - 1])} isLast={isLast}>
          <CatalogRow
            equipment={equipment}
            item={item}
            isRequired={missingQty > 0}
            isAdded={Boolean(line)}
            onAdd={() => addLine(option)}
          />
        </GroupedRow>
      </View>
    );
  }

  return (
    <FlatList
      data={options}
      keyExtractor={option => option.item.id}
      renderItem={renderOption}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<EmptyCatalog isFiltered={isFiltered} />}
    />
  );
}

/** The lines so far, newest first, for the pane beside the catalog. */
function ChosenLines({wizard}) {
  const {t} = useTranslation('movement');
  const lines = [...wizard.draft.lines].reverse();
  return (
    <>
      <SectionHeader
        title={joinParts(t('items.chosenHeading'), lines.length)}
        style={styles.chosenHeading}
      />
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        {lines.map(line => (
          <IssueLineCard key={line.id} wizard={wizard} line={line} />
        ))}
        {lines.length === 0 && (
          <Card>
            <StateView
              icon="tray-arrow-up"
              title={t('items.noneChosenTitle')}
              message={t('items.noneChosenMessage')}
            />
          </Card>
        )}
      </ScrollView>
    </>
  );
}

export function IssueItemsStep({wizard}) {
  const {t} = useTranslation('movement');
  const isWide = useIsWide();
  const {lines} = wizard.draft;
  const [searchText, setSearchText] = useState('');
  // The order is fixed when the step opens, so no row moves under a finger.
  const [pinnedItemIds] = useState(() => lines.map(line => line.itemId));
  const options = listIssueOptions(wizard.equipment, {
    lines,
    pinnedItemIds,
    searchText,
  });

  const catalog = (
    <>
      <SearchField
        value={searchText}
        placeholder={t('items.search')}
        onChangeText={setSearchText}
      />
      <OptionList
        wizard={wizard}
        options={options}
        hasLineCards={!isWide}
        isFiltered={Boolean(searchText)}
      />
    </>
  );

  return (
    <WizardScreen wizard={wizard} scroll={false}>
      {isWide ? (
        <SideBySide
          start={catalog}
          end={<ChosenLines wizard={wizard} />}
          style={styles.panes}
        />
      ) : (
        catalog
      )}
    </WizardScreen>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1},
  chosenHeading: {
    minHeight: CONTROL_HEIGHT,
    marginTop: 0,
    alignContent: 'center',
  },
  groupEnd: {marginBottom: spacing.md},
});
