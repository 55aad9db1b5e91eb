import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  ChipScroller,
  DateRangeFilter,
  FilterSelect,
  useSearch,
} from '../../../components';
import {MOVEMENT_TYPES} from '../../../domain/movementDraft';
import {useCatalog} from '../../../queries/catalog';
import {useEmployees} from '../../../queries/employees';
import {usePoints} from '../../../queries/points';

const NO_FILTERS = {
  type: null,
  pointId: null,
  employeeId: null,
  itemId: null,
  status: null,
  identMethod: null,
};
const STATUSES = ['applied', 'rejected', 'dismissed', 'reversed'];
const IDENT_METHODS = ['face', 'manual'];

/** One scrolling line of filter chips. `onChange` gets only the filters that changed. */
export function MovementFilters({filters, onChange}) {
  const {t} = useTranslation('adminMovements');
  const activeCount = Object.keys(NO_FILTERS).filter(
    name => filters[name],
  ).length;
  const shared = {filters, onChange};
  const buildOptions = (values, getLabel) =>
    values.map(value => ({value, label: getLabel(value)}));

  return (
    <ChipScroller>
      {activeCount > 0 && (
        <Chip
          icon="close"
          label={t('filters.clear', {number: activeCount})}
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
      <DateRangeFilter
        value={{from: filters.from ?? null, to: filters.to ?? null}}
        onChange={onChange}
      />
      <OptionFilter
        {...shared}
        name="type"
        title={t('filters.type')}
        options={buildOptions(MOVEMENT_TYPES, type =>
          t(`common:movementTypes.${type}`),
        )}
      />
      <SearchedFilter
        {...shared}
        name="pointId"
        labelName="pointName"
        title={t('filters.point')}
        useRecords={usePoints}
      />
      <SearchedFilter
        {...shared}
        name="employeeId"
        labelName="employeeName"
        title={t('filters.employee')}
        useRecords={useEmployees}
      />
      <SearchedFilter
        {...shared}
        name="itemId"
        labelName="itemName"
        title={t('filters.item')}
        useRecords={useCatalog}
      />
      <OptionFilter
        {...shared}
        name="status"
        title={t('filters.status')}
        options={buildOptions(STATUSES, status => t(`statuses.${status}`))}
      />
      <OptionFilter
        {...shared}
        name="identMethod"
        title={t('filters.identMethod')}
        options={buildOptions(IDENT_METHODS, method =>
          t(`identMethods.${method}`),
        )}
      />
    </ChipScroller>
  );
}

function OptionFilter({filters, onChange, name, title, options}) {
  const {t} = useTranslation();
  const value = filters[name] ?? null;
  return (
    <FilterSelect
      title={title}
      options={[{value: null, label: t('all')}, ...options]}
      value={value}
      valueLabel={value ? undefined : title}
      selected={Boolean(value)}
      onChange={selectedValue => onChange({[name]: selectedValue})}
    />
  );
}

/** A filter by one record: `useRecords({q})` searches them on the server. */
function SearchedFilter({
  filters,
  onChange,
  name,
  labelName,
  title,
  useRecords,
}) {
  const {t} = useTranslation();
  const search = useSearch();
  const query = useRecords({q: search.term});
  const value = filters[name] ?? null;
  const label =
    filters[labelName] ?? query.items.find(({id}) => id === value)?.name;
  const offersAll = query.items.length > 0 && !search.term;
  const items = offersAll
    ? [{id: null, name: t('all')}, ...query.items]
    : query.items;
  return (
    <FilterSelect
      title={title}
      query={{...query, items}}
      search={search}
      toOption={record => ({
        value: record.id,
        label: record.name,
        description: record.badgeNo ?? record.sku ?? record.code,
      })}
      empty={{icon: 'magnify', title: t('states.noResultsTitle')}}
      value={value}
      valueLabel={value ? label : title}
      selected={Boolean(value)}
      onChange={(id, option) =>
        onChange({[name]: id, [labelName]: option.label})
      }
      style={styles.namedChip}
    />
  );
}

const styles = StyleSheet.create({
  namedChip: {maxWidth: 220},
});
