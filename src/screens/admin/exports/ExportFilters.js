import {useTranslation} from 'react-i18next';
import {DateRangeFilter, FilterSelect, Row} from '../../../components';
import {PointFilter} from '../overview/PointFilter';

/** The query parameters that each kind of export starts with. */
export function buildInitialFilters(pointId) {
  return {
    movements: {from: null, to: null, pointId},
    assignments: {scope: 'held', pointId},
    stock: {onlyLow: false, pointId},
    employees: {active: null},
  };
}

/** `onChange` gets only the filters that changed. */
export function ExportFilters({kind, filters, onChange}) {
  const {t} = useTranslation('reports');

  const renderSelect = (name, options) => (
    <FilterSelect
      title={t('exports.show')}
      options={options}
      value={filters[name]}
      onChange={value => onChange({[name]: value})}
    />
  );

  return (
    <Row gap="sm" wrap>
      {kind === 'movements' && (
        <DateRangeFilter
          value={{from: filters.from, to: filters.to}}
          onChange={onChange}
        />
      )}
      {kind === 'assignments' &&
        renderSelect('scope', [
          {value: 'held', label: t('exports.scopes.held')},
          {value: 'overdue', label: t('assignments.overdue.title')},
          {value: 'due_soon', label: t('assignments.due_soon.title')},
          {value: 'outstanding', label: t('inactiveEmployees.title')},
          {value: null, label: t('exports.scopes.all')},
        ])}
      {kind === 'stock' &&
        renderSelect('onlyLow', [
          {value: false, label: t('exports.allLevels')},
          {value: true, label: t('lowStock.title')},
        ])}
      {kind === 'employees' ? (
        renderSelect('active', [
          {value: null, label: t('exports.allEmployees')},
          {value: true, label: t('common:active')},
          {value: false, label: t('common:inactive')},
        ])
      ) : (
        <PointFilter
          value={filters.pointId}
          onChange={pointId => onChange({pointId})}
        />
      )}
    </Row>
  );
}
