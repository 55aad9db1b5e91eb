import {useTranslation} from 'react-i18next';
import {Banner, CardList, ListRow, SectionHeader} from '../../../components';
import {getWrittenRowCount} from '../../../domain/imports';
import {joinParts, useFormat} from '../../../formatting';
import {ImportActionPill, ImportCounts} from './ImportCounts';

const ROW_DESCRIBERS = {
  employees: (row, t, format) => ({
    title: row.name,
    subtitle: joinParts(
      format.formatEmployeeSummary(row),
      row.active === false && t('common:inactive'),
    ),
  }),
  catalog: (row, t, format) => ({
    title: row.name,
    subtitle: joinParts(
      row.sku,
      row.sizes.map(format.formatSizeName).join(', '),
      t('lifespan', {count: row.lifespanDays}),
    ),
  }),
  stock: (row, t, format) => ({
    title: `${format.formatNumber(row.qty)} × ${row.itemName}`,
    subtitle: joinParts(row.point, row.sku, format.formatSize(row.size)),
  }),
};

export function ImportPreview({kind, report}) {
  const {t} = useTranslation('adminImports');
  const format = useFormat();
  const {previewRows, previewActions, rowCount, ignoredColumns} = report;
  return (
    <>
      <ImportCounts report={report} />
      {getWrittenRowCount(kind, report) === 0 && (
        <Banner tone="success" message={t('upToDate')} />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          icon="table-column-remove"
          message={t('ignoredColumns', {columns: ignoredColumns.join(', ')})}
        />
      )}
      <SectionHeader
        title={t('preview')}
        trailing={
          previewRows.length < rowCount &&
          t('firstRows', {number: previewRows.length})
        }
      />
      <CardList>
        {previewRows.map((row, index) => (
          <ListRow
            key={index}
            {...ROW_DESCRIBERS[kind](row, t, format)}
            trailing={<ImportActionPill action={previewActions[index]} />}
          />
        ))}
      </CardList>
    </>
  );
}
